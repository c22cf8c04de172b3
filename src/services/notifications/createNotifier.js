import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-notifications";
import { Platform } from "react-native";

import { getNotificationId } from "~/domain/notifications/notificationModel";
import { sortBy } from "~/lib/collections";

import createExpoBackend from "./createExpoBackend";
import PENDING_LIMITS from "./pendingLimits";

/** With ringingBackend, payloads with a ringtone go to it instead of expo-notifications. */
export default function createNotifier({ ringingBackend } = {}) {
  const expoBackend = createExpoBackend();
  const backends = [expoBackend, ringingBackend].filter(Boolean);
  let lastPermission = null;

  function selectBackend({ sound }) {
    return ringingBackend && sound === "ringtone"
      ? ringingBackend
      : expoBackend;
  }

  // On Android, the field granted stays true while the app's notifications are switched off.
  function storePermission({ status, canAskAgain }) {
    lastPermission = { isGranted: status === "granted", canAskAgain };
    return lastPermission;
  }

  async function getPermission() {
    return storePermission(await getPermissionsAsync());
  }

  // Neither library checks the permission when it schedules. The app calls getPermission
  // on every resume and delivery, so reusing its result saves a native call per request.
  async function hasPermission() {
    return (lastPermission ?? (await getPermission())).isGranted;
  }

  async function mergeNotifications(listNotifications) {
    const lists = await Promise.all(backends.map(listNotifications));
    return sortBy(lists.flat(), ({ at }) => Date.parse(at));
  }

  function subscribeToBackends(subscribe) {
    const unsubscribeFunctions = backends.map(subscribe);
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  async function cancel(id) {
    await Promise.all(
      backends.map((backend) => backend.cancelNotification(id)),
    );
  }

  return {
    pendingLimit: PENDING_LIMITS[Platform.OS],
    getPermission,
    async requestPermission() {
      storePermission(await requestPermissionsAsync());
    },
    async schedule(at, payload) {
      if (!(await hasPermission()) || at <= Date.now()) {
        return null;
      }
      const id = getNotificationId(payload);
      const notification = { id, at: at.toISOString(), payload };
      await selectBackend(payload).scheduleNotification(notification);
      return id;
    },
    /** Replaces a scheduled notification with the same ID. */
    async presentNotification(payload) {
      if (!(await getPermission()).isGranted) {
        return null;
      }
      const id = getNotificationId(payload);
      const notification = { id, at: new Date().toISOString(), payload };
      await cancel(id);
      await selectBackend(payload).presentNotification(notification);
      return id;
    },
    cancel,
    async dismissNotification(id) {
      await Promise.all(
        backends.map((backend) => backend.dismissNotification(id)),
      );
    },
    getScheduledNotifications: () =>
      mergeNotifications((backend) => backend.getScheduledNotifications()),
    getDeliveredNotifications: () =>
      mergeNotifications((backend) => backend.getDeliveredNotifications()),
    onDelivery: (handler) =>
      subscribeToBackends((backend) => backend.onDelivery(handler)),
    onTap: (handler) =>
      subscribeToBackends((backend) => backend.onTap(handler)),
  };
}

import { getNotificationId } from "~/domain/notifications/notificationModel";
import { sortBy } from "~/lib/collections";
import createEmitter from "~/lib/createEmitter";
import PENDING_LIMITS from "~/services/notifications/pendingLimits";

const SYSTEM_LIMITS = { ios: 64, android: 500 };

/**
 * permission is "granted", "denied" or "undetermined"; a request grants an undetermined one.
 * startProcess starts a killed app without UI.
 */
export default function createFakeNotifier({
  platform,
  clock,
  appState,
  startProcess,
  permission: initialPermission = "granted",
}) {
  const scheduledById = new Map();
  const deliveredById = new Map();
  // Android keeps listing these after a force-stop, although they will never fire.
  const orphanedIds = new Set();
  const tapEmitter = createEmitter();
  const deliveryEmitter = createEmitter();
  let permission = initialPermission;

  function listByTime(notificationsById) {
    return sortBy([...notificationsById.values()], ({ at }) => Date.parse(at));
  }

  async function deliverNotification(notification) {
    const hasRingtone = notification.payload.sound === "ringtone";
    scheduledById.delete(notification.id);
    if (permission !== "granted") {
      return;
    }
    if (!(platform === "ios" && hasRingtone && appState.isActive())) {
      deliveredById.set(notification.id, notification);
    }
    // In the background, only a ringing notification on Android runs JavaScript.
    if (appState.isActive() || (platform === "android" && hasRingtone)) {
      startProcess();
      await deliveryEmitter.emit(notification.payload);
    }
  }

  return {
    pendingLimit: PENDING_LIMITS[platform],
    getPermission: async () => ({
      isGranted: permission === "granted",
      canAskAgain: permission !== "denied",
    }),
    async requestPermission() {
      if (permission === "undetermined") {
        permission = "granted";
      }
    },
    async schedule(at, payload) {
      if (permission !== "granted" || at <= clock.getNow()) {
        return null;
      }
      const id = getNotificationId(payload);
      if (
        scheduledById.has(id) ||
        scheduledById.size < SYSTEM_LIMITS[platform]
      ) {
        scheduledById.set(id, { id, at: at.toISOString(), payload });
        orphanedIds.delete(id);
      } else if (platform === "android") {
        throw new Error("Maximum limit of concurrent alarms 500 reached");
      }
      return id;
    },
    async presentNotification(payload) {
      if (permission !== "granted") {
        return null;
      }
      const id = getNotificationId(payload);
      // Not awaited: the system reports the delivery independently of this call.
      deliverNotification({ id, at: clock.getNow().toISOString(), payload });
      return id;
    },
    async cancel(id) {
      scheduledById.delete(id);
    },
    async dismissNotification(id) {
      deliveredById.delete(id);
    },
    getScheduledNotifications: async () => listByTime(scheduledById),
    getDeliveredNotifications: async () => listByTime(deliveredById),
    onTap: tapEmitter.subscribe,
    onDelivery: deliveryEmitter.subscribe,

    controls: {
      setPermission(nextPermission) {
        permission = nextPermission;
      },
      getNextDueNotification: (instant) =>
        listByTime(scheduledById).find(
          ({ id, at }) => !orphanedIds.has(id) && Date.parse(at) <= instant,
        ),
      deliverNotification,
      orphanScheduledNotifications() {
        scheduledById.forEach(({ id }) => orphanedIds.add(id));
      },
      /** launchApp runs between the removal of the notification and the tap event. */
      async tapNotification(id, launchApp) {
        const notification = deliveredById.get(id);
        if (!notification) {
          throw new Error(`No delivered notification has the ID ${id}`);
        }
        deliveredById.delete(id);
        await launchApp();
        await tapEmitter.emit(notification.payload);
      },
    },
  };
}

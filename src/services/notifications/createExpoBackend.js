import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { ensureChannel } from "./androidChannels";
import createExpoTrigger from "./createExpoTrigger";
import {
  parseNotificationData,
  serializeNotificationData,
} from "./notificationData";

function parseRequest({ identifier, content }) {
  return parseNotificationData(identifier, content.data);
}

function forwardPayload({ request }, handler) {
  const notification = parseRequest(request);
  if (notification) {
    handler(notification.payload);
  }
}

// An active app rings by itself, so a notification with a ringtone is not shown.
async function getForegroundBehavior({ request }) {
  const sound = parseRequest(request)?.payload.sound;
  return {
    shouldShowBanner: sound !== "ringtone",
    shouldShowList: sound !== "ringtone",
    shouldPlaySound: sound === "default",
    shouldSetBadge: false,
  };
}

function createContent(notification) {
  const { title, body, sound, ringtoneId } = notification.payload;
  const hasRingtone = sound === "ringtone";
  return {
    title,
    body,
    sound: hasRingtone ? `${ringtoneId}.wav` : sound === "default",
    interruptionLevel: hasRingtone ? "timeSensitive" : "active",
    data: serializeNotificationData(notification),
  };
}

/** A trigger that is null, or that has only a channelId, fires at once. */
async function submitRequest(notification, trigger) {
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: createContent(notification),
    trigger:
      Platform.OS === "android"
        ? { ...trigger, channelId: await ensureChannel(notification.payload) }
        : trigger,
  });
}

/** Delivers every notification on iOS, and those without a ringtone on Android. */
export default function createExpoBackend() {
  Notifications.setNotificationHandler({
    handleNotification: getForegroundBehavior,
  });

  return {
    scheduleNotification: (notification) =>
      submitRequest(notification, createExpoTrigger(notification)),
    presentNotification: (notification) => submitRequest(notification, null),
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    dismissNotification: Notifications.dismissNotificationAsync,
    async getScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(parseRequest).filter(Boolean);
    },
    async getDeliveredNotifications() {
      const entries = await Notifications.getPresentedNotificationsAsync();
      return entries
        .map(({ request }) => parseRequest(request))
        .filter(Boolean);
    },
    onDelivery(handler) {
      const subscription = Notifications.addNotificationReceivedListener(
        (notification) => forwardPayload(notification, handler),
      );
      return () => subscription.remove();
    },
    // A tap arrives as an event, as the last response, or as both.
    onTap(handler) {
      function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        forwardPayload(notification, handler);
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) {
        handleResponse(lastResponse);
      }
      return () => subscription.remove();
    },
  };
}

import { AndroidCategory, AndroidImportance } from "react-native-notify-kit";

import { REMINDER_INTERVAL_MS } from "~/domain/notifications/alarmNotifications";
import { ARRIVAL_REMINDER_INTERVAL_MS } from "~/domain/notifications/arrivalNotifications";
import { SECOND_MS } from "~/lib/time";

import { ensureChannel } from "./androidChannels";
import { serializeNotificationData } from "./notificationData";

const ARRIVAL_KINDS = ["arrival", "arrivalReminder"];
const TIMEOUT_MARGIN_MS = 3 * SECOND_MS;
// The action ID "default" launches the main activity.
const OPEN_APP_ACTION = { id: "default" };
// The config plugin of expo-notifications generates this drawable.
const SMALL_ICON_NAME = "notification_icon";

// notify-kit parses title and body as HTML.
function escapeHtml(text) {
  return text
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
}

// Android can silence a notification while another is displayed, so each ends before the next.
function getTimeoutMs({ kind }) {
  const reminderIntervalMs = ARRIVAL_KINDS.includes(kind)
    ? ARRIVAL_REMINDER_INTERVAL_MS
    : REMINDER_INTERVAL_MS;
  return reminderIntervalMs - TIMEOUT_MARGIN_MS;
}

/** Resolves to the notify-kit form of a notification with a ringtone, once its channel exists. */
export default async function createRingingRequest(notification) {
  const { id, payload } = notification;
  return {
    id,
    title: escapeHtml(payload.title),
    body: escapeHtml(payload.body),
    data: serializeNotificationData(notification),
    android: {
      channelId: await ensureChannel(payload),
      // Without this category Android downgrades the channel's ALARM usage.
      category: AndroidCategory.ALARM,
      loopSound: true,
      timeoutAfter: getTimeoutMs(payload),
      lightUpScreen: true,
      pressAction: OPEN_APP_ACTION,
      fullScreenAction: OPEN_APP_ACTION,
      smallIcon: SMALL_ICON_NAME,
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: payload.ringtoneId,
    },
  };
}

import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import ringtones from "~/assets/ringtones/ringtones.json";
import { getNotificationId } from "~/domain/notifications/notificationModel";
import { findById } from "~/lib/collections";

import PENDING_LIMITS from "./pendingLimits";

const { AndroidAudioUsage, AndroidImportance, SchedulableTriggerInputTypes } =
  Notifications;

// While the app is active it rings by itself, so a notification with a ringtone is not shown.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const { sound } = parseRequest(request).payload;
    return {
      shouldShowBanner: sound !== "ringtone",
      shouldShowList: sound !== "ringtone",
      shouldPlaySound: sound === "default",
      shouldSetBadge: false,
    };
  },
});

// Listed triggers differ by platform, so the fire time travels in data.
function parseRequest({ identifier, content }) {
  return {
    id: identifier,
    at: content.data.at,
    payload: JSON.parse(content.data.payload),
  };
}

// A channel's sound is fixed at creation: a changed sound needs a new version suffix.
async function createChannel({ sound, ringtoneId }) {
  if (Platform.OS !== "android") {
    return undefined;
  }
  const channelId = `${ringtoneId ?? sound}_v1`;
  await Notifications.setNotificationChannelAsync(
    channelId,
    ringtoneId
      ? {
          name: `Alarms: ${findById(ringtones, ringtoneId).name}`,
          importance: AndroidImportance.MAX,
          sound: `${ringtoneId}.wav`,
          audioAttributes: { usage: AndroidAudioUsage.ALARM },
        }
      : { name: "Reminders", importance: AndroidImportance.HIGH },
  );
  return channelId;
}

function createTrigger(at, payload, channelId) {
  if (Platform.OS === "ios" && payload.followsLocalTime) {
    return {
      type: SchedulableTriggerInputTypes.CALENDAR,
      year: at.getFullYear(),
      month: at.getMonth() + 1,
      day: at.getDate(),
      hour: at.getHours(),
      minute: at.getMinutes(),
      second: at.getSeconds(),
    };
  }
  return { type: SchedulableTriggerInputTypes.DATE, date: at, channelId };
}

async function getPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  return { isGranted: status === "granted", canAskAgain };
}

// Scheduling never checks the permission by itself.
async function submitRequest(at, payload, getTrigger) {
  if (!(await getPermission()).isGranted) {
    return null;
  }
  return Notifications.scheduleNotificationAsync({
    identifier: getNotificationId(payload),
    content: {
      title: payload.title,
      body: payload.body,
      sound: payload.ringtoneId
        ? `${payload.ringtoneId}.wav`
        : payload.sound === "default",
      interruptionLevel: payload.ringtoneId ? "timeSensitive" : "active",
      data: { at: at.toISOString(), payload: JSON.stringify(payload) },
    },
    trigger: getTrigger(await createChannel(payload)),
  });
}

export default function createNotifier() {
  return {
    pendingLimit: PENDING_LIMITS[Platform.OS],
    getPermission,
    requestPermission: () => Notifications.requestPermissionsAsync(),
    async schedule(at, payload) {
      return at > Date.now()
        ? submitRequest(at, payload, (channelId) =>
            createTrigger(at, payload, channelId),
          )
        : null;
    },
    presentNotification: (payload) =>
      submitRequest(new Date(), payload, (channelId) =>
        channelId ? { channelId } : null,
      ),
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismissNotification: Notifications.dismissNotificationAsync,
    async getScheduledNotifications() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(
        parseRequest,
      );
    },
    async getDeliveredNotifications() {
      const notifications =
        await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => parseRequest(request));
    },
    onDelivery(handler) {
      const subscription = Notifications.addNotificationReceivedListener(
        ({ request }) => handler(parseRequest(request).payload),
      );
      return () => subscription.remove();
    },
    // A tap arrives as an event, as the last response, or as both.
    onTap(handler) {
      function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        handler(parseRequest(notification.request).payload);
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

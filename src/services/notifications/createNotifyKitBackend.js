import notifyKit, {
  AlarmType,
  EventType,
  TriggerType,
} from "react-native-notify-kit";

import createEmitter from "~/lib/createEmitter";

import createRingingRequest from "./createRingingRequest";
import { parseNotificationData } from "./notificationData";

function parseEntry({ notification }) {
  return parseNotificationData(notification.id, notification.data);
}

/** Android only. Delivers notifications with a ringtone as alarm-clock notifications. */
export default function createNotifyKitBackend() {
  const deliveryEmitter = createEmitter();
  const tapEmitter = createEmitter();
  const emittersByEventType = {
    [EventType.DELIVERED]: deliveryEmitter,
    [EventType.PRESS]: tapEmitter,
  };

  // A headless task ends when this promise resolves.
  async function handleEvent({ type, detail }) {
    const emitter = emittersByEventType[type];
    const notification = emitter ? parseEntry(detail) : null;
    if (notification) {
      await emitter.emit(notification.payload);
    }
  }

  notifyKit.onBackgroundEvent(handleEvent);
  notifyKit.onForegroundEvent(handleEvent);

  return {
    // Without the exact alarm permission, notify-kit falls back to an inexact alarm.
    async scheduleNotification(notification) {
      await notifyKit.createTriggerNotification(
        await createRingingRequest(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(notification.at),
          alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
        },
      );
    },
    async presentNotification(notification) {
      await notifyKit.displayNotification(
        await createRingingRequest(notification),
      );
    },
    cancelNotification: (id) => notifyKit.cancelTriggerNotification(id),
    dismissNotification: (id) => notifyKit.cancelDisplayedNotification(id),
    async getScheduledNotifications() {
      const entries = await notifyKit.getTriggerNotifications();
      return entries.map(parseEntry).filter(Boolean);
    },
    async getDeliveredNotifications() {
      const entries = await notifyKit.getDisplayedNotifications();
      return entries.map(parseEntry).filter(Boolean);
    },
    onDelivery: deliveryEmitter.subscribe,
    onTap: tapEmitter.subscribe,
  };
}

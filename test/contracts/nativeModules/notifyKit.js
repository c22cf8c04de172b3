const EVENT_NAME = "app.notifee.notification-event";
const EVENT_TYPES = {
  press: 1,
  delivered: 3,
  appBlocked: 4,
  triggerCreated: 7,
};
const NOTIFICATION_TYPES = { displayed: 1, trigger: 2 };

function serializeEntry({ library, notification, data }) {
  return library === "notifyKit"
    ? { id: notification.id, notification }
    : {
        id: "0",
        notification: { id: "0", data: { body: JSON.stringify(data) } },
      };
}

export default function createNotifyKit({ tray, appState, runtime }) {
  const triggersById = new Map();
  const state = { alarm: 1, fullScreenIntent: 1, isBatteryOptimized: false };

  // In the background, every event is a headless task.
  async function emitEvent(type, detail) {
    if (appState.isActive()) {
      runtime.emitDeviceEvent(EVENT_NAME, { type, detail });
    } else {
      await runtime.runHeadlessTask(EVENT_NAME, { type, detail });
    }
  }

  function displayNotification(notification) {
    const { id, data } = notification;
    tray.addEntry({ library: "notifyKit", id, data, notification });
    return emitEvent(EVENT_TYPES.delivered, { notification });
  }

  const nativeModule = {
    addListener() {},
    removeListeners() {},
    async createTriggerNotification(notification, trigger) {
      triggersById.set(notification.id, { notification, trigger });
      emitEvent(EVENT_TYPES.triggerCreated, { notification });
    },
    async displayNotification(notification) {
      displayNotification(notification);
    },
    async cancelAllNotificationsWithIds([id], notificationType) {
      if (notificationType !== NOTIFICATION_TYPES.trigger) {
        tray.removeEntry("notifyKit", id);
      }
      if (notificationType !== NOTIFICATION_TYPES.displayed) {
        triggersById.delete(id);
      }
    },
    getTriggerNotifications: async () => [...triggersById.values()],
    getDisplayedNotifications: async () =>
      tray.getEntries().map(serializeEntry),
    getNotificationSettings: async () => ({
      android: { alarm: state.alarm, fullScreenIntent: state.fullScreenIntent },
    }),
    isBatteryOptimizationEnabled: async () => state.isBatteryOptimized,
    openAlarmPermissionSettings: jest.fn(async () => {}),
    openBatteryOptimizationSettings: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
  };

  return {
    reactNativeModules: { NotifeeApiModule: nativeModule },

    state,
    triggersById,
    mocks: nativeModule,
    deliverNotification(id) {
      const { notification } = triggersById.get(id);
      triggersById.delete(id);
      return displayNotification(notification);
    },
    tapEntry: ({ notification }) =>
      emitEvent(EVENT_TYPES.press, { notification }),
    emitAppBlocked: () => emitEvent(EVENT_TYPES.appBlocked, { blocked: true }),
  };
}

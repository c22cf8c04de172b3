import createExpoModule from "./createExpoModule";

function getFireTime(trigger) {
  if (trigger.type === "date") {
    return trigger.timestamp;
  }
  const { year, month, day, hour, minute, second } = trigger;
  return new Date(year, month - 1, day, hour, minute, second).getTime();
}

/** tray holds the displayed notifications of every library, as { library, id, data }. */
export default function createExpoNotifications({ platform, tray, appState }) {
  const requestsById = new Map();
  const channelsById = new Map();
  const state = {
    permission: "granted",
    allowsSound: true,
    lastResponse: null,
  };
  const pendingEntriesById = new Map();

  // Android lists foreign notifications under a URI, and passes data as a JSON string.
  function serializeRequest({ library, id, data }) {
    if (platform === "ios") {
      return { identifier: id, content: { data } };
    }
    return {
      identifier:
        library === "expo"
          ? id
          : "expo-notifications://foreign_notifications?id=1",
      content: { dataString: JSON.stringify(data) },
    };
  }

  function serializeNotification(entry) {
    return { date: Date.now(), request: serializeRequest(entry) };
  }

  const getPermissionsAsync = jest.fn(async () => ({
    status: state.permission,
    granted: state.permission === "granted",
    canAskAgain: state.permission !== "denied",
    [platform]: platform === "ios" ? { allowsSound: state.allowsSound } : {},
  }));

  const emitter = createExpoModule({
    getLastNotificationResponse: () => state.lastResponse,
    clearLastNotificationResponse() {
      state.lastResponse = null;
    },
  });
  const handler = createExpoModule({
    handleNotificationAsync: jest.fn(async (id, { shouldShowList }) => {
      if (shouldShowList) {
        tray.addEntry(pendingEntriesById.get(id));
      }
    }),
  });

  // Background delivery runs no JavaScript.
  function deliverEntry(entry) {
    requestsById.delete(entry.id);
    if (!appState.isActive()) {
      tray.addEntry(entry);
      return;
    }
    const notification = serializeNotification(entry);
    pendingEntriesById.set(entry.id, entry);
    handler.emit("onHandleNotification", { id: entry.id, notification });
    emitter.emit("onDidReceiveNotification", notification);
  }

  const scheduleNotificationAsync = jest.fn(async (id, content, trigger) => {
    const entry = { library: "expo", id, data: content.data, content, trigger };
    if (platform === "android" && !channelsById.has(trigger?.channelId)) {
      throw new Error(`Channel ${trigger?.channelId} does not exist`);
    }
    if (trigger === null || trigger.type === "channel") {
      deliverEntry(entry);
    } else {
      requestsById.set(id, entry);
    }
    return id;
  });

  const setNotificationChannelAsync = jest.fn(async (id, channel) => {
    // The settings of an existing channel belong to the user.
    channelsById.set(
      id,
      channelsById.get(id) ?? { id, sound: "default", ...channel },
    );
  });

  return {
    expoModules: {
      ExpoNotificationsEmitter: emitter,
      ExpoNotificationsHandlerModule: handler,
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync,
        requestPermissionsAsync() {
          if (state.permission === "undetermined") {
            state.permission = "granted";
          }
          return getPermissionsAsync();
        },
      },
      ExpoNotificationScheduler: {
        scheduleNotificationAsync,
        cancelScheduledNotificationAsync: async (id) => requestsById.delete(id),
        getAllScheduledNotificationsAsync: async () =>
          [...requestsById.values()].map(serializeRequest),
      },
      ExpoNotificationPresenter: {
        dismissNotificationAsync: async (id) => tray.removeEntry("expo", id),
        getPresentedNotificationsAsync: async () =>
          tray.getEntries().map(serializeNotification),
      },
      ExpoNotificationChannelGroupManager: {},
      ExpoNotificationChannelManager: {
        setNotificationChannelAsync,
        getNotificationChannelsAsync: async () => [...channelsById.values()],
      },
    },

    state,
    requestsById,
    channelsById,
    mocks: {
      getPermissionsAsync,
      handleNotificationAsync: handler.handleNotificationAsync,
      setNotificationChannelAsync,
    },
    getFireTime: (id) => getFireTime(requestsById.get(id).trigger),
    deliverNotification: (id) => deliverEntry(requestsById.get(id)),
    tapEntry(entry) {
      state.lastResponse = { notification: serializeNotification(entry) };
      emitter.emit("onDidReceiveNotificationResponse", state.lastResponse);
    },
  };
}

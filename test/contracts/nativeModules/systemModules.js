export function createAppState({ runtime, isAppActive }) {
  let currentState = isAppActive ? "active" : "background";

  return {
    reactNativeModules: {
      AppState: {
        getConstants: () => ({ initialAppState: currentState }),
        getCurrentAppState: (callback) => callback({ app_state: currentState }),
        addListener() {},
        removeListeners() {},
      },
    },

    isActive: () => currentState === "active",
    setState(nextState) {
      currentState = nextState;
      runtime.emitDeviceEvent("appStateDidChange", { app_state: nextState });
    },
  };
}

export function createNetInfo({ platform, runtime }) {
  let isConnected = true;

  // Only Android measures reachability natively.
  const getState = () => ({
    type: isConnected ? "wifi" : "none",
    isConnected,
    ...(platform === "android" && { isInternetReachable: isConnected }),
  });

  return {
    reactNativeModules: {
      RNCNetInfo: {
        getCurrentState: async () => getState(),
        configure() {},
        addListener() {},
        removeListeners() {},
      },
    },

    setOnline(isOnline) {
      isConnected = isOnline;
      runtime.emitDeviceEvent("netInfo.networkStatusDidChange", getState());
    },
  };
}

export function createAsyncStorage({ storageEntries }) {
  const values = new Map(Object.entries(storageEntries));

  return {
    reactNativeModules: {
      RNCAsyncStorage: {
        getAllKeys: (callback) => callback(null, [...values.keys()]),
        multiGet(keys, callback) {
          const entries = keys.map((key) => [key, values.get(key) ?? null]);
          callback(null, entries);
        },
        multiSet(entries, callback) {
          entries.forEach(([key, value]) => values.set(key, value));
          callback(null);
        },
        multiRemove(keys, callback) {
          keys.forEach((key) => values.delete(key));
          callback(null);
        },
      },
    },

    values,
  };
}

export function createDeviceModules({ expoConfig }) {
  const calendar = {
    uses24hourClock: true,
    firstWeekday: 2,
    timeZone: "Europe/Berlin",
  };
  const mocks = {
    activate: jest.fn(async () => {}),
    deactivate: jest.fn(async () => {}),
    shareAsync: jest.fn(async () => {}),
    getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  };

  return {
    expoModules: {
      ExponentConstants: { executionEnvironment: "bare", manifest: expoConfig },
      ExpoLocalization: { getCalendars: () => [calendar] },
      ExpoKeepAwake: { activate: mocks.activate, deactivate: mocks.deactivate },
      ExpoSharing: { shareAsync: mocks.shareAsync },
      ExpoDocumentPicker: { getDocumentAsync: mocks.getDocumentAsync },
      // jest-expo provides these modules, which the app does not link.
      ExpoGo: null,
      ExpoUpdates: null,
    },
    reactNativeModules: { EXDevLauncher: null, RNMapsAirModule: {} },

    calendar,
    mocks,
  };
}

import createExpoModule from "./createExpoModule";

export function buildNativeLocation(
  { lat, lng, accuracyM },
  timestamp = Date.now(),
) {
  return {
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
    timestamp,
  };
}

export function buildNativeGeofenceEvent({ geoAlarmId, isInside }) {
  return { eventType: isInside ? 1 : 2, region: { identifier: geoAlarmId } };
}

export default function createExpoLocation({
  platform,
  appState,
  taskManager,
}) {
  const { optionsByTaskName } = taskManager;
  const watchOptionsById = new Map();
  const state = {
    foregroundStatus: "granted",
    backgroundStatus: "granted",
    isPrecise: true,
    isServiceEnabled: true,
    position: null,
  };

  function describePermission(status) {
    return {
      status,
      granted: status === "granted",
      canAskAgain: status !== "denied",
    };
  }

  function describeAccuracy() {
    return platform === "ios"
      ? { ios: { accuracy: state.isPrecise ? "full" : "reduced" } }
      : { android: { accuracy: state.isPrecise ? "fine" : "coarse" } };
  }

  async function requestPermission(statusKey) {
    if (state[statusKey] === "undetermined") {
      state[statusKey] = "granted";
    }
  }

  function assertGranted(status) {
    if (status !== "granted") {
      throw new Error("Not authorized to use location services");
    }
  }

  const nativeModule = createExpoModule({
    getForegroundPermissionsAsync: async () => ({
      ...describePermission(state.foregroundStatus),
      ...describeAccuracy(),
    }),
    getBackgroundPermissionsAsync: async () =>
      describePermission(state.backgroundStatus),
    requestForegroundPermissionsAsync: () =>
      requestPermission("foregroundStatus"),
    requestBackgroundPermissionsAsync: () =>
      requestPermission("backgroundStatus"),
    hasServicesEnabledAsync: async () => state.isServiceEnabled,
    startGeofencingAsync: jest.fn(async (taskName, { regions }) => {
      assertGranted(state.backgroundStatus);
      const defaults = platform === "android" && {
        notifyOnEnter: true,
        notifyOnExit: true,
      };
      optionsByTaskName.set(taskName, {
        regions: regions.map((region) => ({ ...defaults, ...region })),
      });
      // A registration reports every region. No test starts inside one.
      for (const { identifier } of state.position ? regions : []) {
        const data = buildNativeGeofenceEvent({
          geoAlarmId: identifier,
          isInside: false,
        });
        taskManager.executeTask(taskName, { data });
      }
    }),
    startLocationUpdatesAsync: jest.fn(async (taskName, options) => {
      assertGranted(state.foregroundStatus);
      if (
        platform === "android" &&
        options.foregroundService &&
        !appState.isActive()
      ) {
        throw new Error(
          "A foreground service cannot start from the background",
        );
      }
      optionsByTaskName.set(taskName, options);
    }),
    hasStartedLocationUpdatesAsync: async (taskName) =>
      optionsByTaskName.has(taskName),
    async watchPositionImplAsync(watchId, options) {
      assertGranted(state.foregroundStatus);
      watchOptionsById.set(watchId, options);
    },
    removeWatchAsync: async (watchId) => watchOptionsById.delete(watchId),
    getLastKnownPositionAsync: async () =>
      state.position && buildNativeLocation(state.position),
    async getCurrentPositionAsync() {
      if (!state.position) {
        throw new Error("Current location is unavailable");
      }
      return buildNativeLocation(state.position);
    },
  });

  return {
    expoModules: { ExpoLocation: nativeModule },

    state,
    watchOptionsById,
    mocks: nativeModule,
    /** Sends state.position to every watch and every tracking task. */
    async emitPosition() {
      const location = buildNativeLocation(state.position);
      for (const watchId of watchOptionsById.keys()) {
        nativeModule.emit("Expo.locationChanged", { watchId, location });
      }
      for (const [taskName, { regions }] of optionsByTaskName) {
        if (!regions) {
          await taskManager.executeTask(taskName, {
            data: { locations: [location] },
          });
        }
      }
    },
  };
}

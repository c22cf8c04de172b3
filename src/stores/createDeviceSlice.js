import logError from "~/lib/logError";

/** What the app last read from the device. It is not persisted. */
export default function createDeviceSlice({ set, get, services }) {
  const { appState, device, diagnostics, location, notifier } = services;

  async function refreshField(fieldName, readValue) {
    try {
      const value = await readValue();
      if (JSON.stringify(value) !== JSON.stringify(get()[fieldName])) {
        set({ [fieldName]: value });
      }
    } catch (error) {
      logError(`Reading ${fieldName}`, error);
    }
  }

  /** Wraps a call that opens a system dialog or screen in which the status can change. */
  function createDeviceRequest(request) {
    return async (input) => {
      await request(input).catch((error) => {
        logError("Device request", error);
        get().showNotice({ errorCode: "deviceRequestFailed" });
      });
      await get().refreshDeviceStatus();
    };
  }

  return {
    isAppActive: appState.isActive(),
    // False from a resume until the permissions have been read again.
    isDeviceStatusCurrent: false,
    calendarPreferences: device.getCalendarPreferences(),
    notificationPermission: { isGranted: false, canAskAgain: true },
    locationPermission: {
      isUnknown: true,
      access: "denied",
      canAskAgain: true,
      isPrecise: true,
      isServiceEnabled: true,
    },
    deviceConditions: {},
    hasSchedulingFailed: false,

    setSchedulingFailed(hasSchedulingFailed) {
      // Every set requests a sync, so an unconditional one would retry without pause.
      if (hasSchedulingFailed !== get().hasSchedulingFailed) {
        set({ hasSchedulingFailed });
      }
    },

    setAppActive: (isAppActive) =>
      set({
        isAppActive,
        isDeviceStatusCurrent: false,
        isRingingAcknowledged: false,
        previewRingtoneId: null,
      }),
    async refreshDeviceStatus() {
      await Promise.all([
        refreshField("calendarPreferences", device.getCalendarPreferences),
        refreshField("notificationPermission", notifier.getPermission),
        refreshField("locationPermission", location.getPermission),
        refreshField("deviceConditions", diagnostics.getConditions),
      ]);
      set({ isDeviceStatusCurrent: true });
    },
    openSystemSettings: createDeviceRequest(() => device.openSettings()),
    fixDeviceCondition: createDeviceRequest((conditionId) =>
      diagnostics.fixCondition(conditionId),
    ),
    /** Requests the next level of access: foreground first, then background. */
    requestLocationPermission: createDeviceRequest(() =>
      get().locationPermission.access === "denied"
        ? location.requestForegroundPermission()
        : location.requestBackgroundPermission(),
    ),
    requestNotificationPermission: createDeviceRequest(() =>
      get().notificationPermission.canAskAgain
        ? notifier.requestPermission()
        : device.openSettings(),
    ),
  };
}

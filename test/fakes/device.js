import packageJson from "../../package.json";

export default function createFakeDevice({
  platform,
  calendarPreferences = { uses24HourClock: true, firstWeekday: 1 },
}) {
  const status = {
    colorScheme: "auto",
    isVibrating: false,
    isKeptAwake: false,
    isSplashScreenVisible: true,
    settingsOpenCount: 0,
  };
  let backPressListeners = [];

  return {
    platform,
    appVersion: packageJson.version,
    getCalendarPreferences: () => calendarPreferences,
    hideSplashScreen() {
      status.isSplashScreenVisible = false;
    },
    async openSettings() {
      status.settingsOpenCount += 1;
    },
    setColorScheme(preference) {
      status.colorScheme = preference;
    },
    setVibrating(isVibrating) {
      status.isVibrating = isVibrating;
    },
    async setKeepAwake(shouldKeepAwake) {
      status.isKeptAwake = shouldKeepAwake;
    },
    onBackPress(listener) {
      backPressListeners.push(listener);
      return () => {
        backPressListeners = backPressListeners.filter(
          (entry) => entry !== listener,
        );
      };
    },

    controls: {
      getStatus: () => ({ ...status }),
      /** Returns true if the app consumed the press. As in BackHandler, the newest listener does. */
      pressBack() {
        const listener = backPressListeners.at(-1);
        listener?.();
        return listener !== undefined;
      },
    },
  };
}

import Constants from "expo-constants";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { hide } from "expo-splash-screen";
import {
  Appearance,
  BackHandler,
  Linking,
  Platform,
  Vibration,
} from "react-native";

import getCalendarPreferences from "./getCalendarPreferences";

// Android alternates pause and vibration. iOS reads every number as a pause.
const VIBRATION_PATTERN_MS = [0, 700, 700];

export default function createDevice() {
  let isKeptAwake = false;

  return {
    platform: Platform.OS,
    appVersion: Constants.expoConfig.version,
    getCalendarPreferences,
    hideSplashScreen: hide,
    openSettings: () => Linking.openSettings(),
    /** Applies "light", "dark" or "auto" to the keyboard and other system UI. */
    setColorScheme: (preference) =>
      Appearance.setColorScheme(
        preference === "auto" ? "unspecified" : preference,
      ),
    setVibrating(isVibrating) {
      if (isVibrating) {
        Vibration.vibrate(VIBRATION_PATTERN_MS, true);
      } else {
        Vibration.cancel();
      }
    },
    // On Android both calls need an activity, which a headless start does not have.
    async setKeepAwake(shouldKeepAwake) {
      if (shouldKeepAwake) {
        await activateKeepAwakeAsync();
      } else if (isKeptAwake) {
        await deactivateKeepAwake();
      }
      isKeptAwake = shouldKeepAwake;
    },
    /** Until unsubscribed, listener replaces the default action of the Android back button. */
    onBackPress(listener) {
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}

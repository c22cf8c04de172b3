import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

import logError from "~/lib/logError";

function getSystemTimeZone() {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the time zone of Date and React Native never resets that cache, so only a
 * new JavaScript runtime is sure to use a new zone. On Android a reload needs an activity,
 * so it waits for a resume.
 */
export default function reloadOnTimeZoneChange(appState) {
  const runtimeTimeZone = getSystemTimeZone();

  appState.onChange((isActive) => {
    if (isActive && getSystemTimeZone() !== runtimeTimeZone) {
      reloadAppAsync("The time zone changed").catch((error) =>
        logError("reloadAppAsync", error),
      );
    }
  });
}

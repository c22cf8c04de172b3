import * as Location from "expo-location";

import { SECOND_MS } from "~/lib/time";

const REFRESH_INTERVAL_MS = 20 * SECOND_MS;
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5 * SECOND_MS,
  distanceInterval: 0,
  // The Android dialog pauses the app, and every resume would open it again.
  mayShowUserSettingsDialog: false,
};

/** Calls reportLocations with expo-location objects. Callers await each call before the next. */
export default function createForegroundWatch(reportLocations) {
  let watch = null;
  let hasRecentUpdate = false;

  function handleUpdate(location) {
    hasRecentUpdate = true;
    reportLocations([location]);
  }

  async function reportResult(locationRequest) {
    // A request rejects when there is no signal, which is not a failure of the watch.
    const location = await locationRequest.catch(() => null);
    if (location && watch) {
      await reportLocations([location]);
    }
  }

  // iOS can stop sending updates to a stationary device, and ends the stream on an error.
  function refreshStaleLocation() {
    if (!hasRecentUpdate) {
      reportResult(Location.getCurrentPositionAsync(WATCH_OPTIONS));
    }
    hasRecentUpdate = false;
  }

  return {
    async startWatch() {
      if (watch) {
        return;
      }
      watch = {
        subscription: await Location.watchPositionAsync(
          WATCH_OPTIONS,
          handleUpdate,
        ),
        intervalId: setInterval(refreshStaleLocation, REFRESH_INTERVAL_MS),
      };
      reportResult(
        Location.getLastKnownPositionAsync({ maxAge: REFRESH_INTERVAL_MS }),
      );
    },
    async stopWatch() {
      if (watch) {
        clearInterval(watch.intervalId);
        watch.subscription.remove();
        watch = null;
      }
    },
  };
}

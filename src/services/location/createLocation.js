import * as Location from "expo-location";

import createEmitter from "~/lib/createEmitter";

import createForegroundWatch from "./createForegroundWatch";
import createPositionStream from "./createPositionStream";
import getLocationPermission from "./getLocationPermission";
import {
  defineLocationTask,
  GEOFENCE_TASK,
  LOW_POWER_TASK,
  PRECISE_TASK,
} from "./locationTasks";
import setGeofences from "./setGeofences";
import setTrackingMode from "./setTrackingMode";

/** Defines the background tasks, so it must run while the entry point is evaluated. */
export default function createLocation(appState) {
  const geofenceEmitter = createEmitter();
  const { onPositions, reportLocations } = createPositionStream();
  const { startWatch, stopWatch } = createForegroundWatch(reportLocations);

  defineLocationTask(GEOFENCE_TASK, ({ eventType, region }) =>
    geofenceEmitter.emit({
      geoAlarmId: region.identifier,
      isInside: eventType === Location.GeofencingEventType.Enter,
    }),
  );
  for (const taskName of [LOW_POWER_TASK, PRECISE_TASK]) {
    defineLocationTask(taskName, ({ locations }) => reportLocations(locations));
  }

  return {
    getPermission: getLocationPermission,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },
    setGeofences: (circles) =>
      setGeofences(circles, { isAppActive: appState.isActive() }),
    setTrackingMode: (mode) =>
      setTrackingMode(mode, { isAppActive: appState.isActive() }),
    setForegroundWatch: (shouldWatch) =>
      shouldWatch ? startWatch() : stopWatch(),
    onPositions,
    onGeofenceEvent: geofenceEmitter.subscribe,
  };
}

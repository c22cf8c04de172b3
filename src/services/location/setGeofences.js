import { startGeofencingAsync } from "expo-location";
import { getTaskOptionsAsync } from "expo-task-manager";

import { GEOFENCE_TASK, stopLocationTask } from "./locationTasks";

// Android adds fields to the regions that it stores.
function serializeRegions(regions) {
  return JSON.stringify(regions, [
    "identifier",
    "latitude",
    "longitude",
    "radius",
  ]);
}

async function areRegionsRegistered(regions) {
  const options = await getTaskOptionsAsync(GEOFENCE_TASK);
  return serializeRegions(options?.regions) === serializeRegions(regions);
}

/**
 * A registration emits an event per region, and an event can start the app headless, so
 * registering unchanged regions in the background could loop forever. An active app does
 * register them again, because Android drops geofences when location is switched off.
 */
export default async function setGeofences(circles, { isAppActive }) {
  if (circles.length === 0) {
    await stopLocationTask(GEOFENCE_TASK);
    return;
  }
  const regions = circles.map(({ id, lat, lng, radiusM }) => ({
    identifier: id,
    latitude: lat,
    longitude: lng,
    radius: radiusM,
  }));
  if (isAppActive || !(await areRegionsRegistered(regions))) {
    await startGeofencingAsync(GEOFENCE_TASK, regions);
  }
}

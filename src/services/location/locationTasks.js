import * as TaskManager from "expo-task-manager";

import logError from "~/lib/logError";

// The system stores these names. An event for an undefined name unregisters its task.
export const GEOFENCE_TASK = "geofences";
export const LOW_POWER_TASK = "lowPowerTracking";
export const PRECISE_TASK = "preciseTracking";

// kCLErrorLocationUnknown: iOS has no position at the moment and keeps trying.
const LOCATION_UNKNOWN_ERROR_CODE = 0;

/** The system keeps the process alive until the promise of handleData(data) resolves. */
export function defineLocationTask(taskName, handleData) {
  TaskManager.defineTask(taskName, async ({ data, error }) => {
    if (!error) {
      await handleData(data);
    } else if (error.code !== LOCATION_UNKNOWN_ERROR_CODE) {
      logError(`Location task ${taskName}`, error);
    }
  });
}

/** The stop functions of expo-location throw without the permission or the task. */
export async function stopLocationTask(taskName) {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) {
    await TaskManager.unregisterTaskAsync(taskName);
  }
}

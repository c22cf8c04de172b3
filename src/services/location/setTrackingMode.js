import {
  Accuracy,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
} from "expo-location";
import { Platform } from "react-native";

import { SECOND_MS } from "~/lib/time";

import {
  LOW_POWER_TASK,
  PRECISE_TASK,
  stopLocationTask,
} from "./locationTasks";

const FOREGROUND_SERVICE = {
  notificationTitle: "Location alarm is on",
  notificationBody: "Earlybloom will ring when you get close.",
  killServiceOnDestroy: false,
};

function createTaskOptions({ accuracy, intervalMs, minDistanceM }) {
  if (Platform.OS === "android") {
    return {
      accuracy,
      timeInterval: intervalMs,
      distanceInterval: minDistanceM,
    };
  }
  // iOS has no time interval, and can suspend an app that sets a distance filter.
  return {
    accuracy,
    deferredUpdatesInterval: intervalMs,
    pausesUpdatesAutomatically: false,
  };
}

const LOW_POWER_OPTIONS = createTaskOptions({
  accuracy: Accuracy.Balanced,
  intervalMs: 30 * SECOND_MS,
  minDistanceM: 100,
});

// No minimum distance: in the background, only a position lets the app leave this mode.
const PRECISE_OPTIONS = createTaskOptions({
  accuracy: Accuracy.High,
  intervalMs: 5 * SECOND_MS,
  minDistanceM: 0,
});

// An active app restarts a task: Android does not run one that started with location off.
async function startTask(taskName, options, isAppActive) {
  if (isAppActive || !(await hasStartedLocationUpdatesAsync(taskName))) {
    await startLocationUpdatesAsync(taskName, options);
  }
}

/**
 * mode is "off", "lowPower" or "precise". Android throttles positions without a foreground
 * service, and only an active app can start or change the task that owns one. So the
 * low-power task owns it and runs in both modes, and the precise task runs beside it.
 */
export default async function setTrackingMode(mode, { isAppActive }) {
  if (mode === "precise") {
    await startTask(PRECISE_TASK, PRECISE_OPTIONS, isAppActive);
  } else {
    await stopLocationTask(PRECISE_TASK);
  }
  if (mode === "off") {
    await stopLocationTask(LOW_POWER_TASK);
    return;
  }
  const lowPowerOptions =
    Platform.OS === "android" && isAppActive
      ? { ...LOW_POWER_OPTIONS, foregroundService: FOREGROUND_SERVICE }
      : LOW_POWER_OPTIONS;
  await startTask(LOW_POWER_TASK, lowPowerOptions, isAppActive);
}

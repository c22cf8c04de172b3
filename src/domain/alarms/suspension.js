import { findById } from "~/lib/collections";
import { getLocalDate, resolveLocalDateTime } from "~/lib/time";

import { isRepeating, NO_SUSPENSION } from "./alarmModel";
import { storeAlarm } from "./alarmTransitions";
import { getPendingOccurrence } from "./pendingOccurrences";

// A suspension is a skipped date or a pause. An alarm has at most one.

export function canBeSuspended(alarm) {
  return alarm.enabled && isRepeating(alarm);
}

/** Returns { kind: "skip" | "pause", date } while a suspension lies ahead, and otherwise null. */
export function getActiveSuspension({ skippedDate, pausedUntil, time }, now) {
  if (pausedUntil && pausedUntil > getLocalDate(now)) {
    return { kind: "pause", date: resolveLocalDateTime(pausedUntil, time) };
  }
  const skippedOccurrence =
    skippedDate && resolveLocalDateTime(skippedDate, time);
  return skippedOccurrence > now
    ? { kind: "skip", date: skippedOccurrence }
    : null;
}

export function getSkippableOccurrence(alarm, alarmRuns, now) {
  return getPendingOccurrence({ ...alarm, ...NO_SUSPENSION }, alarmRuns, now);
}

/** Replaces the suspension with skippedDate or pausedUntil, or ends it when given neither. */
export function setAlarmSuspension(data, { alarmId, ...suspension }, context) {
  const alarm = findById(data.alarms, alarmId);
  return alarm && canBeSuspended(alarm)
    ? storeAlarm(data, { ...alarm, ...NO_SUSPENSION, ...suspension }, context)
    : data;
}

import { getLocalDate, MINUTE_MS } from "~/lib/time";

import { getOccurrenceKey, getRingSettings } from "./alarmModel";

export const SNOOZE_DURATION_MS = 5 * MINUTE_MS;
export const MAX_SNOOZE_COUNT = 3;
export const RUN_TIMEOUT_MS = 60 * MINUTE_MS;

/** A run copies what it needs from alarm, so it outlives a transient or deleted alarm. */
export function createRun(id, alarm, occurrence) {
  return {
    id,
    alarmId: alarm.id,
    occurrenceKey: getOccurrenceKey(alarm, occurrence),
    ...getRingSettings(alarm),
    state: "ringing",
    localDate: getLocalDate(occurrence),
    firedAt: occurrence.toISOString(),
    // The start of the latest ringing period: firedAt, or the end of the last snooze.
    ringsAt: occurrence.toISOString(),
    dismissedAt: null,
    snoozeCount: 0,
    attempts: 0,
    solvedItemCount: 0,
    solvedItemSize: 0,
    solveDurationMs: 0,
    lastWrongItem: null,
    coinsAwarded: 0,
    isMissAcknowledged: false,
  };
}

export function isRunOpen(run) {
  return run.state === "ringing" || run.state === "snoozed";
}

/** Overlapping runs queue in firing order; this returns the first, or null. */
export function getRingingRun({ alarmRuns }) {
  return alarmRuns.find((run) => run.state === "ringing") ?? null;
}

export function getRemainingSnoozeCount(run) {
  return MAX_SNOOZE_COUNT - run.snoozeCount;
}

export function isUnacknowledgedMiss(run) {
  return run.state === "missed" && !run.isMissAcknowledged;
}

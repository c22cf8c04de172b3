import { sortBy } from "~/lib/collections";

import { getOccurrenceKey } from "./alarmModel";
import getNextOccurrences from "./getNextOccurrences";

/**
 * Returns the first occurrence of alarm after the Date after that has no run, or null.
 * A future occurrence has a run when the clock or the time zone has moved back.
 */
export function getPendingOccurrence(alarm, alarmRuns, after) {
  const [occurrence] = getNextOccurrences(alarm, after, 1);
  if (!occurrence) {
    return null;
  }
  const occurrenceKey = getOccurrenceKey(alarm, occurrence);
  return alarmRuns.some((run) => run.occurrenceKey === occurrenceKey)
    ? getPendingOccurrence(alarm, alarmRuns, occurrence)
    : occurrence;
}

/** Returns { alarm, occurrence } for every alarm that will ring, soonest first. */
export function getUpcomingAlarms({ alarms, alarmRuns }, now) {
  const upcomingAlarms = alarms
    .filter((alarm) => alarm.enabled)
    .map((alarm) => ({
      alarm,
      occurrence: getPendingOccurrence(alarm, alarmRuns, now),
    }))
    .filter(({ occurrence }) => occurrence !== null);
  return sortBy(upcomingAlarms, ({ occurrence }) => occurrence);
}

import { mapRecords, removeById, sortBy, updateById } from "~/lib/collections";
import { addMilliseconds, DAY_MS, getElapsedMs } from "~/lib/time";

import {
  armAlarm,
  getLocalDateTime,
  isRepeating,
  isStandardAlarm,
} from "./alarmModel";
import { getPendingOccurrence } from "./pendingOccurrences";
import revertFutureRecords from "./revertFutureRecords";
import { createRun, isRunOpen, RUN_TIMEOUT_MS } from "./runModel";

// Bounds the missed runs that a repeating alarm creates after a long absence.
const MISSED_RUN_LOOKBACK_MS = 7 * DAY_MS;

function getSearchStart(alarm, now) {
  const armedAt = new Date(alarm.armedAt);
  const lookbackStart = addMilliseconds(now, -MISSED_RUN_LOOKBACK_MS);
  return isRepeating(alarm) && lookbackStart > armedAt
    ? lookbackStart
    : armedAt;
}

// After travel to the west, a time that had passed when the alarm was armed maps to
// a later instant. It was never scheduled, so it must not count as missed.
function isTimeZoneArtifact(alarm, occurrence, now) {
  return (
    !alarm.fixedAt &&
    getElapsedMs(occurrence, now) >= RUN_TIMEOUT_MS &&
    getLocalDateTime(occurrence) <= alarm.armedLocalDateTime
  );
}

function getDueOccurrences(alarm, alarmRuns, now) {
  const occurrences = [];
  let occurrence = getPendingOccurrence(
    alarm,
    alarmRuns,
    getSearchStart(alarm, now),
  );
  while (occurrence && occurrence <= now) {
    if (!isTimeZoneArtifact(alarm, occurrence, now)) {
      occurrences.push(occurrence);
      if (!isRepeating(alarm)) {
        break;
      }
    }
    occurrence = getPendingOccurrence(alarm, alarmRuns, occurrence);
  }
  return occurrences;
}

function fireAlarm(data, alarm, now, createId) {
  const occurrences = getDueOccurrences(alarm, data.alarmRuns, now);
  if (occurrences.length === 0) {
    return data;
  }
  const runs = occurrences.map((occurrence) =>
    createRun(createId(), alarm, occurrence),
  );
  const firedAlarm = {
    ...armAlarm(alarm, occurrences.at(-1)),
    enabled: isRepeating(alarm),
  };
  return {
    ...data,
    alarms: isStandardAlarm(alarm)
      ? updateById(data.alarms, alarm.id, firedAlarm)
      : removeById(data.alarms, alarm.id),
    alarmRuns: sortBy(
      [...data.alarmRuns, ...runs],
      (run) => new Date(run.firedAt),
    ),
  };
}

function advanceRun(run, now) {
  if (!isRunOpen(run)) {
    return run;
  }
  const ringingDurationMs = getElapsedMs(run.ringsAt, now);
  if (ringingDurationMs >= RUN_TIMEOUT_MS) {
    return { ...run, state: "missed" };
  }
  if (ringingDurationMs >= 0 && run.state === "snoozed") {
    return { ...run, state: "ringing" };
  }
  return run;
}

/**
 * Derives runs from the clock, because JavaScript may not run when an alarm fires.
 * Returns data itself when nothing is due.
 */
export default function reconcileAlarms(data, now, createId) {
  let nextData = revertFutureRecords(data, now);
  for (const alarm of nextData.alarms.filter(({ enabled }) => enabled)) {
    nextData = fireAlarm(nextData, alarm, now, createId);
  }
  return mapRecords(nextData, "alarmRuns", (run) => advanceRun(run, now));
}

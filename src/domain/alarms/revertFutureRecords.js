import {
  countEnabled,
  findById,
  mapRecords,
  removeById,
  updateById,
} from "~/lib/collections";
import { addMilliseconds, DAY_MS, getElapsedMs } from "~/lib/time";

import addTransientAlarm from "./addTransientAlarm";
import {
  armAlarm,
  getKeyLocalDateTime,
  getLocalDateTime,
  getRingSettings,
  isStandardAlarm,
} from "./alarmModel";
import { MAX_ENABLED_ALARM_COUNT } from "./alarmTransitions";
import { isRunOpen, RUN_TIMEOUT_MS, SNOOZE_DURATION_MS } from "./runModel";

// An open run survives a small correction, so that it keeps ringing.
function isPrematureRun(run, now) {
  if (run.state === "solved") {
    return false;
  }
  if (isRunOpen(run)) {
    return getElapsedMs(now, run.firedAt) > RUN_TIMEOUT_MS;
  }
  // After travel to the west, the local time of a missed occurrence can still lie ahead.
  const isLocalTimeAhead =
    isStandardAlarm(run) &&
    getKeyLocalDateTime(run.occurrenceKey) > getLocalDateTime(now);
  return getElapsedMs(now, run.firedAt) > 0 || isLocalTimeAhead;
}

/** Removes run, and brings back the transient or one-time alarm that it used up. */
function discardRun(data, run, now) {
  const { alarmId, firedAt } = run;
  const nextData = { ...data, alarmRuns: removeById(data.alarmRuns, run.id) };
  if (!isStandardAlarm(run)) {
    const delayMs = getElapsedMs(now, firedAt);
    return addTransientAlarm(
      nextData,
      { ...getRingSettings(run), id: alarmId, delayMs },
      { now },
    );
  }
  const isUnchangedSinceRun =
    findById(data.alarms, alarmId)?.armedAt === firedAt;
  const isBelowLimit =
    countEnabled(data.alarms.filter(isStandardAlarm)) < MAX_ENABLED_ALARM_COUNT;
  return isUnchangedSinceRun && isBelowLimit
    ? {
        ...nextData,
        alarms: updateById(data.alarms, alarmId, { enabled: true }),
      }
    : nextData;
}

function discardPrematureRuns(data, now) {
  return data.alarmRuns
    .filter((run) => isPrematureRun(run, now))
    .reduce((nextData, run) => discardRun(nextData, run, now), data);
}

function correctRun(run, now) {
  if (run.occurrenceKey && getElapsedMs(now, run.firedAt) > DAY_MS) {
    return { ...run, occurrenceKey: null };
  }
  if (
    run.state === "snoozed" &&
    getElapsedMs(now, run.ringsAt) > SNOOZE_DURATION_MS
  ) {
    return {
      ...run,
      ringsAt: addMilliseconds(now, SNOOZE_DURATION_MS).toISOString(),
    };
  }
  return run;
}

/** Undoes what was recorded while the clock was wrongly ahead and would now silence an alarm. */
export default function revertFutureRecords(data, now) {
  const withCorrectedRuns = mapRecords(
    discardPrematureRuns(data, now),
    "alarmRuns",
    (run) => correctRun(run, now),
  );
  return mapRecords(withCorrectedRuns, "alarms", (alarm) =>
    alarm.enabled && getElapsedMs(now, alarm.armedAt) > 0
      ? armAlarm(alarm, now)
      : alarm,
  );
}

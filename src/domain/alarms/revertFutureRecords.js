import {
  countEnabled,
  findById,
  mapRecords,
  removeById,
  updateById,
} from "~/lib/collections";
import { addMilliseconds, DAY_MS } from "~/lib/time";

import addTransientAlarm from "./addTransientAlarm";
import {
  armAlarm,
  getKeyLocalDateTime,
  getLocalDateTime,
  isStandardAlarm,
} from "./alarmModel";
import { MAX_ENABLED_ALARM_COUNT } from "./alarmTransitions";
import { isRunOpen, RUN_TIMEOUT_MS, SNOOZE_DURATION_MS } from "./runModel";

function getLeadMs(isoString, now) {
  return Date.parse(isoString) - now;
}

// An open run survives a small correction, so that it keeps ringing.
function isPrematureRun(run, now) {
  if (run.state === "solved") {
    return false;
  }
  if (isRunOpen(run)) {
    return getLeadMs(run.firedAt, now) > RUN_TIMEOUT_MS;
  }
  // After travel to the west, the local time of a missed occurrence can still lie ahead.
  const isLocalTimeAhead =
    run.kind === "standard" &&
    getKeyLocalDateTime(run.occurrenceKey) > getLocalDateTime(now);
  return getLeadMs(run.firedAt, now) > 0 || isLocalTimeAhead;
}

/** Removes run, and brings back the transient or one-time alarm that it used up. */
function discardRun(data, run, now) {
  const { alarmId, kind, label, taskType, difficulty, ringtoneId, firedAt } =
    run;
  const nextData = { ...data, alarmRuns: removeById(data.alarmRuns, run.id) };
  if (kind !== "standard") {
    const delayMs = getLeadMs(firedAt, now);
    return addTransientAlarm(
      nextData,
      { id: alarmId, kind, label, taskType, difficulty, ringtoneId, delayMs },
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
  if (run.occurrenceKey && getLeadMs(run.firedAt, now) > DAY_MS) {
    return { ...run, occurrenceKey: null };
  }
  if (
    run.state === "snoozed" &&
    getLeadMs(run.ringsAt, now) > SNOOZE_DURATION_MS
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
    alarm.enabled && getLeadMs(alarm.armedAt, now) > 0
      ? armAlarm(alarm, now)
      : alarm,
  );
}

import { mapRecords } from "~/lib/collections";
import { addMilliseconds, DAY_MS } from "~/lib/time";

import addTransientAlarm from "./addTransientAlarm";
import {
  armAlarm,
  getKeyLocalDateTime,
  getLocalDateTime,
  isRepeating,
} from "./alarmModel";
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

function isDisabledByRun(alarm, run) {
  return (
    alarm.id === run.alarmId &&
    alarm.armedAt === run.firedAt &&
    !isRepeating(alarm)
  );
}

function recreateTransientAlarm(
  data,
  { alarmId, kind, label, taskType, difficulty, ringtoneId, firedAt },
  now,
) {
  const values = {
    id: alarmId,
    kind,
    label,
    taskType,
    difficulty,
    ringtoneId,
    delayMs: getLeadMs(firedAt, now),
  };
  return kind === "standard" ? data : addTransientAlarm(data, values, { now });
}

function discardPrematureRuns(data, now) {
  const prematureRuns = data.alarmRuns.filter((run) =>
    isPrematureRun(run, now),
  );
  if (prematureRuns.length === 0) {
    return data;
  }
  const revertedData = {
    ...data,
    alarmRuns: data.alarmRuns.filter((run) => !prematureRuns.includes(run)),
    alarms: data.alarms.map((alarm) =>
      prematureRuns.some((run) => isDisabledByRun(alarm, run))
        ? { ...alarm, enabled: true }
        : alarm,
    ),
  };
  return prematureRuns.reduce(
    (nextData, run) => recreateTransientAlarm(nextData, run, now),
    revertedData,
  );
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

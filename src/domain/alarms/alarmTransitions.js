import DomainError from "~/domain/DomainError";
import {
  countEnabled,
  findById,
  removeById,
  updateById,
  upsertById,
} from "~/lib/collections";

import {
  ALARM_DEFAULTS,
  armAlarm,
  isRepeating,
  isStandardAlarm,
  NO_SUSPENSION,
} from "./alarmModel";
import { getAwakeCheckId } from "./awakeCheck";
import getNextOccurrences from "./getNextOccurrences";
import { isRunOpen } from "./runModel";

export const MAX_STORED_ALARM_COUNT = 100;
export const MAX_ENABLED_ALARM_COUNT = 30;

export function hasOpenRun({ alarmRuns }, alarmId) {
  return alarmRuns.some((run) => run.alarmId === alarmId && isRunOpen(run));
}

function assertNoOpenRun(data, alarmId) {
  if (hasOpenRun(data, alarmId)) {
    throw new DomainError("openRun", `alarm ${alarmId} has an open run`);
  }
}

function assertWithinLimits(alarms) {
  const standardAlarms = alarms.filter(isStandardAlarm);
  if (standardAlarms.length > MAX_STORED_ALARM_COUNT) {
    throw new DomainError(
      "storedAlarmLimit",
      `alarm count exceeds ${MAX_STORED_ALARM_COUNT}`,
    );
  }
  if (countEnabled(standardAlarms) > MAX_ENABLED_ALARM_COUNT) {
    throw new DomainError(
      "enabledAlarmLimit",
      `enabled alarm count exceeds ${MAX_ENABLED_ALARM_COUNT}`,
    );
  }
}

/** Inserts or replaces alarm, armed at now so that it never rings for a time already past. */
export function storeAlarm(data, alarm, { now }) {
  assertNoOpenRun(data, alarm.id);
  const alarms = upsertById(data.alarms, armAlarm(alarm, now));
  assertWithinLimits(alarms);
  return { ...data, alarms };
}

/** Returns alarm as saving values would leave it. alarm is undefined for a new one. */
export function applyAlarmValues(alarm, values) {
  const editedAlarm = { ...alarm, ...values, enabled: true };
  const hasChanged = (key) =>
    JSON.stringify(alarm?.[key]) !== JSON.stringify(editedAlarm[key]);
  return {
    ...editedAlarm,
    // A skip refers to one occurrence of the previous schedule.
    ...(["time", "repeatDays", "shiftPattern"].some(hasChanged) && {
      skippedDate: null,
    }),
    ...(["taskType", "difficulty"].some(hasChanged) && { flawlessRunCount: 0 }),
    ...(!isRepeating(editedAlarm) && NO_SUSPENSION),
  };
}

/** Updates the alarm values.id, or creates one from values. */
export function saveAlarm(data, values, context) {
  const storedAlarm = findById(data.alarms, values.id) ?? {
    ...ALARM_DEFAULTS,
    id: context.createId(),
    createdAt: context.now.toISOString(),
  };
  return storeAlarm(data, applyAlarmValues(storedAlarm, values), context);
}

function hasExpired(alarm, now) {
  return getNextOccurrences(alarm, now, 1).length === 0;
}

/** Switching ends a skip or pause. A date that has passed gives way to the next matching time. */
export function setAlarmEnabled(data, { alarmId, enabled }, context) {
  const alarm = findById(data.alarms, alarmId);
  if (!alarm) {
    return data;
  }
  const date = hasExpired(alarm, context.now) ? null : alarm.date;
  return storeAlarm(
    removeAlarm(data, getAwakeCheckId(alarmId)),
    { ...alarm, ...NO_SUSPENSION, date, enabled },
    context,
  );
}

export function setAlarmDifficulty(data, { alarmId, difficulty }) {
  return {
    ...data,
    alarms: updateById(data.alarms, alarmId, {
      difficulty,
      flawlessRunCount: 0,
    }),
  };
}

export function removeAlarm(data, alarmId) {
  return { ...data, alarms: removeById(data.alarms, alarmId) };
}

export function deleteAlarm(data, alarmId) {
  assertNoOpenRun(data, alarmId);
  return removeAlarm(removeAlarm(data, alarmId), getAwakeCheckId(alarmId));
}

/** Arms an alarm that was absent for a while. One whose only ring has passed is disabled. */
export function rearmAlarm(alarm, now) {
  return armAlarm(
    { ...alarm, enabled: alarm.enabled && !hasExpired(alarm, now) },
    now,
  );
}

/** Undoes deleteAlarm. */
export function restoreAlarm(data, alarm, context) {
  return storeAlarm(data, rearmAlarm(alarm, context.now), context);
}

import DomainError from "~/domain/DomainError";
import { findById, removeById, upsertById } from "~/lib/collections";

import {
  ALARM_DEFAULTS,
  armAlarm,
  isRepeating,
  isStandardAlarm,
} from "./alarmModel";
import getNextOccurrences from "./getNextOccurrences";
import { isRunOpen } from "./runModel";

export const MAX_STORED_ALARM_COUNT = 100;
export const MAX_ENABLED_ALARM_COUNT = 30;

export function hasOpenRun({ alarmRuns }, alarmId) {
  return alarmRuns.some((run) => run.alarmId === alarmId && isRunOpen(run));
}

export function assertNoOpenRun(data, alarmId) {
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
  if (
    standardAlarms.filter(({ enabled }) => enabled).length >
    MAX_ENABLED_ALARM_COUNT
  ) {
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

const NO_SUSPENSION = { skippedDate: null, pausedUntil: null };

/** Returns alarm as saving values would leave it. Only a repeating alarm keeps a skip or pause. */
export function applyAlarmValues(alarm, values) {
  const editedAlarm = { ...alarm, ...values, enabled: true };
  return isRepeating(editedAlarm)
    ? editedAlarm
    : { ...editedAlarm, ...NO_SUSPENSION };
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
    data,
    { ...alarm, ...NO_SUSPENSION, date, enabled },
    context,
  );
}

export function deleteAlarm(data, alarmId) {
  assertNoOpenRun(data, alarmId);
  return { ...data, alarms: removeById(data.alarms, alarmId) };
}

/** Undoes deleteAlarm. */
export function restoreAlarm(data, alarm, context) {
  const enabled = alarm.enabled && !hasExpired(alarm, context.now);
  return storeAlarm(data, { ...alarm, enabled }, context);
}

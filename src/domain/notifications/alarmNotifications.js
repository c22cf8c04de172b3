import {
  getAlarmTitle,
  getOccurrenceKey,
  isRepeating,
} from "~/domain/alarms/alarmModel";
import { getAwakePromptTime } from "~/domain/alarms/awakeCheck";
import { getPendingOccurrence } from "~/domain/alarms/pendingOccurrences";
import { createRange } from "~/lib/collections";
import { addMilliseconds, MINUTE_MS } from "~/lib/time";

import { createNotification } from "./notificationModel";

export const REMINDER_INTERVAL_MS = 2 * MINUTE_MS;
const REMINDER_COUNT = 5;
const SCHEDULED_OCCURRENCE_COUNT = 7;

function getCommonFields(alarmOrRun, subjectKey, settings) {
  return {
    subjectKey,
    title: getAlarmTitle(alarmOrRun),
    ringtoneId: alarmOrRun.ringtoneId ?? settings.defaultRingtoneId,
  };
}

function createReminders(ringsAt, snoozeCount, commonFields) {
  return createRange(REMINDER_COUNT).map((index) =>
    createNotification(
      addMilliseconds(ringsAt, (index + 1) * REMINDER_INTERVAL_MS),
      {
        ...commonFields,
        kind: "alarmReminder",
        key: `${commonFields.subjectKey}:${snoozeCount}:${index}`,
        body: "Still ringing. Tap to solve your task.",
      },
    ),
  );
}

export function createRunNotifications(run, settings) {
  const commonFields = getCommonFields(run, run.occurrenceKey, settings);
  const reminders = createReminders(run.ringsAt, run.snoozeCount, commonFields);
  if (run.state === "ringing") {
    return reminders;
  }
  const snoozeEnd = createNotification(run.ringsAt, {
    ...commonFields,
    kind: "alarmSnooze",
    key: `${run.occurrenceKey}:${run.snoozeCount}`,
    body: "Your snooze is over. Tap to solve your task.",
  });
  return [snoozeEnd, ...reminders];
}

/** Returns the occurrence notifications of alarm, starting with occurrence. */
export function createOccurrenceNotifications({ alarm, occurrence }, data) {
  const occurrences = [occurrence];
  while (
    isRepeating(alarm) &&
    occurrences.length < SCHEDULED_OCCURRENCE_COUNT
  ) {
    occurrences.push(
      getPendingOccurrence(alarm, data.alarmRuns, occurrences.at(-1)),
    );
  }
  return occurrences.map((instant) =>
    createNotification(instant, {
      ...getCommonFields(
        alarm,
        getOccurrenceKey(alarm, instant),
        data.settings,
      ),
      kind: "alarmOccurrence",
      alarmId: alarm.id,
      body: "Time to get up. Tap to solve your task.",
      followsLocalTime: !alarm.fixedAt,
    }),
  );
}

export function createOccurrenceReminders({ at, payload }) {
  return createReminders(at, 0, payload);
}

export function createAwakePrompt(awakeCheck) {
  return createNotification(getAwakePromptTime(awakeCheck), {
    kind: "awakePrompt",
    subjectKey: awakeCheck.id,
    title: "Still awake?",
    body: "Tap and confirm, or the alarm rings again in 2 minutes.",
  });
}

/** Rewords the last planned occurrence of each repeating alarm: no ring follows it. */
export function markLastOccurrences(plan, alarms) {
  const occurrences = plan.filter(
    ({ payload }) => payload.kind === "alarmOccurrence",
  );
  const lastOccurrences = alarms
    .filter(isRepeating)
    .map((alarm) =>
      occurrences.findLast(({ payload }) => payload.alarmId === alarm.id),
    );
  const body =
    "Time to get up. Open Earlybloom so that this alarm keeps ringing.";
  return plan.map((notification) =>
    lastOccurrences.includes(notification)
      ? { ...notification, payload: { ...notification.payload, body } }
      : notification,
  );
}

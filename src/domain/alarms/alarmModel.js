import { getLocalDate, getLocalTime } from "~/lib/time";

export const NO_SUSPENSION = { skippedDate: null, pausedUntil: null };

/**
 * kind is "standard" for an alarm from the editor. The other kinds ("nap", "test",
 * "awakeCheck") are transient: they ring once, at fixedAt, and are then removed.
 */
export const ALARM_DEFAULTS = {
  kind: "standard",
  time: "07:00",
  label: "",
  repeatDays: [],
  enabled: true,
  taskType: "math",
  difficulty: "easy",
  ringtoneId: null,
  date: null,
  shiftPattern: null,
  hasAwakeCheck: false,
  ...NO_SUSPENSION,
  fixedAt: null,
  flawlessRunCount: 0,
};

export function isRepeating(alarm) {
  return alarm.repeatDays.length > 0 || Boolean(alarm.shiftPattern);
}

export function isStandardAlarm(alarm) {
  return alarm.kind === "standard";
}

/** Takes an alarm or a run. */
export function getAlarmTitle({ label }) {
  return label || "Alarm";
}

/** Returns the fields that an alarm passes to its run, and a run to a transient alarm. */
export function getRingSettings({
  kind,
  label,
  taskType,
  difficulty,
  ringtoneId,
}) {
  return { kind, label, taskType, difficulty, ringtoneId };
}

export function getLocalDateTime(instant) {
  return `${getLocalDate(instant)}T${getLocalTime(instant)}`;
}

/**
 * Marks every occurrence up to instant as handled. armedLocalDateTime keeps the
 * reading of the local clock, which a later time zone change does not move.
 */
export function armAlarm(alarm, instant) {
  return {
    ...alarm,
    armedAt: instant.toISOString(),
    armedLocalDateTime: getLocalDateTime(instant),
  };
}

/** Identifies an occurrence by alarm, local date and time, so it rings once in any time zone. */
export function getOccurrenceKey(alarm, occurrence) {
  return `${alarm.id}@${alarm.fixedAt ?? `${getLocalDate(occurrence)}T${alarm.time}`}`;
}

/** Returns the local date and time in the occurrence key of a standard alarm. */
export function getKeyLocalDateTime(occurrenceKey) {
  return occurrenceKey?.split("@").at(-1);
}

import moment from "moment";

import {
  addDays,
  getLocalDate,
  getLocalTime,
  resolveLocalDateTime,
} from "~/lib/time";

const MAX_DEADLINE_DAY_COUNT = 365;

export const DEADLINE_PRESETS = {
  tomorrow: { name: "Tomorrow", duration: { days: 1 } },
  week: { name: "1 week", duration: { days: 7 } },
  month: { name: "1 month", duration: { months: 1 } },
};

/** A deadline choice has a preset or a local date, and a time or null for the time of saving. */
export const DEFAULT_DEADLINE_CHOICE = {
  preset: "week",
  date: null,
  time: null,
};

export function resolveDeadline({ preset, date, time }, now) {
  const localDate = preset
    ? getLocalDate(moment(now).add(DEADLINE_PRESETS[preset].duration).toDate())
    : date;
  return resolveLocalDateTime(localDate, time ?? getLocalTime(now));
}

export function getMaxDeadlineDate(now) {
  return addDays(getLocalDate(now), MAX_DEADLINE_DAY_COUNT);
}

/** Returns the message for the user, or null. Both limits apply at minute precision. */
export function getDeadlineError(deadline, now) {
  if (moment(deadline).isBefore(moment(now).add(1, "hour"), "minute")) {
    return "Choose a deadline at least 1 hour from now.";
  }
  if (
    deadline > resolveLocalDateTime(getMaxDeadlineDate(now), getLocalTime(now))
  ) {
    return `Choose a deadline within ${MAX_DEADLINE_DAY_COUNT} days.`;
  }
  return null;
}

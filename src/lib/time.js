export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// In this module an "instant" is a Date or an ISO string, a "local date" is
// "YYYY-MM-DD" and a "time" is "HH:mm". Both strings are ASCII in every locale.

export function addMilliseconds(instant, durationMs) {
  return new Date(new Date(instant).getTime() + durationMs);
}

/** Returns a negative number when endInstant is before startInstant. */
export function getElapsedMs(startInstant, endInstant) {
  return new Date(endInstant) - new Date(startInstant);
}

/** The order of the two instants does not matter. */
export function isWithinDuration(firstInstant, secondInstant, durationMs) {
  return Math.abs(getElapsedMs(firstInstant, secondInstant)) <= durationMs;
}

export function padTwoDigits(number) {
  return String(number).padStart(2, "0");
}

export function parseTime(time) {
  const [hour, minute] = time.split(":").map(Number);
  return { hour, minute };
}

export function serializeTime({ hour, minute }) {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

export function getLocalTime(instant) {
  const date = new Date(instant);
  return serializeTime({ hour: date.getHours(), minute: date.getMinutes() });
}

export function getLocalDate(instant) {
  const date = new Date(instant);
  const month = padTwoDigits(date.getMonth() + 1);
  return `${date.getFullYear()}-${month}-${padTwoDigits(date.getDate())}`;
}

/**
 * Returns the Date at which the device's clock shows localDate and time. The Date
 * constructor moves a time that daylight saving skips forward by the gap, and
 * resolves a repeated time to its first instant.
 */
export function resolveLocalDateTime(localDate, time = "12:00") {
  const [year, month, day] = localDate.split("-").map(Number);
  const { hour, minute } = parseTime(time);
  return new Date(year, month - 1, day, hour, minute);
}

// A local date parses as UTC midnight, so the next three functions ignore clock changes.

export function addDays(localDate, dayCount) {
  return addMilliseconds(localDate, dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(startLocalDate, endLocalDate) {
  return getElapsedMs(startLocalDate, endLocalDate) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(localDate) {
  return new Date(localDate).getUTCDay();
}

/** Returns "YYYY-MM" for a local date or an ISO string. */
export function getMonth(dateString) {
  return dateString.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

export function splitDuration(durationMs) {
  return {
    dayCount: Math.floor(durationMs / DAY_MS),
    hourCount: Math.floor((durationMs % DAY_MS) / HOUR_MS),
    minuteCount: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
  };
}

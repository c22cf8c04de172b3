import moment from "moment";

import {
  countDaysBetween,
  getLocalDate,
  padTwoDigits,
  parseTime,
  SECOND_MS,
  splitDuration,
} from "./time";

export function pluralizeNoun(noun, count) {
  return count === 1 ? noun : `${noun}s`;
}

/** Returns "1 coin" or "1,250 coins". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${pluralizeNoun(noun, count)}`;
}

const numberFormat = new Intl.NumberFormat("en-US");

export function formatNumber(number) {
  return numberFormat.format(number);
}

/** Returns the two largest units, rounded down: "2 days 3 h", "8 h 24 min", "7 h". */
export function formatDuration(durationMs) {
  const { dayCount, hourCount, minuteCount } = splitDuration(durationMs);
  const parts = [
    dayCount > 0 && formatCount(dayCount, "day"),
    hourCount > 0 && `${hourCount} h`,
    dayCount === 0 && minuteCount > 0 && `${minuteCount} min`,
  ];
  return parts.filter(Boolean).join(" ") || "under 1 min";
}

/** Splits time ("HH:mm") for display. period is null on a 24-hour clock. */
export function getTimeParts(time, uses24HourClock) {
  if (uses24HourClock) {
    return { digits: time, period: null };
  }
  const { hour, minute } = parseTime(time);
  return {
    digits: `${hour % 12 || 12}:${padTwoDigits(minute)}`,
    period: hour < 12 ? "AM" : "PM",
  };
}

export function formatTime(time, uses24HourClock) {
  const { digits, period } = getTimeParts(time, uses24HourClock);
  return period ? `${digits} ${period}` : digits;
}

/** Returns "12 Jan", with the year when it differs from the year of now. */
export function formatDate(instant, now) {
  const date = moment(instant);
  return date.format(date.isSame(now, "year") ? "D MMM" : "D MMM YYYY");
}

/** Returns "Tue 12 Jan". */
export function formatWeekdayAndDate(instant, now) {
  return `${moment(instant).format("ddd")} ${formatDate(instant, now)}`;
}

const RELATIVE_DAY_NAMES = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** Returns "Yesterday", "Today", "Tomorrow" or "Tue 12 Jan". */
export function formatRelativeDay(instant, now) {
  const dayOffset = countDaysBetween(getLocalDate(now), getLocalDate(instant));
  return RELATIVE_DAY_NAMES[dayOffset] ?? formatWeekdayAndDate(instant, now);
}

/** Returns "450 m", "1.25 km" or "12 km". */
export function formatDistance(distanceM) {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) {
    return `${roundedM} m`;
  }
  // A radius is a multiple of 50 m and is shown exactly.
  const nearStepM = distanceM % 50 === 0 ? 50 : 100;
  const stepM = roundedM < 10_000 ? nearStepM : 1000;
  return `${formatNumber((Math.round(distanceM / stepM) * stepM) / 1000)} km`;
}

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

/** Returns "42 s", "2 min" or "1 min 5 s". */
export function formatShortDuration(durationMs) {
  const totalSeconds = Math.round(durationMs / SECOND_MS);
  const minuteCount = Math.floor(totalSeconds / 60);
  const secondCount = totalSeconds % 60;
  const parts = [
    minuteCount > 0 && `${minuteCount} min`,
    secondCount > 0 && `${secondCount} s`,
  ];
  return parts.filter(Boolean).join(" ") || "0 s";
}

/** Rounds to at most one decimal. */
export function formatDecimal(number) {
  return formatNumber(Math.round(number * 10) / 10);
}

export function formatPercentage(fraction) {
  return `${Math.round(fraction * 100)}%`;
}

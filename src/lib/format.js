import moment from "moment";

import {
  countDaysBetween,
  DAY_MS,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  padTwoDigits,
  parseTime,
} from "./time";

/** Returns "1 coin" or "1,250 coins". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

const numberFormat = new Intl.NumberFormat("en-US");

export function formatNumber(number) {
  return numberFormat.format(number);
}

/** Returns the two largest units, rounded down: "2 days 3 h", "8 h 24 min", "7 h". */
export function formatDuration(durationMs) {
  const dayCount = Math.floor(durationMs / DAY_MS);
  const hourCount = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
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

const RELATIVE_DAY_NAMES = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** Returns "Yesterday", "Today", "Tomorrow" or "Tue 12 Jan". */
export function formatRelativeDay(instant, now) {
  const dayOffset = countDaysBetween(getLocalDate(now), getLocalDate(instant));
  return (
    RELATIVE_DAY_NAMES[dayOffset] ??
    `${moment(instant).format("ddd")} ${formatDate(instant, now)}`
  );
}

/** Returns "450 m", "1.25 km" or "12 km". */
export function formatDistance(distanceM) {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) {
    return `${roundedM} m`;
  }
  const stepM = roundedM < 10_000 ? 50 : 1000;
  return `${formatNumber((Math.round(distanceM / stepM) * stepM) / 1000)} km`;
}

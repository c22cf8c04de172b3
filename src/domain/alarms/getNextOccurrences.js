import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getWeekday,
  resolveLocalDateTime,
} from "~/lib/time";
import { isRepeating } from "./alarmModel";

function isShiftDay({ startDate, onDayCount, offDayCount }, localDate) {
  const dayIndex = countDaysBetween(startDate, localDate);
  return dayIndex % (onDayCount + offDayCount) < onDayCount;
}

function isRingDate(alarm, localDate) {
  if (localDate === alarm.skippedDate) {
    return false;
  }
  if (alarm.shiftPattern) {
    return isShiftDay(alarm.shiftPattern, localDate);
  }
  return (
    !isRepeating(alarm) || alarm.repeatDays.includes(getWeekday(localDate))
  );
}

function getFirstCandidateDate(alarm, now) {
  const lowerBounds = [
    getLocalDate(now),
    alarm.pausedUntil,
    alarm.shiftPattern?.startDate,
  ];
  return lowerBounds.filter(Boolean).sort().at(-1);
}

/**
 * Returns the first occurrenceCount Dates after now at which alarm rings; a one-time
 * alarm has at most one. Only time and repeatDays are required on alarm.
 */
export default function getNextOccurrences(alarm, now, occurrenceCount) {
  if (occurrenceCount < 1) {
    throw new RangeError(
      `occurrenceCount must be at least 1, received ${occurrenceCount}`,
    );
  }
  if (alarm.fixedAt || alarm.date) {
    const occurrence = alarm.fixedAt
      ? new Date(alarm.fixedAt)
      : resolveLocalDateTime(alarm.date, alarm.time);
    return occurrence > now ? [occurrence] : [];
  }

  const resultCount = isRepeating(alarm) ? occurrenceCount : 1;
  const occurrences = [];
  let localDate = getFirstCandidateDate(alarm, now);
  while (occurrences.length < resultCount) {
    if (isRingDate(alarm, localDate)) {
      const occurrence = resolveLocalDateTime(localDate, alarm.time);
      if (occurrence > now) {
        occurrences.push(occurrence);
      }
    }
    localDate = addDays(localDate, 1);
  }
  return occurrences;
}

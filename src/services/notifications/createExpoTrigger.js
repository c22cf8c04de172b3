import { SchedulableTriggerInputTypes } from "expo-notifications";
import { Platform } from "react-native";

import { SECOND_MS } from "~/lib/time";

// Local fields in the hour that daylight saving repeats resolve to their first instant.
function isSecondPassOfLocalTime(date) {
  return new Date(date).setHours(date.getHours()) !== date.getTime();
}

/** Only iOS has calendar triggers. Without a timezone field they follow local time. */
export default function createExpoTrigger({ at, payload }) {
  const date = new Date(at);
  if (
    Platform.OS === "ios" &&
    payload.followsLocalTime &&
    !isSecondPassOfLocalTime(date)
  ) {
    return {
      type: SchedulableTriggerInputTypes.CALENDAR,
      year: date.getFullYear(),
      month: date.getMonth() + 1,
      day: date.getDate(),
      hour: date.getHours(),
      minute: date.getMinutes(),
      second: date.getSeconds(),
    };
  }
  // iOS truncates to seconds, which would fire early or move the date into the past.
  return {
    type: SchedulableTriggerInputTypes.DATE,
    date: Math.ceil(date / SECOND_MS) * SECOND_MS,
  };
}

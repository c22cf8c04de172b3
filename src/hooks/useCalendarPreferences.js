import { formatRelativeDay, formatTime } from "~/lib/format";
import { getLocalTime } from "~/lib/time";

import useAppStore from "./useAppStore";

/** Returns the device's clock format and first weekday, with formatters that apply them. */
export default function useCalendarPreferences() {
  const { uses24HourClock, firstWeekday } = useAppStore(
    (state) => state.calendarPreferences,
  );
  const formatClockTime = (instant) =>
    formatTime(getLocalTime(instant), uses24HourClock);

  return {
    uses24HourClock,
    firstWeekday,
    formatClockTime,
    formatDayAndTime: (instant, now) =>
      `${formatRelativeDay(instant, now)} at ${formatClockTime(instant)}`,
  };
}

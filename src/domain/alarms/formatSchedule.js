import { formatRelativeDay } from "~/lib/format";
import { resolveLocalDateTime } from "~/lib/time";

import { formatRepeatDays } from "./repeatDays";

/** Returns "Weekdays", "Once", "Tue 12 Jan" or "4 on, 4 off". */
export default function formatSchedule(
  { repeatDays, date, shiftPattern },
  firstWeekday,
  now,
) {
  if (shiftPattern) {
    return `${shiftPattern.onDayCount} on, ${shiftPattern.offDayCount} off`;
  }
  return date
    ? formatRelativeDay(resolveLocalDateTime(date), now)
    : formatRepeatDays(repeatDays, firstWeekday);
}

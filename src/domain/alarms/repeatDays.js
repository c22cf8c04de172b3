import moment from "moment";

import { createRange } from "~/lib/collections";

export const REPEAT_PRESETS = [
  { name: "Weekdays", repeatDays: [1, 2, 3, 4, 5] },
  { name: "Weekends", repeatDays: [0, 6] },
  { name: "Every day", repeatDays: [0, 1, 2, 3, 4, 5, 6] },
];

export function findRepeatPreset(repeatDays) {
  return REPEAT_PRESETS.find(
    (preset) =>
      preset.repeatDays.length === repeatDays.length &&
      preset.repeatDays.every((weekday) => repeatDays.includes(weekday)),
  );
}

/** Returns the seven weekday numbers (0 is Sunday) in display order. */
export function getOrderedWeekdays(firstWeekday) {
  return createRange(7).map((index) => (firstWeekday + index) % 7);
}

export function toggleWeekday(repeatDays, weekday) {
  return repeatDays.includes(weekday)
    ? repeatDays.filter((repeatDay) => repeatDay !== weekday)
    : [...repeatDays, weekday].sort();
}

/** Returns "Once", the name of a preset, or a list such as "Mon, Thu". */
export function formatRepeatDays(repeatDays, firstWeekday) {
  if (repeatDays.length === 0) {
    return "Once";
  }
  return (
    findRepeatPreset(repeatDays)?.name ??
    getOrderedWeekdays(firstWeekday)
      .filter((weekday) => repeatDays.includes(weekday))
      .map((weekday) => moment.weekdaysShort(weekday))
      .join(", ")
  );
}

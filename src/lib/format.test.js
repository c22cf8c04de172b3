import {
  formatCount,
  formatDuration,
  formatRelativeDay,
  formatTime,
} from "./format";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./time";

test.each([
  [59_000, "under 1 min"],
  [8 * HOUR_MS + 24 * MINUTE_MS, "8 h 24 min"],
  [7 * HOUR_MS, "7 h"],
  [DAY_MS + 5 * MINUTE_MS, "1 day"],
  [2 * DAY_MS + 3 * HOUR_MS, "2 days 3 h"],
])("formatDuration(%i) is %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ["00:15", "12:15 AM"],
  ["12:15", "12:15 PM"],
  ["23:05", "11:05 PM"],
])("%s on a 12-hour clock is %s", (time, expected) => {
  expect(formatTime(time, false)).toBe(expected);
});

test.each([
  [0, "0 coins"],
  [1, "1 coin"],
  [1250, "1,250 coins"],
])("formatCount(%i) is %s", (count, expected) => {
  expect(formatCount(count, "coin")).toBe(expected);
});

test.each([
  ["2027-01-11T00:00", "Tomorrow"],
  ["2027-01-12T07:00", "Tue 12 Jan"],
  ["2028-01-03T07:00", "Mon 3 Jan 2028"],
])("%s is %s on the evening of 10 January 2027", (instant, expected) => {
  expect(
    formatRelativeDay(new Date(instant), new Date("2027-01-10T23:59")),
  ).toBe(expected);
});

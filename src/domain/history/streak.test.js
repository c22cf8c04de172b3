import { buildData, buildRun, NOW } from "~test/builders";

import { splitHistory } from "./archiving";
import { calculateStreak } from "./streak";

/** statesByDay maps a day of January to the states of its runs. */
function buildHistoryData(statesByDay) {
  const alarmRuns = Object.entries(statesByDay).flatMap(([day, states]) =>
    states.map((state) =>
      buildRun({ firedAt: new Date(2027, 0, Number(day), 7), state }),
    ),
  );
  return buildData({ alarmRuns });
}

test.each([
  [
    "a day without an alarm does not break it",
    { 1: ["solved"], 5: ["solved"] },
    2,
    2,
  ],
  [
    "one missed alarm of a day breaks it",
    { 1: ["solved"], 2: ["missed", "solved"] },
    0,
    1,
  ],
  [
    "a day with an open run does not count yet",
    { 1: ["solved"], 2: ["solved", "snoozed"] },
    1,
    1,
  ],
])("%s", (_, statesByDay, currentLength, bestLength) => {
  expect(calculateStreak(buildHistoryData(statesByDay))).toEqual({
    currentLength,
    bestLength,
  });
});

test("a test alarm does not count", () => {
  const data = buildData({
    alarmRuns: [buildRun({ kind: "test", state: "solved" })],
  });

  expect(calculateStreak(data).currentLength).toBe(0);
});

test("archiving keeps the streak", () => {
  const { recentData } = splitHistory(
    buildHistoryData({ 1: ["solved"], 2: ["solved"], 9: ["solved"] }),
    NOW,
  );

  expect(recentData.alarmRuns).toHaveLength(1);
  expect(calculateStreak(recentData).currentLength).toBe(3);
});

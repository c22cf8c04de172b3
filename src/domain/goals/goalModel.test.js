import { addMilliseconds, DAY_MS } from "~/lib/time";
import { buildGoal, NOW } from "~test/builders";

import { calculateGoalAward, getGrowthStage } from "./goalModel";

test.each([
  [2.5 * DAY_MS - 1, "seed"],
  [2.5 * DAY_MS, "sprout"],
  [6 * DAY_MS - 1, "sprout"],
  [6 * DAY_MS, "young"],
  [10 * DAY_MS - 1, "young"],
  [10 * DAY_MS, "mature"],
])("after %i ms a 10-day goal is at stage %s", (elapsedMs, expected) => {
  expect(getGrowthStage(buildGoal(), addMilliseconds(NOW, elapsedMs)).id).toBe(
    expected,
  );
});

test("an abandoned goal stops growing", () => {
  const goal = buildGoal({ state: "abandoned", abandonedAt: NOW });

  expect(getGrowthStage(goal, new Date(goal.deadline)).id).toBe("seed");
});

test.each([
  ["2027-01-10T12:00", "2027-01-10T13:00", 20],
  ["2027-01-10T12:00:59", "2027-01-20T12:00", 30],
  ["2027-01-10T12:01", "2027-01-20T12:00", 29],
  ["2027-03-25T12:00", "2027-04-04T12:00", 30],
  ["2027-01-10T12:00", "2027-12-01T12:00", 50],
])("a goal from %s to %s pays %i", (createdAt, deadline, expected) => {
  expect(calculateGoalAward(new Date(createdAt), new Date(deadline))).toBe(
    expected,
  );
});

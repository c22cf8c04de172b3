import { sortBy } from "~/lib/collections";
import {
  addMilliseconds,
  countDaysBetween,
  DAY_MS,
  getElapsedMs,
  getLocalDate,
  getLocalTime,
} from "~/lib/time";

export const BASE_GOAL_AWARD = 20;
export const MAX_AWARDED_DAY_COUNT = 30;

const COMPLETION_WINDOW_MS = 7 * DAY_MS;

export const GROWTH_STAGES = [
  { id: "seed", name: "Seed", startProgress: 0 },
  { id: "sprout", name: "Sprout", startProgress: 0.25 },
  { id: "young", name: "Young", startProgress: 0.6 },
  { id: "mature", name: "Mature", startProgress: 1 },
];

export function isGoalActive({ state }) {
  return state === "growing" || state === "due";
}

/** Sorted by deadline, which puts due goals first. */
export function getActiveGoals({ goals }) {
  return sortBy(goals.filter(isGoalActive), (goal) =>
    Date.parse(goal.deadline),
  );
}

/** Returns the last Date at which goal can be completed. */
export function getWitherTime(goal) {
  return addMilliseconds(goal.deadline, COMPLETION_WINDOW_MS);
}

/** Returns the Date at which an ended goal was completed, abandoned or failed. */
export function getEndTime(goal) {
  return new Date(goal.completedAt ?? goal.abandonedAt ?? getWitherTime(goal));
}

/** Returns the elapsed fraction of the goal's duration, from 0 to 1. It stops when the goal ends. */
export function getGoalProgress(goal, now) {
  const elapsedMs = getElapsedMs(
    goal.createdAt,
    goal.state === "growing" ? now : getEndTime(goal),
  );
  return Math.min(
    1,
    Math.max(0, elapsedMs / getElapsedMs(goal.createdAt, goal.deadline)),
  );
}

export function getGrowthStage(goal, now) {
  const progress = getGoalProgress(goal, now);
  return GROWTH_STAGES.findLast(
    ({ startProgress }) => progress >= startProgress,
  );
}

/** Returns the stage of the artwork: a growth stage ID or "withered". */
export function getPlantStage(goal, now) {
  return goal.state === "failed" ? "withered" : getGrowthStage(goal, now).id;
}

/** Days are whole local calendar days at minute precision, so a clock change costs none. */
export function calculateGoalAward(createdAt, deadline) {
  const isLastDayPartial = getLocalTime(deadline) < getLocalTime(createdAt);
  const dayCount =
    countDaysBetween(getLocalDate(createdAt), getLocalDate(deadline)) -
    (isLastDayPartial ? 1 : 0);
  return (
    BASE_GOAL_AWARD + Math.min(MAX_AWARDED_DAY_COUNT, Math.max(0, dayCount))
  );
}

import { sortBy } from "~/lib/collections";
import { SECOND_MS } from "~/lib/time";

import MATH_SKILLS from "./mathSkills";

// Mastery is a moving average from 0 (always wrong) to 1 (always right within the target).
const INITIAL_STATISTIC = { attemptCount: 0, mastery: 0.5 };
const LATEST_ATTEMPT_WEIGHT = 0.3;
const TARGET_DURATIONS_MS = {
  easy: 8 * SECOND_MS,
  medium: 14 * SECOND_MS,
  hard: 24 * SECOND_MS,
};

/** From 1 for a mastered skill to 5 for one that always fails. */
export function getSkillWeight(skillStatistics, skillId) {
  return 5 - 4 * (skillStatistics[skillId] ?? INITIAL_STATISTIC).mastery;
}

/** An attempt at an item without a skill changes nothing. */
export function recordSkillAttempt(
  data,
  { difficulty, attempt: { item, isCorrect, durationMs } },
) {
  if (!item.skillId) {
    return data;
  }
  const { attemptCount, mastery } =
    data.skillStatistics[item.skillId] ?? INITIAL_STATISTIC;
  const score = isCorrect
    ? Math.min(1, TARGET_DURATIONS_MS[difficulty] / durationMs)
    : 0;
  const statistic = {
    attemptCount: attemptCount + 1,
    mastery: mastery + LATEST_ATTEMPT_WEIGHT * (score - mastery),
  };
  return {
    ...data,
    skillStatistics: { ...data.skillStatistics, [item.skillId]: statistic },
  };
}

/** Returns { name, mastery, attemptCount } for each attempted skill, strongest first. */
export function rankSkills(skillStatistics) {
  const skills = Object.entries(MATH_SKILLS)
    .filter(([skillId]) => skillStatistics[skillId])
    .map(([skillId, { name }]) => ({ name, ...skillStatistics[skillId] }));
  return sortBy(skills, ({ mastery }) => -mastery);
}

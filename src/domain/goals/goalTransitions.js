import DomainError from "~/domain/DomainError";
import { consumeSeed } from "~/domain/wallet/inventory";
import { grantReward } from "~/domain/wallet/wallet";
import { findById, mapRecords, updateById } from "~/lib/collections";

import { resolveDeadline } from "./goalDeadline";
import { calculateGoalAward, getWitherTime, isGoalActive } from "./goalModel";
import { findFreeSlot } from "./greenhouse";

export const MAX_ACTIVE_GOAL_COUNT = 100;

function updateGoal(data, goalId, changes) {
  return { ...data, goals: updateById(data.goals, goalId, changes) };
}

/** A repeated call with the same id changes nothing. */
export function plantGoal(
  data,
  { id, title, note, seedId, potId, deadlineChoice },
  { now },
) {
  if (findById(data.goals, id)) {
    return data;
  }
  if (data.goals.filter(isGoalActive).length >= MAX_ACTIVE_GOAL_COUNT) {
    throw new DomainError(
      "activeGoalLimit",
      `active goal count exceeds ${MAX_ACTIVE_GOAL_COUNT}`,
    );
  }
  const deadline = resolveDeadline(deadlineChoice, now);
  const goal = {
    id,
    title,
    note,
    seedId,
    potId,
    createdAt: now.toISOString(),
    deadline: deadline.toISOString(),
    // Stored, so that a later time zone change cannot alter the promised award.
    award: calculateGoalAward(now, deadline),
    state: "growing",
    completedAt: null,
    abandonedAt: null,
  };
  return { ...consumeSeed(data, seedId), goals: [...data.goals, goal] };
}

export function editGoal(data, { id, title, note }) {
  return updateGoal(data, id, { title, note });
}

/** Closes the goal, shelves its plant and pays in one change; a repeated call changes nothing. */
export function completeGoal(data, goalId, context) {
  const goal = findById(data.goals, goalId);
  if (goal?.state !== "due") {
    return data;
  }
  const plant = {
    id: context.createId(),
    goalId,
    seedId: goal.seedId,
    potId: goal.potId,
    ...findFreeSlot(data.greenhousePlants),
  };
  const completedData = {
    ...updateGoal(data, goalId, {
      state: "completed",
      completedAt: context.now.toISOString(),
    }),
    greenhousePlants: [...data.greenhousePlants, plant],
  };
  return grantReward(
    completedData,
    { amount: goal.award, reason: "goal", refId: goalId },
    context,
  );
}

export function abandonGoal(data, goalId, { now }) {
  const goal = findById(data.goals, goalId);
  return goal && isGoalActive(goal)
    ? updateGoal(data, goalId, {
        state: "abandoned",
        abandonedAt: now.toISOString(),
      })
    : data;
}

// "failed" follows the clock in both directions: a clock that was wrongly ahead kills no plant.
function getStateAt(goal, now) {
  if (goal.state === "completed" || goal.state === "abandoned") {
    return goal.state;
  }
  if (now < Date.parse(goal.deadline)) {
    return "growing";
  }
  return now <= getWitherTime(goal) ? "due" : "failed";
}

export function reconcileGoals(data, now) {
  return mapRecords(data, "goals", (goal) => {
    const state = getStateAt(goal, now);
    return state === goal.state ? goal : { ...goal, state };
  });
}

import {
  abandonGoal,
  completeGoal,
  editGoal,
  plantGoal,
} from "~/domain/goals/goalTransitions";

export default function createGoalSlice({ set, createAction }) {
  return {
    // The goal of a tapped notification, until navigation has opened it.
    requestedGoalId: null,

    setRequestedGoalId: (requestedGoalId) => set({ requestedGoalId }),
    plantGoal: createAction(plantGoal),
    editGoal: createAction(editGoal),
    completeGoal: createAction(completeGoal),
    abandonGoal: createAction(abandonGoal),
  };
}

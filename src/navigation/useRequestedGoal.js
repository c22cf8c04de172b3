import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import { findById } from "~/lib/collections";

/** Opens the goal of a tapped notification. */
export default function useRequestedGoal() {
  const navigation = useNavigation();
  const goalId = useAppStore(
    ({ data, requestedGoalId }) =>
      requestedGoalId && findById(data.goals, requestedGoalId)?.id,
  );
  const { setRequestedGoalId } = useActions();

  useEffect(() => {
    if (goalId) {
      setRequestedGoalId(null);
      navigation.navigate("GoalDetail", { goalId });
    }
  }, [goalId, navigation, setRequestedGoalId]);
}

import { SectionList, StyleSheet } from "react-native";

import FloatingButton from "~/components/FloatingButton";
import PlantEmptyState from "~/components/PlantEmptyState";
import SectionTitle from "~/components/SectionTitle";
import Touchable from "~/components/Touchable";
import {
  getActiveGoals,
  getEndTime,
  isGoalActive,
} from "~/domain/goals/goalModel";
import useAppStore from "~/hooks/useAppStore";
import { sortBy } from "~/lib/collections";
import { FLOATING_BUTTON_INSET, SCREEN_MARGIN } from "~/theme/metrics";

import ActiveGoalCard from "./ActiveGoalCard";
import EndedGoalCard from "./EndedGoalCard";

function createSections(goals) {
  const endedGoals = goals.filter((goal) => !isGoalActive(goal));
  return [
    { key: "Active", data: getActiveGoals({ goals }) },
    { key: "Ended", data: sortBy(endedGoals, getEndTime).reverse() },
  ].filter((section) => section.data.length > 0);
}

export default function GoalList({ navigation }) {
  const goals = useAppStore(({ data }) => data.goals);
  const hasGoals = goals.length > 0;
  const addAction = {
    label: "New goal",
    onPress: () => navigation.navigate("GoalEditor"),
  };

  function renderGoal({ item: goal }) {
    return (
      <Touchable
        role="button"
        testID="goal-row"
        onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}
      >
        {isGoalActive(goal) ? (
          <ActiveGoalCard goal={goal} />
        ) : (
          <EndedGoalCard goal={goal} />
        )}
      </Touchable>
    );
  }

  return (
    <>
      <SectionList
        sections={createSections(goals)}
        renderItem={renderGoal}
        renderSectionHeader={({ section }) => (
          <SectionTitle>{section.key}</SectionTitle>
        )}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={[styles.list, hasGoals && styles.listWithButton]}
        ListEmptyComponent={
          <PlantEmptyState
            plant={{ seedId: "daisy", potId: "terracotta", stage: "seed" }}
            title="No goals yet"
            message="Plant a goal with a deadline, and watch it grow while you work on it."
            action={addAction}
          />
        }
      />
      {hasGoals && <FloatingButton {...addAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 12, padding: SCREEN_MARGIN },
  listWithButton: { paddingBottom: FLOATING_BUTTON_INSET },
});

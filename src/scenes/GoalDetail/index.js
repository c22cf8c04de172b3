import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import ScrollScreen from "~/components/ScrollScreen";
import Text from "~/components/Text";
import { isGoalActive } from "~/domain/goals/goalModel";
import useAppStore from "~/hooks/useAppStore";
import { findById } from "~/lib/collections";

import GoalActions from "./GoalActions";
import GoalCountdown from "./GoalCountdown";
import GoalOutcome from "./GoalOutcome";
import GrowingPlant from "./GrowingPlant";

export default function GoalDetail({ route }) {
  const goal = useAppStore(({ data }) =>
    findById(data.goals, route.params.goalId),
  );
  const isActive = isGoalActive(goal);
  return (
    <ScrollScreen
      contentStyle={styles.content}
      footer={isActive && <GoalActions goal={goal} />}
    >
      <GrowingPlant goal={goal} />
      <Text role="heading" variant="headlineSmall" style={styles.title}>
        {goal.title}
      </Text>
      {isActive ? <GoalCountdown goal={goal} /> : <GoalOutcome goal={goal} />}
      {goal.note !== "" && (
        <Card>
          <Text variant="bodyLarge" selectable>
            {goal.note}
          </Text>
        </Card>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 0 },
  title: { marginTop: 4, marginHorizontal: 4 },
});

import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import GoalPlantImage from "~/components/GoalPlantImage";
import Text from "~/components/Text";
import formatGoalStatus from "~/domain/goals/formatGoalStatus";
import { getActiveGoals } from "~/domain/goals/goalModel";
import useAppStore from "~/hooks/useAppStore";
import useCurrentTime from "~/hooks/useCurrentTime";
import { findById } from "~/lib/collections";

/** Shows the goal that earned reward, or after an alarm the nearest active goal. */
export default function GoalCard({ reward }) {
  const now = useCurrentTime();
  const isGoalReward = reward.reason === "goal";
  const goal = useAppStore(({ data }) =>
    isGoalReward ? findById(data.goals, reward.refId) : getActiveGoals(data)[0],
  );
  if (!goal) {
    return null;
  }
  return (
    <Card accessible style={styles.card}>
      <View style={styles.plant}>
        <GoalPlantImage goal={goal} now={now} height={72} />
      </View>
      <View style={styles.details}>
        <Text color="onSurfaceVariant">
          {isGoalReward ? "New in your greenhouse" : "What you got up for"}
        </Text>
        <Text variant="titleMedium">{goal.title}</Text>
        <Text color="onSurfaceVariant">{formatGoalStatus(goal, now)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: 14 },
  plant: { alignItems: "center", width: 76 },
  details: { flex: 1 },
});

import { StyleSheet, View } from "react-native";

import Badge from "~/components/Badge";
import Card from "~/components/Card";
import GOAL_END_STYLES from "~/components/goalEndStyles";
import GoalPlantImage from "~/components/GoalPlantImage";
import Text from "~/components/Text";
import formatGoalStatus from "~/domain/goals/formatGoalStatus";
import useCurrentTime from "~/hooks/useCurrentTime";
import { HOUR_MS } from "~/lib/time";

export default function EndedGoalCard({ goal }) {
  const now = useCurrentTime(HOUR_MS);
  return (
    <Card style={styles.card}>
      <View
        style={[
          styles.plant,
          goal.state === "abandoned" && styles.abandonedPlant,
        ]}
      >
        <GoalPlantImage goal={goal} now={now} height={60} />
      </View>
      <View style={styles.details}>
        <Text variant="titleMedium">{goal.title}</Text>
        <Badge
          label={formatGoalStatus(goal, now)}
          {...GOAL_END_STYLES[goal.state]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 10 },
  plant: { alignItems: "center", width: 64 },
  abandonedPlant: { opacity: 0.45 },
  details: { flex: 1, gap: 4 },
});

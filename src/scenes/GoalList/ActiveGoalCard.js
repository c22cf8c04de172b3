import { View } from "react-native";

import Badge from "~/components/Badge";
import Card from "~/components/Card";
import GoalPlantImage from "~/components/GoalPlantImage";
import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import formatGoalStatus from "~/domain/goals/formatGoalStatus";
import { getGoalProgress, getGrowthStage } from "~/domain/goals/goalModel";
import useCurrentTime from "~/hooks/useCurrentTime";
import { TILE_RADIUS } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

export default function ActiveGoalCard({ goal }) {
  const styles = useThemedStyles(buildStyles);
  const now = useCurrentTime();
  const isDue = goal.state === "due";
  return (
    <Card style={styles.card}>
      <View style={styles.tile}>
        <GoalPlantImage goal={goal} now={now} height={94} />
      </View>
      <View style={styles.details}>
        <Badge
          label={getGrowthStage(goal, now).name}
          tone={isDue ? "warning" : "success"}
        />
        <Text variant="titleMedium">{goal.title}</Text>
        <ProgressBar
          progress={getGoalProgress(goal, now)}
          color={isDue ? "gold" : "growth"}
        />
        <Text color="onSurfaceVariant">{formatGoalStatus(goal, now)}</Text>
      </View>
    </Card>
  );
}

const buildStyles = ({ colors }) => ({
  card: { flexDirection: "row", gap: 14, padding: 10, paddingRight: 16 },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    width: 96,
    minHeight: 112,
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.successContainer,
  },
  details: { flex: 1, justifyContent: "center", gap: 7 },
});

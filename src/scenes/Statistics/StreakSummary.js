import { View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { calculateStreak } from "~/domain/history/streak";
import useAppStore from "~/hooks/useAppStore";
import { formatCount, formatNumber } from "~/lib/format";
import useThemedStyles from "~/theme/useThemedStyles";

export default function StreakSummary() {
  const styles = useThemedStyles(buildStyles);
  const { currentLength, bestLength } = useAppStore(({ data }) =>
    calculateStreak(data),
  );
  return (
    <Card accessible testID="streak-summary" style={styles.card}>
      <View style={styles.iconCircle}>
        <Icon
          name="fire"
          size={38}
          color={currentLength > 0 ? "flame" : "warning"}
        />
      </View>
      <View style={styles.details}>
        <Text variant="headlineSmall">
          {currentLength > 0
            ? `${formatNumber(currentLength)}-day streak`
            : "Start a streak"}
        </Text>
        <Text color="onSurfaceVariant">
          {bestLength > 0
            ? `Your best is ${formatCount(bestLength, "day")}. `
            : "Solve every alarm of a day. "}
          Days without an alarm don’t break it.
        </Text>
      </View>
    </Card>
  );
}

const buildStyles = ({ colors }) => ({
  card: { flexDirection: "row", alignItems: "center", gap: 14 },
  iconCircle: {
    padding: 12,
    borderRadius: 32,
    backgroundColor: colors.warningContainer,
  },
  details: { flex: 1 },
});

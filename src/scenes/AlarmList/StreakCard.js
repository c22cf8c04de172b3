import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import ListCard from "~/components/ListCard";
import ListRow from "~/components/ListRow";
import Row from "~/components/Row";
import { calculateStreak } from "~/domain/history/streak";
import useAppStore from "~/hooks/useAppStore";
import { createRange } from "~/lib/collections";
import { formatNumber } from "~/lib/format";
import useIsCompactHeight from "~/theme/useIsCompactHeight";
import useThemedStyles from "~/theme/useThemedStyles";

export default function StreakCard() {
  const styles = useThemedStyles(buildStyles);
  const navigation = useNavigation();
  const dotSize = useIsCompactHeight() ? 7 : 12;
  const streakLength = useAppStore(
    ({ data }) => calculateStreak(data).currentLength,
  );
  return (
    <ListCard>
      <ListRow
        icon="fire"
        iconColor={streakLength > 0 ? "flame" : "onSurfaceVariant"}
        title={
          streakLength > 0
            ? `${formatNumber(streakLength)}-day streak`
            : "Start a streak"
        }
        onPress={() => navigation.navigate("Statistics")}
      >
        <Row aria-hidden gap={dotSize / 2.4}>
          {createRange(7).map((index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { width: dotSize },
                index < streakLength && styles.filledDot,
              ]}
            />
          ))}
        </Row>
      </ListRow>
    </ListCard>
  );
}

const buildStyles = ({ colors }) => ({
  dot: {
    aspectRatio: 1,
    borderRadius: 6,
    backgroundColor: colors.outlineVariant,
  },
  filledDot: { backgroundColor: colors.gold },
});

import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { createRange } from "~/lib/collections";
import useIsCompactHeight from "~/theme/useIsCompactHeight";
import useThemedStyles from "~/theme/useThemedStyles";

const SHAKE_OFFSETS = [-14, 12, -9, 6, -3, 0];

/** Shows stepCount progress marks, if any, and shakes when it mounts with isRetry. */
export default function TaskCard({
  stepCount = 0,
  completedStepCount,
  isRetry,
  children,
}) {
  const styles = useThemedStyles(buildStyles);
  const isCompact = useIsCompactHeight();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  useEffect(() => {
    if (isRetry) {
      offset.set(
        withSequence(
          ...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 60 })),
        ),
      );
    }
  }, [isRetry, offset]);

  return (
    <Animated.View
      testID="task-card"
      style={[styles.card, isCompact && styles.compactCard, shakeStyle]}
    >
      {stepCount > 0 && (
        <View aria-hidden style={styles.steps}>
          {createRange(stepCount).map((index) => (
            <View
              key={index}
              style={[
                styles.step,
                index < completedStepCount && styles.completedStep,
              ]}
            />
          ))}
        </View>
      )}
      {children}
    </Animated.View>
  );
}

const buildStyles = ({ colors }) => ({
  card: {
    gap: 10,
    padding: 20,
    borderRadius: 28,
    backgroundColor: colors.surface,
  },
  compactCard: { gap: 4, padding: 12 },
  steps: { flexDirection: "row", alignSelf: "center", gap: 5, width: 150 },
  step: {
    flex: 1,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.outlineVariant,
  },
  completedStep: { backgroundColor: colors.growth },
});

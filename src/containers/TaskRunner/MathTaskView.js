import { useState } from "react";
import { View } from "react-native";

import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import mathTask from "~/domain/tasks/mathTask";
import { TILE_RADIUS } from "~/theme/metrics";
import useIsCompactHeight from "~/theme/useIsCompactHeight";
import useThemedStyles from "~/theme/useThemedStyles";

import Keypad from "./Keypad";
import TaskCard from "./TaskCard";

const MAX_DIGIT_COUNT = 6;

export default function MathTaskView({
  item,
  solvedItemCount,
  isRetry,
  onSubmit,
}) {
  const styles = useThemedStyles(buildStyles);
  const isCompact = useIsCompactHeight();
  const [digits, setDigits] = useState("");
  const hasDigits = digits !== "";
  const isErrorVisible = isRetry && !hasDigits;
  const progress = `Problem ${solvedItemCount + 1} of ${mathTask.itemCount}`;
  useAnnouncement(`${isRetry ? "Not quite. " : ""}${progress}: ${item.text}`);

  return (
    <View style={{ gap: isCompact ? 10 : 26 }}>
      <TaskCard
        stepCount={mathTask.itemCount}
        completedStepCount={solvedItemCount}
        isRetry={isRetry}
      >
        <Text color={isErrorVisible ? "error" : "onSurfaceVariant"} isCentered>
          {isErrorVisible ? `Not quite. ${progress}` : progress}
        </Text>
        <Text
          testID="math-problem"
          variant={isCompact ? "headlineLarge" : "displaySmall"}
          isCentered
        >
          {item.text}
        </Text>
        <View
          accessible
          aria-label={`Your answer: ${digits || "empty"}`}
          style={[styles.answer, { minHeight: isCompact ? 48 : 64 }]}
        >
          <Text
            variant={hasDigits ? "headlineLarge" : "bodyLarge"}
            color={hasDigits ? "primary" : "onSurfaceVariant"}
            isCentered
          >
            {digits || "Your answer"}
          </Text>
        </View>
      </TaskCard>
      <Keypad
        onDigitPress={(digit) =>
          setDigits((current) => (current + digit).slice(0, MAX_DIGIT_COUNT))
        }
        onDeletePress={() => setDigits((current) => current.slice(0, -1))}
        onSubmitPress={() => hasDigits && onSubmit(digits)}
      />
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  answer: {
    justifyContent: "center",
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.background,
  },
});

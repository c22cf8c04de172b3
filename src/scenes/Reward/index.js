import { useState } from "react";
import { StyleSheet, View } from "react-native";

import motivationalLines from "~/assets/motivationalLines.json";
import Button from "~/components/Button";
import GradientScreen from "~/components/GradientScreen";
import ShortcutCard from "~/components/ShortcutCard";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import getSuggestedDifficulty from "~/domain/alarms/getSuggestedDifficulty";
import { getShortcut } from "~/domain/tasks/mathTask";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useBackPress from "~/hooks/useBackPress";
import useServices from "~/hooks/useServices";
import { findById } from "~/lib/collections";
import { formatCount } from "~/lib/format";
import { pickElement } from "~/lib/random";
import useIsCompactHeight from "~/theme/useIsCompactHeight";

import BalanceCounter from "./BalanceCounter";
import DifficultySuggestion from "./DifficultySuggestion";
import GoalCard from "./GoalCard";
import RewardAnimation from "./RewardAnimation";

export default function Reward({ reward }) {
  const run = useAppStore(({ data }) => findById(data.alarmRuns, reward.refId));
  const alarm = useAppStore(({ data }) => findById(data.alarms, run?.alarmId));
  // Decided once, so that accepting a suggestion does not resize the animation.
  const [hasAdvice] = useState(() =>
    Boolean(
      getShortcut(run?.lastWrongItem) ??
      (alarm && getSuggestedDifficulty(alarm)),
    ),
  );
  const isCompact = useIsCompactHeight();
  const { random } = useServices();
  const { dismissReward } = useActions();
  const [motivationalLine] = useState(() =>
    pickElement(random.getRandom, motivationalLines),
  );
  const title =
    reward.amount > 0 ? `+${formatCount(reward.amount, "coin")}` : "Well done";
  const handleContinue = () => dismissReward(reward.refId);
  useBackPress(handleContinue);
  useAnnouncement(`${title}. ${motivationalLine}`);

  return (
    <GradientScreen
      gradient="rewardGradient"
      extendsUnderStatusBar

      footer={<Button label="Continue" onPress={handleContinue} />}
    >
      <RewardAnimation
        height={(isCompact ? 160 : 310) * (hasAdvice ? 0.7 : 1)}
      />
      <Text role="heading" variant="displaySmall" isCentered>
        {title}
      </Text>
      <Text variant="bodyLarge" isCentered style={styles.motivationalLine}>
        {motivationalLine}
      </Text>
      <BalanceCounter amount={reward.amount} />
      <View style={styles.cards}>
        <ShortcutCard item={run?.lastWrongItem} />
        {alarm && <DifficultySuggestion alarm={alarm} run={run} />}
        <GoalCard reward={reward} />
      </View>
    </GradientScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10, marginTop: "auto" },
  motivationalLine: {
    marginHorizontal: 16,
    marginBottom: 4,
    fontSize: 20,
    lineHeight: 29,
  },
});

import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import motivationalLines from "~/assets/motivationalLines.json";
import Button from "~/components/Button";
import GradientScreen from "~/components/GradientScreen";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import useActions from "~/hooks/useActions";
import useBackPress from "~/hooks/useBackPress";
import useServices from "~/hooks/useServices";
import { formatCount } from "~/lib/format";
import { pickElement } from "~/lib/random";
import useIsCompactHeight from "~/theme/useIsCompactHeight";

import BalanceCounter from "./BalanceCounter";
import RewardAnimation from "./RewardAnimation";

export default function Reward({ reward }) {
  const theme = useTheme();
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
      hasStars={theme.dark}
      footer={<Button label="Continue" onPress={handleContinue} />}
    >
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <RewardAnimation height={isCompact ? 150 : 270} />
      <Text role="heading" variant="displaySmall" isCentered>
        {title}
      </Text>
      <Text variant="bodyLarge" isCentered style={styles.motivationalLine}>
        {motivationalLine}
      </Text>
      <BalanceCounter amount={reward.amount} />
    </GradientScreen>
  );
}

const styles = StyleSheet.create({
  motivationalLine: {
    marginHorizontal: 16,
    marginBottom: 4,
    fontSize: 20,
    lineHeight: 29,
  },
});

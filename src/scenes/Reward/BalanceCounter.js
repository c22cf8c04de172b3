import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import CoinImage from "~/components/CoinImage";
import Row from "~/components/Row";
import Text from "~/components/Text";
import { getBalance } from "~/domain/wallet/wallet";
import useAppStore from "~/hooks/useAppStore";
import { formatCount, formatNumber } from "~/lib/format";
import { PILL_RADIUS } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

const COUNT_DURATION_MS = 900;

/** Counts up to the balance, which already includes amount. */
export default function BalanceCounter({ amount }) {
  const styles = useThemedStyles(buildStyles);
  const balance = useAppStore((state) => getBalance(state.data));
  const isMotionReduced = useReducedMotion();
  const [remainingAmount, setRemainingAmount] = useState(
    isMotionReduced ? 0 : amount,
  );

  const isCounting = remainingAmount > 0;

  useEffect(() => {
    if (!isCounting) {
      return undefined;
    }
    const intervalId = setInterval(
      () => setRemainingAmount((current) => Math.max(0, current - 1)),
      COUNT_DURATION_MS / amount,
    );
    return () => clearInterval(intervalId);
  }, [amount, isCounting]);

  return (
    <Row
      accessible
      aria-label={`You have ${formatCount(balance, "coin")}`}
      gap={6}
      style={styles.chip}
    >
      <CoinImage />
      <Text variant="titleSmall">
        {formatNumber(balance - remainingAmount)} in total
      </Text>
    </Row>
  );
}

const buildStyles = ({ colors }) => ({
  chip: {
    alignSelf: "center",
    paddingVertical: 7,
    paddingHorizontal: 12,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surface,
  },
});

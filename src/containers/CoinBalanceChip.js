import CoinImage from "~/components/CoinImage";
import Row from "~/components/Row";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { getBalance } from "~/domain/wallet/wallet";
import useAppStore from "~/hooks/useAppStore";
import { formatCount, formatNumber } from "~/lib/format";
import { COMPACT_FONT_SCALE, PILL_RADIUS } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

export default function CoinBalanceChip({ onPress }) {
  const styles = useThemedStyles(buildStyles);
  const balance = useAppStore((state) => getBalance(state.data));
  return (
    <Touchable
      role="button"
      aria-label={formatCount(balance, "coin")}
      accessibilityHint="Opens your progress"
      style={styles.target}
      onPress={onPress}
    >
      <Row gap={6} style={styles.chip}>
        <CoinImage size={22} />
        <Text
          testID="coin-balance"
          variant="titleMedium"
          color="onSky"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatNumber(balance)}
        </Text>
      </Row>
    </Touchable>
  );
}

const buildStyles = ({ colors }) => ({
  target: { justifyContent: "center" },
  chip: {
    paddingVertical: 6,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.skyScrim,
  },
});

import { View } from "react-native";

import { CARD_RADIUS } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

import Text from "./Text";

export default function Card({ title, style, children, ...viewProps }) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title && (
        <Text role="heading" variant="titleMedium">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: "0 1px 2px rgba(16, 42, 67, 0.08)",
  },
});

import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { CARD_RADIUS } from "~/theme/metrics";

import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";
import TONES from "./tones";
import Touchable from "./Touchable";

/** actions is a non-empty array of { label, onPress }. */
export default function Banner({
  title,
  message,
  actions,
  icon = "alert-outline",
  tone = "warning",
  style,
}) {
  const { colors } = useTheme();
  const { containerColor, contentColor } = TONES[tone];
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        { backgroundColor: colors[containerColor] },
        style,
      ]}
    >
      <Icon name={icon} color={contentColor} />
      <View style={styles.content}>
        <Text variant="titleMedium" color={contentColor}>
          {title}
        </Text>
        <Text color={contentColor}>{message}</Text>
        <Row canWrap gap={0} style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              role="button"
              style={styles.action}
              onPress={() => onPress()}
            >
              <Text
                variant="titleSmall"
                color={contentColor}
                style={styles.actionLabel}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: 12,
    padding: 16,
    paddingBottom: 2,
    borderRadius: CARD_RADIUS,
  },
  content: { flex: 1, gap: 2 },
  actions: { marginTop: -4 },
  action: { justifyContent: "center", maxWidth: "100%", marginRight: 20 },
  actionLabel: { textDecorationLine: "underline" },
});

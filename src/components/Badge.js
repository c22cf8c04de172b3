import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";
import TONES from "./tones";

export default function Badge({ label, icon, tone = "primary", style }) {
  const { colors } = useTheme();
  const { containerColor, contentColor } = TONES[tone];
  return (
    <Row
      gap={4}
      style={[styles.badge, { backgroundColor: colors[containerColor] }, style]}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <Text variant="labelMedium" color={contentColor}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 10,
  },
});

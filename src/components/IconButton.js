import { StyleSheet } from "react-native";

import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({
  icon,
  label,
  color,
  disabled,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={disabled ? "outlineVariant" : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});

import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { BUTTON_HEIGHT, PILL_RADIUS } from "~/theme/metrics";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const VARIANTS = {
  filled: { containerColor: "primary", contentColor: "onPrimary" },
  tonal: { containerColor: "primaryContainer", contentColor: "primary" },
  text: { contentColor: "primary" },
  destructive: { contentColor: "error" },
  success: { containerColor: "successContainer", contentColor: "success" },
  neutral: { containerColor: "outlineVariant", contentColor: "onSurface" },
  inset: { containerColor: "background", contentColor: "onSurfaceVariant" },
  onSky: { containerColor: "onSky", contentColor: "onSun" },
  scrim: { containerColor: "skyScrim", contentColor: "onSky" },
  bedside: { contentColor: "onBedside" },
};

/** Unlike Paper's Button, its label wraps at large text sizes. children follow the label. */
export default function Button({
  label,
  icon,
  variant = "filled",
  isSmall = false,
  style,
  children,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { containerColor, contentColor } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      style={[
        styles.button,
        !isSmall && styles.large,
        { backgroundColor: colors[containerColor] },
        style,
      ]}
      {...touchableProps}
    >
      {icon && (
        <Icon name={icon} size={isSmall ? 18 : 22} color={contentColor} />
      )}
      <Text
        variant={isSmall ? "titleSmall" : "titleMedium"}
        color={contentColor}
        isCentered
      >
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
  },
  large: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 22 },
});

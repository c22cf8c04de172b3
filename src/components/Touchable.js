import { Pressable, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "~/theme/metrics";

/** The base of every control: the minimum touch size and feedback while pressed. */
export default function Touchable({ role, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});

import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import Touchable from "./Touchable";

const THUMB_TRAVEL = 20;

export default function Switch({ label, value, onChange, style, testID }) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  const trackColor = value ? colors.primary : colors.outlineVariant;
  const thumbColor = value ? colors.onPrimary : colors.onSurfaceVariant;

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      testID={testID}
      style={[styles.target, style]}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: thumbColor }, thumbPosition]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  track: { width: 52, height: 32, padding: 4, borderRadius: 16 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});

import {
  usePickerItemHeight,
  useScrollContentOffset,
} from "@quidone/react-native-wheel-picker";
import { memo, useMemo } from "react";
import { Animated, Pressable, StyleSheet } from "react-native";

import Text from "../Text";

// Indexed by the distance from the center of the wheel, in items.
const SCALES = [1, 0.58, 0.46, 0.3];
const OPACITIES = [1, 0.72, 0.42, 0];

function WheelItem({ listRef, item, index, faces, isSelected }) {
  const scrollOffset = useScrollContentOffset();
  const height = usePickerItemHeight();
  const animatedStyle = useMemo(() => {
    const interpolateFaces = (getOutput) =>
      scrollOffset.interpolate({
        inputRange: faces.map((face) => height * (index + face.index)),
        outputRange: faces.map(getOutput),
        extrapolate: "clamp",
      });
    return {
      opacity: interpolateFaces((face) => OPACITIES[Math.abs(face.index)]),
      transform: [
        { translateY: interpolateFaces((face) => face.offsetY) },
        { scale: interpolateFaces((face) => SCALES[Math.abs(face.index)]) },
      ],
    };
  }, [faces, height, index, scrollOffset]);

  // The list can lose its initial offset when it is laid out after mounting.
  function handleLayout() {
    if (isSelected) {
      listRef.current?.scrollToIndex({ index, animated: false });
    }
  }

  return (
    <Pressable
      testID="wheel-item"
      accessible={false}
      tabIndex={-1}
      style={[styles.item, { height }]}
      onLayout={handleLayout}
      onPress={() => listRef.current.scrollToIndex({ index, animated: true })}
    >
      <Animated.View style={animatedStyle}>
        <Text
          variant="displayMedium"
          allowFontScaling={false}
          style={styles.label}
        >
          {item.label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: "center", justifyContent: "center" },
  label: { flexShrink: 0, fontSize: 38, lineHeight: 48, letterSpacing: -0.5 },
});

export default memo(WheelItem);

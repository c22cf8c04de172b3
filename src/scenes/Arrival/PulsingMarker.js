import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import Icon from "~/components/Icon";
import { PILL_RADIUS } from "~/theme/metrics";
import useIsCompactHeight from "~/theme/useIsCompactHeight";
import useThemedStyles from "~/theme/useThemedStyles";

const RINGS = [
  { sizeFraction: 1, opacity: 0.06 },
  { sizeFraction: 0.77, opacity: 0.09 },
  { sizeFraction: 0.55, opacity: 0.14 },
  { sizeFraction: 0.35, opacity: 1 },
];

export default function PulsingMarker({ icon }) {
  const styles = useThemedStyles(buildStyles);
  const size = useIsCompactHeight() ? 220 : 350;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(0.93, { duration: 900 }), -1, true));
  }, [scale]);

  return (
    <Animated.View style={[styles.marker, { height: size }, pulseStyle]}>
      {RINGS.map(({ sizeFraction, opacity }) => (
        <View
          key={sizeFraction}
          style={[styles.ring, { width: size * sizeFraction, opacity }]}
        />
      ))}
      <Icon name={icon} size={size * 0.2} color="arrivalMarker" />
    </Animated.View>
  );
}

const buildStyles = ({ colors }) => ({
  marker: { alignItems: "center", justifyContent: "center" },
  ring: {
    position: "absolute",
    aspectRatio: 1,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.onSky,
  },
});

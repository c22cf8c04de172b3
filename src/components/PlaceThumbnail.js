import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Path } from "react-native-svg";

import { MAX_RADIUS_M, MIN_RADIUS_M } from "~/domain/geoAlarms/geoAlarmSchema";
import { PILL_RADIUS, TILE_RADIUS } from "~/theme/metrics";

import PinShape from "./PinShape";

/** A miniature map. Its circle grows with the logarithm of radiusM. */
export default function PlaceThumbnail({
  radiusM,
  size,
  isMuted = false,
  isRound = false,
}) {
  const { colors } = useTheme();
  const color = isMuted ? colors.onSurfaceVariant : colors.primary;
  const radiusFraction =
    Math.log(radiusM / MIN_RADIUS_M) / Math.log(MAX_RADIUS_M / MIN_RADIUS_M);
  const appearance = {
    borderRadius: isRound ? PILL_RADIUS : TILE_RADIUS,
    backgroundColor: isMuted ? colors.background : colors.primaryContainer,
  };
  return (
    <View aria-hidden style={[styles.thumbnail, appearance]}>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Path
          d="M13 0V72M36 0V72M59 0V72M0 13H72M0 36H72M0 59H72"
          stroke={colors.surface}
          strokeWidth={1.2}
        />
        <Circle
          cx={36}
          cy={36}
          r={14 + 17 * radiusFraction}
          fill={color}
          fillOpacity={0.15}
          stroke={color}
          strokeWidth={1.1}
        />
        <PinShape
          x={36}
          y={42}
          scale={0.5}
          color={isRound ? colors.pin : color}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: "hidden" },
});

import { memo } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle } from "react-native-svg";

import { createRange } from "~/lib/collections";

// Quadratic sequences modulo 1 scatter the stars without a visible pattern.
const STARS = createRange(26).map((index) => ({
  cx: `${((index * 0.618 + 0.03) % 1) * 100}%`,
  cy: `${((index * index * 0.137 + index * 0.29 + 0.05) % 1) * 100}%`,
  r: 0.6 + (index % 3) * 0.35,
  opacity: 0.25 + (index % 4) * 0.15,
}));

/** Covers widthPercentage of its parent, from the top right corner. */
function Stars({ height, widthPercentage = 100 }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={`${widthPercentage}%`}
      height={height}
      style={styles.stars}
    >
      {STARS.map((star) => (
        <Circle key={star.cx} fill={colors.onSky} {...star} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  stars: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
});

export default memo(Stars);

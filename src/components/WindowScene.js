import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Path } from "react-native-svg";

import useThemedStyles from "~/theme/useThemedStyles";

import Stars from "./Stars";

/** A window with a view, by day or by night. children stand on its sill. */
export default function WindowScene({ height, style, children }) {
  const styles = useThemedStyles(buildStyles);
  const { colors, dark } = useTheme();
  const sillHeight = Math.round(height * 0.09);
  const viewHeight = height - sillHeight;

  return (
    <LinearGradient
      colors={colors.greenhouseGradient}
      style={[styles.scene, { height }, style]}
    >
      {dark && <Stars height={height * 0.6} />}
      <Svg
        aria-hidden
        width="100%"
        height={viewHeight}
        viewBox="0 0 390 272"
        preserveAspectRatio="none"
        style={styles.layer}
      >
        <Path d="M0 226Q70 188 170 220T390 200V272H0Z" fill={colors.meadow} />
      </Svg>
      <Svg
        aria-hidden
        width="100%"
        height={viewHeight}
        viewBox="45 0 300 272"
        preserveAspectRatio="xMidYMax meet"
        style={styles.layer}
      >
        {dark ? (
          <Path
            d="M284 78A22 22 0 1 0 303 112A20 20 0 0 1 284 78Z"
            fill={colors.moon}
          />
        ) : (
          <Circle cx={290} cy={96} r={30} fill={colors.moon} />
        )}
        <Path
          d="M55 272V160A140 140 0 0 1 335 160V272M195 20V272M55 160H335"
          fill="none"
          stroke={colors.windowFrame}
          strokeWidth={7}
        />
      </Svg>
      <View
        style={[
          styles.sill,
          { height: sillHeight, borderTopWidth: sillHeight * 0.55 },
        ]}
      />
      <View style={{ marginBottom: sillHeight * 0.3 }}>{children}</View>
    </LinearGradient>
  );
}

const buildStyles = ({ colors }) => ({
  scene: {
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
  },
  layer: { position: "absolute", top: 0 },
  sill: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    borderTopColor: colors.woodLight,
    backgroundColor: colors.wood,
  },
});

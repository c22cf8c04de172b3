import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, G, Path } from "react-native-svg";

import Stars from "~/components/Stars";
import Text from "~/components/Text";
import { getCatalogItems } from "~/domain/wallet/inventory";
import { formatCount } from "~/lib/format";
import { COMPACT_FONT_SCALE, PILL_RADIUS } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

export const ROOF_HEIGHT = 130;

const ARCH_PATH = "M-4 134C30 62 124 38 195 13C266 38 360 62 394 134";
const BULBS = [
  { cx: "10%", cy: 11 },
  { cx: "25%", cy: 17 },
  { cx: "40%", cy: 11 },
  { cx: "60%", cy: 11 },
  { cx: "75%", cy: 17 },
  { cx: "90%", cy: 11 },
];

export default function Roof({ plants }) {
  const styles = useThemedStyles(buildStyles);
  const { colors, dark } = useTheme();
  const kindCount = new Set(plants.map(({ seedId }) => seedId)).size;

  return (
    <View style={styles.roof}>
      <LinearGradient colors={colors.headerGradient} style={styles.layer} />
      {dark ? <Stars height={100} /> : <View style={styles.sun} />}
      <Svg
        aria-hidden
        width="100%"
        height={ROOF_HEIGHT}
        viewBox="0 0 390 130"
        preserveAspectRatio="none"
        style={styles.layer}
      >
        <Path
          d={ARCH_PATH}
          fill={colors.greenhouseGradient[0]}
          stroke={colors.windowFrame}
          strokeWidth={7}
        />
        <Path
          d="M100 130Q112 62 195 13Q278 62 290 130M195 13V130M0 128H390"
          fill="none"
          stroke={colors.windowFrame}
          strokeWidth={4}
        />
      </Svg>
      {dark && (
        <View aria-hidden style={styles.stringLights}>
          <Svg
            width="100%"
            height={30}
            viewBox="0 0 390 30"
            preserveAspectRatio="none"
            style={styles.wire}
          >
            <Path
              d="M0 0Q97 30 195 0Q293 30 390 0"
              fill="none"
              stroke={colors.onSurfaceVariant}
              strokeWidth={1}
            />
          </Svg>
          <Svg width="100%" height={30} style={styles.wire}>
            {BULBS.map((bulb) => (
              <G key={bulb.cx} fill={colors.sun}>
                <Circle {...bulb} r={11} opacity={0.2} />
                <Circle {...bulb} r={4} />
              </G>
            ))}
          </Svg>
        </View>
      )}
      {plants.length > 0 && (
        <View style={styles.summary}>
          <Text variant="titleSmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatCount(plants.length, "plant")} · {kindCount} of{" "}
            {getCatalogItems("seed").length} kinds
          </Text>
        </View>
      )}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  roof: {
    alignItems: "center",
    justifyContent: "flex-end",
    height: ROOF_HEIGHT,
  },
  layer: { position: "absolute", top: 0, width: "100%", height: ROOF_HEIGHT },
  sun: {
    position: "absolute",
    top: 26,
    right: 20,
    width: 52,
    height: 52,
    borderRadius: 26,
    backgroundColor: colors.sun,
  },
  stringLights: {
    position: "absolute",
    top: ROOF_HEIGHT,
    width: "100%",
    height: 30,
  },
  wire: { position: "absolute" },
  summary: {
    marginBottom: 20,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surface,
  },
});

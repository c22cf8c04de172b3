import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Path } from "react-native-svg";

/** The panes and reflections behind the shelves. Its bars continue those of Roof. */
export default function GlassWall() {
  const { colors, dark } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 660"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d="M390 110V230L0 620V500ZM390 262V290L20 660H-8Z"
        fill={colors.onSky}
        opacity={dark ? 0.04 : 0.3}
      />
      <Path
        d="M100 0V660M195 0V660M290 0V660"
        stroke={colors.windowFrame}
        strokeWidth={4}
      />
      <Path
        d="M0 0V660M390 0V660"
        stroke={colors.windowFrame}
        strokeWidth={14}
      />
    </Svg>
  );
}

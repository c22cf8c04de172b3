import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { COMPACT_FONT_SCALE } from "~/theme/metrics";

import Text from "./Text";

/** The day number of localDate in a circle. Both colors are names of theme colors. */
export default function CalendarDay({
  localDate,
  containerColor = "surface",
  contentColor,
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors[containerColor] }]}>
      <Text
        variant="labelLarge"
        color={contentColor}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {Number(localDate.slice(-2))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    alignSelf: "center",
    width: 34,
    height: 34,
    borderRadius: 17,
  },
});

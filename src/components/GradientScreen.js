import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import ScrollScreen from "./ScrollScreen";
import Stars from "./Stars";

/** A ScrollScreen without a header. gradient is the name of a theme gradient. */
export default function GradientScreen({
  gradient,
  extendsUnderStatusBar = false,
  contentStyle,

  ...scrollScreenProps
}) {
  const { colors, dark } = useTheme();
  const isLight = gradient === "rewardGradient" && !dark;
  const hasStars = !isLight && gradient !== "arrivalGradient";
  const insets = useSafeAreaInsets();
  const topInset = { paddingTop: insets.top };
  return (
    <LinearGradient
      colors={colors[gradient]}
      style={[styles.screen, !extendsUnderStatusBar && topInset]}
    >
      <StatusBar style={isLight ? "dark" : "light"} />
      {hasStars && <Stars height={170} />}
      <ScrollScreen
        contentStyle={[extendsUnderStatusBar && topInset, contentStyle]}
        {...scrollScreenProps}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

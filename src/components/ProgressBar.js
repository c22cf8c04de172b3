import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

/** Decorative: text beside it states the value. progress is from 0 to 1. */
export default function ProgressBar({ progress, color = "growth" }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${progress * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4 },
  fill: { minWidth: 8, height: 8, borderRadius: 4 },
});

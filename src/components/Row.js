import { StyleSheet, View } from "react-native";

/** Lays out its children horizontally. isSpread pushes them to both ends. */
export default function Row({
  gap = 8,
  isSpread = false,
  canWrap = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { gap },
        isSpread && styles.spread,
        canWrap && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrapping: { flexWrap: "wrap" },
});

import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

/** buildStyles(theme) returns the styles. Declare it at module scope, so it is stable. */
export default function useThemedStyles(buildStyles) {
  const theme = useTheme();
  return useMemo(
    () => StyleSheet.create(buildStyles(theme)),
    [buildStyles, theme],
  );
}

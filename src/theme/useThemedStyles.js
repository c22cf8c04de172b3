import { useMemo } from "react";
import { useTheme } from "react-native-paper";

/** buildStyles(theme) returns the styles. Declare it at module scope, so it is stable. */
export default function useThemedStyles(buildStyles) {
  const theme = useTheme();
  return useMemo(() => buildStyles(theme), [buildStyles, theme]);
}

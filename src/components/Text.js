import { Text as PaperText, useTheme } from "react-native-paper";

import { COMPACT_FONT_SCALE } from "~/theme/metrics";

const LARGE_FONT_SIZE = 28;

/** color is the name of a theme color. */
export default function Text({
  variant = "bodyMedium",
  color = "onSurface",
  isCentered = false,
  style,
  ...textProps
}) {
  const { colors, fonts } = useTheme();
  const isLarge = fonts[variant].fontSize >= LARGE_FONT_SIZE;
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={isLarge ? COMPACT_FONT_SCALE : 2}
      style={[
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}

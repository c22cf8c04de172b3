import { View } from "react-native";

import { COMPACT_FONT_SCALE, TILE_RADIUS } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

import Text from "./Text";
import Touchable from "./Touchable";

/** options is an array of { value, label }. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  style,
}) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="labelLarge"
              color={isSelected ? "onPrimary" : "onSurfaceVariant"}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: TILE_RADIUS + 1,
    backgroundColor: colors.background,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    borderRadius: TILE_RADIUS - 2,
  },
  selectedSegment: { backgroundColor: colors.primary },
});

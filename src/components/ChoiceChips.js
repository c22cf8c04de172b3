import { View } from "react-native";

import { PILL_RADIUS } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

import Text from "./Text";
import Touchable from "./Touchable";

/** Presets: options is an array of { value, label }, and value may match none of them. */
export default function ChoiceChips({ options, value, onChange }) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="button"
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                variant="labelMedium"
                color={isSelected ? "primary" : "onSurfaceVariant"}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  target: { flexGrow: 1, justifyContent: "center" },
  chip: {
    paddingHorizontal: 6,
    paddingVertical: 7,
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
    borderRadius: PILL_RADIUS,
  },
  selectedChip: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
});

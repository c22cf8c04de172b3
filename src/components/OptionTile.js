import { COMPACT_FONT_SCALE, TILE_RADIUS } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** An outlined tile with an icon or children above label. With isSelected it is a radio button. */
export default function OptionTile({
  label,
  icon,
  isSelected,
  style,
  children,
  ...touchableProps
}) {
  const styles = useThemedStyles(buildStyles);
  const color = isSelected === false ? "onSurfaceVariant" : "primary";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      style={[
        styles.tile,
        isSelected && styles.selectedTile,
        style ?? styles.equalWidth,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color} />}
      {children}
      <Text
        variant="labelLarge"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const buildStyles = ({ colors }) => ({
  tile: {
    alignItems: "center",
    paddingVertical: 7,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: colors.outlineVariant,
    borderRadius: TILE_RADIUS,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  equalWidth: { flex: 1 },
});

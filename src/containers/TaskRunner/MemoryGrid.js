import { View } from "react-native";

import Icon from "~/components/Icon";
import Row from "~/components/Row";
import Touchable from "~/components/Touchable";
import { CARD_RADIUS } from "~/theme/metrics";
import useIsCompactHeight from "~/theme/useIsCompactHeight";
import useThemedStyles from "~/theme/useThemedStyles";

export const TILES = [
  { name: "Leaf", icon: "leaf" },
  { name: "Sun", icon: "white-balance-sunny" },
  { name: "Drop", icon: "water" },
  { name: "Tulip", icon: "flower-tulip" },
  { name: "Bird", icon: "bird" },
  { name: "Mushroom", icon: "mushroom" },
  { name: "Butterfly", icon: "butterfly" },
  { name: "Cloud", icon: "cloud" },
  { name: "Snail", icon: "snail" },
];

const TILE_ROWS = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
];

export default function MemoryGrid({
  highlightedIndex,
  isDisabled,
  onTilePress,
}) {
  const styles = useThemedStyles(buildStyles);
  const height = useIsCompactHeight() ? 66 : 96;

  function renderTile(tileIndex) {
    const isHighlighted = tileIndex === highlightedIndex;
    return (
      <Touchable
        key={tileIndex}
        role="button"
        testID={`memory-tile-${tileIndex}`}
        aria-label={TILES[tileIndex].name}
        aria-selected={isHighlighted}
        disabled={isDisabled}
        style={[
          styles.tile,
          { height },
          isHighlighted && styles.highlightedTile,
        ]}
        onPress={() => onTilePress(tileIndex)}
      >
        <Icon
          name={TILES[tileIndex].icon}
          size={38}
          color={isHighlighted ? "onSun" : "primary"}
        />
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {TILE_ROWS.map((tileIndexes) => (
        <Row key={tileIndexes[0]}>{tileIndexes.map(renderTile)}</Row>
      ))}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  grid: { gap: 8, marginVertical: 4 },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  highlightedTile: {
    backgroundColor: colors.sun,
    boxShadow: "0 0 0 4px rgba(255, 212, 59, 0.35)",
  },
});

import { View } from "react-native";

import Badge from "~/components/Badge";
import PlantImage from "~/components/PlantImage";
import Row from "~/components/Row";
import Touchable from "~/components/Touchable";
import { formatPlantName } from "~/domain/wallet/inventory";
import useIsCompactHeight from "~/theme/useIsCompactHeight";
import useThemedStyles from "~/theme/useThemedStyles";

export const SHELF_HEIGHT = 172;

export default function Shelf({ slots, newPlant, onPlantPress }) {
  const styles = useThemedStyles(buildStyles);
  const plantHeight = useIsCompactHeight() ? 104 : 124;

  function renderSlot(plant, slotIndex) {
    if (!plant) {
      return (
        <View key={slotIndex} style={styles.slot}>
          <View style={styles.potOutline} />
        </View>
      );
    }
    return (
      <Touchable
        key={plant.id}
        role="button"
        testID="greenhouse-plant"
        aria-label={`${formatPlantName(plant)}, shelf ${plant.shelfIndex + 1}, slot ${plant.slotIndex + 1}`}
        style={styles.slot}
        onPress={() => onPlantPress(plant)}
      >
        <PlantImage
          seedId={plant.seedId}
          potId={plant.potId}
          height={plantHeight}
        />
        {plant === newPlant && (
          <Badge label="New" tone="warning" style={styles.newBadge} />
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.shelf}>
      <View style={styles.slots}>{slots.map(renderSlot)}</View>
      <View style={styles.boardTop} />
      <View style={styles.boardEdge} />
      <Row isSpread style={styles.brackets}>
        <View style={styles.bracket} />
        <View style={styles.bracket} />
      </Row>
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  shelf: {
    justifyContent: "flex-end",
    height: SHELF_HEIGHT,
    marginHorizontal: 14,
  },
  slots: {
    flexDirection: "row",
    alignItems: "flex-end",
    marginBottom: -11,
    zIndex: 1,
  },
  slot: { flex: 1, alignItems: "center" },
  potOutline: {
    width: 38,
    height: 32,
    marginBottom: 4,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.onSurfaceVariant,
    borderRadius: 4,
    borderBottomLeftRadius: 14,
    borderBottomRightRadius: 14,
    opacity: 0.45,
  },
  newBadge: { position: "absolute", bottom: -20, alignSelf: "center" },
  boardTop: {
    height: 13,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.woodLight,
  },
  boardEdge: {
    height: 9,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
    backgroundColor: colors.wood,
    boxShadow: "0 6px 8px rgba(16, 42, 67, 0.14)",
  },
  brackets: { paddingHorizontal: 30 },
  bracket: {
    width: 9,
    height: 14,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
    backgroundColor: colors.woodDark,
  },
});

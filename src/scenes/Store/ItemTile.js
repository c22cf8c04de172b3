import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import CatalogItemImage from "~/components/CatalogItemImage";
import { TILE_RADIUS } from "~/theme/metrics";

import RARITIES from "./rarities";

export default function ItemTile({ item, height }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          height,
          backgroundColor: colors[RARITIES[item.rarity].containerColor],
        },
      ]}
    >
      <CatalogItemImage item={item} height={height - 16} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TILE_RADIUS,
  },
});

import { useController } from "react-hook-form";
import { ScrollView, StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import CatalogItemImage from "~/components/CatalogItemImage";
import OptionTile from "~/components/OptionTile";
import Text from "~/components/Text";
import { getCatalogItems, getOwnedQuantity } from "~/domain/wallet/inventory";
import useAppStore from "~/hooks/useAppStore";

const IMAGE_HEIGHT = 68;

/** Picks an owned item of kind "seed" or "pot". */
export default function ItemField({ kind, title }) {
  const { field } = useController({ name: `${kind}Id` });
  const inventory = useAppStore(({ data }) => data.inventory);
  const ownedItems = getCatalogItems(kind).filter(
    ({ id }) => getOwnedQuantity(inventory, id) > 0,
  );

  function renderItem(item) {
    const isCounted = kind === "seed" && !item.isFree;
    return (
      <OptionTile
        key={item.id}
        label={
          isCounted
            ? `${item.name} ×${getOwnedQuantity(inventory, item.id)}`
            : item.name
        }
        isSelected={item.id === field.value}
        style={styles.tile}
        onPress={() => field.onChange(item.id)}
      >
        <View style={styles.image}>
          <CatalogItemImage item={item} height={IMAGE_HEIGHT} />
        </View>
      </OptionTile>
    );
  }

  return (
    <Card title={title}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={title}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.tiles}
      >
        {ownedItems.map(renderItem)}
      </ScrollView>
      {ownedItems.length === 1 && (
        <Text color="onSurfaceVariant">
          Spend your coins on more {kind}s in the Store.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -16 },
  tiles: { gap: 8, paddingHorizontal: 16 },
  tile: { minWidth: 96, paddingHorizontal: 8 },
  image: { justifyContent: "center", height: IMAGE_HEIGHT + 4 },
});

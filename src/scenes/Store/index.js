import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useWindowDimensions } from "react-native";

import SegmentedControl from "~/components/SegmentedControl";
import { getCatalogItems } from "~/domain/wallet/inventory";
import { SCREEN_MARGIN } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

import PurchaseDialog from "./PurchaseDialog";
import StoreItemCard from "./StoreItemCard";

const KIND_OPTIONS = [
  { value: "seed", label: "Seeds" },
  { value: "pot", label: "Pots" },
];
const SINGLE_COLUMN_FONT_SCALE = 1.4;

export default function Store() {
  const styles = useThemedStyles(buildStyles);
  const [kind, setKind] = useState("seed");
  const [selectedItem, setSelectedItem] = useState(null);
  const columnCount =
    useWindowDimensions().fontScale > SINGLE_COLUMN_FONT_SCALE ? 1 : 2;

  return (
    <>
      <SegmentedControl
        label="Category"
        options={KIND_OPTIONS}
        value={kind}
        style={styles.categories}
        onChange={setKind}
      />
      <FlashList
        key={kind}
        data={getCatalogItems(kind)}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <StoreItemCard item={item} onBuyPress={() => setSelectedItem(item)} />
        )}
        contentContainerStyle={styles.grid}
      />
      {selectedItem && (
        <PurchaseDialog
          item={selectedItem}
          onDismiss={() => setSelectedItem(null)}
        />
      )}
    </>
  );
}

const buildStyles = ({ colors }) => ({
  categories: {
    marginTop: 12,
    marginBottom: 6,
    marginHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.surface,
  },
  grid: { paddingHorizontal: 10, paddingBottom: 10 },
});

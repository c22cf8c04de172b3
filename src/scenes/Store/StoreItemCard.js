import { View } from "react-native";

import Badge from "~/components/Badge";
import Button from "~/components/Button";
import Card from "~/components/Card";
import CoinImage from "~/components/CoinImage";
import Row from "~/components/Row";
import Text from "~/components/Text";
import { getOwnedQuantity, isForSale } from "~/domain/wallet/inventory";
import { getBalance } from "~/domain/wallet/wallet";
import useAppStore from "~/hooks/useAppStore";
import { formatCount } from "~/lib/format";
import useIsCompactHeight from "~/theme/useIsCompactHeight";
import useThemedStyles from "~/theme/useThemedStyles";

import ItemTile from "./ItemTile";
import RARITIES from "./rarities";

export default function StoreItemCard({ item, onBuyPress }) {
  const styles = useThemedStyles(buildStyles);
  const isCompact = useIsCompactHeight();
  const inventory = useAppStore(({ data }) => data.inventory);
  const shortfall = useAppStore(({ data }) =>
    Math.max(0, item.price - getBalance(data)),
  );
  const quantity = getOwnedQuantity(inventory, item.id);
  const canBeBought = isForSale(inventory, item);
  const rarity = RARITIES[item.rarity];

  function renderButton() {
    if (!canBeBought) {
      return (
        <Button variant="success" icon="check" label="Owned" isSmall disabled />
      );
    }
    if (shortfall > 0) {
      return (
        <Button variant="inset" label={`${shortfall} short`} isSmall disabled />
      );
    }
    return (
      <Button
        label="Buy"
        aria-label={`Buy ${item.name}`}
        isSmall
        onPress={onBuyPress}
      />
    );
  }

  return (
    <Card testID={`store-item-${item.id}`} style={styles.card}>
      <ItemTile item={item} height={isCompact ? 112 : 138}>
        {canBeBought && quantity > 0 && (
          <View
            accessible
            aria-label={`${quantity} owned`}
            style={styles.quantity}
          >
            <Badge
              icon="seed"
              label={String(quantity)}
              tone="success"
              style={styles.quantityBadge}
            />
          </View>
        )}
      </ItemTile>
      <View
        accessible
        aria-label={`${item.name}, ${rarity.name}, ${item.isFree ? "free" : formatCount(item.price, "coin")}`}
        style={styles.details}
      >
        <Text variant="titleMedium">{item.name}</Text>
        <Row isSpread gap={4}>
          <Text variant="labelMedium" color={rarity.contentColor}>
            {rarity.name}
          </Text>
          <Row gap={4}>
            {!item.isFree && <CoinImage size={17} />}
            <Text variant="labelMedium">
              {item.isFree ? "Free" : item.price}
            </Text>
          </Row>
        </Row>
      </View>
      {renderButton()}
    </Card>
  );
}

const buildStyles = ({ colors }) => ({
  card: { flexGrow: 1, gap: 8, margin: 6, padding: 8 },
  quantity: {
    position: "absolute",
    bottom: 6,
    left: 6,
  },
  quantityBadge: { paddingHorizontal: 6, backgroundColor: colors.surface },
  details: { flexGrow: 1, paddingHorizontal: 4 },
});

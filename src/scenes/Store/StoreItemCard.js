import { StyleSheet, View } from "react-native";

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

import ItemTile from "./ItemTile";
import RARITIES from "./rarities";

export default function StoreItemCard({ item, onBuyPress }) {
  const isCompact = useIsCompactHeight();
  const inventory = useAppStore(({ data }) => data.inventory);
  const shortfall = useAppStore(({ data }) =>
    Math.max(0, item.price - getBalance(data)),
  );
  const quantity = getOwnedQuantity(inventory, item.id);
  const canBeBought = isForSale(inventory, item);
  const ownedText = canBeBought && quantity > 0 ? `${quantity} owned` : null;
  const priceText = item.isFree ? "free" : formatCount(item.price, "coin");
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
      <ItemTile item={item} height={isCompact ? 112 : 138} />
      <View
        accessible
        aria-label={[item.name, rarity.name, priceText, ownedText]
          .filter(Boolean)
          .join(", ")}
        style={styles.details}
      >
        <Row isSpread canWrap gap={0}>
          <Text variant="titleMedium">{item.name}</Text>
          {ownedText && (
            <Text variant="labelSmall" color="onSurfaceVariant">
              {ownedText}
            </Text>
          )}
        </Row>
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

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 8, margin: 6, padding: 8 },
  details: { flexGrow: 1, paddingHorizontal: 4 },
});

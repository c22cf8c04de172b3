import catalog from "~/assets/catalog.json";
import DomainError from "~/domain/DomainError";
import { findById } from "~/lib/collections";

import { appendCoinTxn } from "./wallet";

export function getCatalogItem(itemId) {
  return findById(catalog, itemId);
}

export function getCatalogItems(kind) {
  return catalog.filter((item) => item.kind === kind);
}

export function getFreeItemId(kind) {
  return getCatalogItems(kind).find(({ isFree }) => isFree).id;
}

export function formatPlantName({ seedId, potId }) {
  return `${getCatalogItem(seedId).name} in the ${getCatalogItem(potId).name} pot`;
}

/** Returns Infinity for a free item, which never runs out. */
export function getOwnedQuantity(inventory, itemId) {
  if (getCatalogItem(itemId).isFree) {
    return Infinity;
  }
  return inventory.find((entry) => entry.itemId === itemId)?.quantity ?? 0;
}

/** Seeds can be bought again; a pot is bought once. */
export function isForSale(inventory, item) {
  return (
    !item.isFree &&
    (item.kind === "seed" || getOwnedQuantity(inventory, item.id) === 0)
  );
}

function changeQuantity(data, itemId, difference) {
  const quantity = getOwnedQuantity(data.inventory, itemId) + difference;
  if (quantity < 0) {
    throw new DomainError("itemNotOwned", `inventory has no ${itemId}`);
  }
  const otherEntries = data.inventory.filter(
    (entry) => entry.itemId !== itemId,
  );
  return {
    ...data,
    inventory:
      quantity === 0 ? otherEntries : [...otherEntries, { itemId, quantity }],
  };
}

export function consumeSeed(data, seedId) {
  return getCatalogItem(seedId).isFree
    ? data
    : changeQuantity(data, seedId, -1);
}

/** purchaseId becomes the transaction ID, so a repeated call changes nothing. */
export function purchaseItem(data, { itemId, purchaseId }, { now }) {
  const item = getCatalogItem(itemId);
  if (!isForSale(data.inventory, item) || findById(data.coinTxns, purchaseId)) {
    return data;
  }
  return appendCoinTxn(
    changeQuantity(data, itemId, 1),
    { amount: -item.price, reason: "purchase", refId: itemId },
    { now, createId: () => purchaseId },
  );
}

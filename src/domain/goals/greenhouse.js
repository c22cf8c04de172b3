import { createRange } from "~/lib/collections";

const SLOTS_PER_SHELF = 4;

/** Plants are never removed, so they fill the slots in order. */
export function getSlotAt(plantIndex) {
  return {
    shelfIndex: Math.floor(plantIndex / SLOTS_PER_SHELF),
    slotIndex: plantIndex % SLOTS_PER_SHELF,
  };
}

export function findFreeSlot(plants) {
  return getSlotAt(plants.length);
}

/** Returns one array of slots per shelf, with null for an empty slot. At least one slot is empty. */
export function arrangeShelves(plants, minShelfCount) {
  const shelfCount = Math.max(
    minShelfCount,
    findFreeSlot(plants).shelfIndex + 1,
  );
  return createRange(shelfCount).map((shelfIndex) =>
    createRange(SLOTS_PER_SHELF).map(
      (slotIndex) => plants[shelfIndex * SLOTS_PER_SHELF + slotIndex] ?? null,
    ),
  );
}

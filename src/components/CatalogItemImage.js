import { getFreeItemId } from "~/domain/wallet/inventory";

import PlantImage from "./PlantImage";

/** Shows a pot alone, or a seed as its grown plant in the free pot. */
export default function CatalogItemImage({ item, height }) {
  return item.kind === "pot" ? (
    <PlantImage potId={item.id} height={height * 0.72} isCropped />
  ) : (
    <PlantImage
      seedId={item.id}
      potId={getFreeItemId("pot")}
      height={height}
      isCropped
    />
  );
}

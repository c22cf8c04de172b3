import EmptyState from "./EmptyState";
import PlantImage from "./PlantImage";

/** An EmptyState whose artwork is plant: { seedId, potId, stage }. */
export default function PlantEmptyState({ plant, ...emptyStateProps }) {
  return (
    <EmptyState
      renderArtwork={(size) => (
        <PlantImage {...plant} height={size * 0.78} isCropped />
      )}
      {...emptyStateProps}
    />
  );
}

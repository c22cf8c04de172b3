import { sortBy } from "~/lib/collections";
import createEmitter from "~/lib/createEmitter";

function convertToPosition({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    at: new Date(timestamp).toISOString(),
  };
}

// iOS marks invalid coordinates with a negative accuracy.
function hasValidCoordinates({ coords }) {
  return coords.accuracy >= 0;
}

/**
 * Merges the two tracking tasks and the foreground watch into one chronological stream.
 * They overlap, and a low-power batch can be 30 s behind the other two.
 */
export default function createPositionStream() {
  const positionEmitter = createEmitter();
  let latestTimestamp = 0;

  return {
    onPositions: positionEmitter.subscribe,
    /** Takes expo-location objects. Resolves after every handler has finished. */
    async reportLocations(locations) {
      // The clock was set back.
      if (latestTimestamp > Date.now()) {
        latestTimestamp = 0;
      }
      const newLocations = sortBy(locations, ({ timestamp }) => timestamp)
        .filter(hasValidCoordinates)
        .filter(({ timestamp }) => timestamp > latestTimestamp);
      if (newLocations.length > 0) {
        latestTimestamp = newLocations.at(-1).timestamp;
        await positionEmitter.emit(newLocations.map(convertToPosition));
      }
    },
  };
}

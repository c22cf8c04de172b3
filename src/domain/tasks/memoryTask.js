import { createRange } from "~/lib/collections";
import { pickElement } from "~/lib/random";

const TILE_INDEXES = createRange(9);
const SEQUENCE_LENGTHS = { easy: [5], medium: [6, 7], hard: [8] };

function isAnswerCorrect(item, tileIndexes) {
  return tileIndexes.join() === item.sequence.join();
}

// A tile never follows itself, because two flashes of one tile are easily read as one.
function createItem(options) {
  const { difficulty, getRandom, previousItem } = options;
  const sequenceLength = pickElement(getRandom, SEQUENCE_LENGTHS[difficulty]);
  const sequence = [];
  while (sequence.length < sequenceLength) {
    const candidates = TILE_INDEXES.filter(
      (tileIndex) => tileIndex !== sequence.at(-1),
    );
    sequence.push(pickElement(getRandom, candidates));
  }
  const isRepeated = previousItem && isAnswerCorrect(previousItem, sequence);
  return isRepeated ? createItem(options) : { sequence };
}

/** An answer ends with the last tile of the sequence or with the first wrong tile. */
export function isAnswerComplete(item, tileIndexes) {
  return (
    tileIndexes.length === item.sequence.length ||
    tileIndexes.some((tileIndex, index) => tileIndex !== item.sequence[index])
  );
}

const memoryTask = {
  name: "Memory",
  icon: "view-grid-outline",
  itemCount: 1,
  createItem,
  isAnswerCorrect,
  getItemSize: (item) => item.sequence.length,
  metricName: "tiles per sequence",
  measureRun: (run) => run.solvedItemSize,
};

export default memoryTask;

import { sumBy } from "../../lib/collections";
import matchWord from "./matchWord";

// Relative to an exact match in the name, which has quality 1.
const REGION_QUALITY = 0.85;
const KIND_QUALITY = 0.95;
// A query may add a district or state that the lists do not have.
const MAX_MISSING_WORD_COUNT = 1;

function matchRow(rowId, regionId, wordMatches, totalWeight) {
  let weightedQuality = 0;
  let nameWordCount = 0;
  let missingWordCount = 0;
  let hasRequiredWordInName = false;

  for (const { word, byRowId, byRegionId, kindQuality } of wordMatches) {
    const nameQuality = byRowId.get(rowId) ?? 0;
    const regionQuality = (byRegionId.get(regionId) ?? 0) * REGION_QUALITY;
    const quality = Math.max(nameQuality, regionQuality, kindQuality);
    weightedQuality += quality * word.weight;
    if (nameQuality > 0) {
      nameWordCount += 1;
      hasRequiredWordInName ||= word.isRequired;
    } else if (quality === 0 && word.isRequired) {
      missingWordCount += 1;
    }
  }

  const allowedCount = hasRequiredWordInName ? MAX_MISSING_WORD_COUNT : 0;
  return missingWordCount <= allowedCount
    ? { rowId, quality: weightedQuality / totalWeight, nameWordCount }
    : null;
}

/**
 * Returns { rowId, quality, nameWordCount } for each row of list that matches words.
 * A word matches the name, the region or the kind; at least one must match the name.
 */
export default function matchRows(list, words) {
  const wordMatches = words.map((word) => ({
    word,
    byRowId: matchWord(list.nameIndex, word),
    byRegionId: matchWord(list.regionIndex, word),
    kindQuality: word.kind === list.kind ? KIND_QUALITY : 0,
  }));
  const totalWeight = sumBy(words, (word) => word.weight);
  const rowIds = new Set();
  for (const { byRowId } of wordMatches) {
    byRowId.forEach((_, rowId) => rowIds.add(rowId));
  }

  return [...rowIds]
    .map((rowId) =>
      matchRow(rowId, list.regionIds[rowId], wordMatches, totalWeight),
    )
    .filter(Boolean);
}

import estimateDistanceKm from "./estimateDistanceKm";
import matchRows from "./matchRows";

// Each bonus raises the score by a fraction of the match quality.
const COVERAGE_BONUS = 0.15;
const BONUS_PER_RANK = 0.045;
const PROXIMITY_BONUS = 0.35;
const HALF_BONUS_DISTANCE_KM = 60;
// A place this far below the best score is noise beside it.
const MAX_SCORE_GAP = 0.5;

/** Returns the fraction of the name that the query covers. An IATA code covers all of it. */
function getCoverage(list, { rowId, nameWordCount }, words) {
  const isIataCode =
    list.kind === "airport" &&
    list.getName(rowId).endsWith(`(${words[0].text.toUpperCase()})`);
  return isIataCode ? 1 : Math.min(nameWordCount / list.getTermCount(rowId), 1);
}

function getProximity(origin, position) {
  return (
    1 / (1 + estimateDistanceKm(origin, position) / HALF_BONUS_DISTANCE_KM)
  );
}

function calculateScore(list, match, words, origin) {
  const { rowId, quality } = match;
  const proximity = origin ? getProximity(origin, list.getPosition(rowId)) : 0;
  return (
    quality *
    (1 +
      COVERAGE_BONUS * getCoverage(list, match, words) +
      BONUS_PER_RANK * list.getRank(rowId) +
      PROXIMITY_BONUS * proximity)
  );
}

/** Returns up to limit places that match words, best first. */
export default function rankPlaces(lists, words, origin, limit) {
  // Kept sorted and bounded, because sorting all matches of a short prefix is slow.
  const topRows = [];

  for (const list of lists) {
    for (const match of matchRows(list, words)) {
      const score = calculateScore(list, match, words, origin);
      if (topRows.length < limit || score > topRows[limit - 1].score) {
        const index = topRows.findLastIndex((row) => row.score >= score) + 1;
        topRows.splice(index, 0, { list, rowId: match.rowId, score });
        topRows.splice(limit);
      }
    }
  }

  return topRows
    .filter(({ score }) => topRows[0].score - score <= MAX_SCORE_GAP)
    .map(({ list, rowId }) => list.getPlace(rowId));
}

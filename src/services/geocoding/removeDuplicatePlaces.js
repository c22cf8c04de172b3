import estimateDistanceKm from "./estimateDistanceKm";
import { tokenizeText } from "./tokenizer";

const DUPLICATE_DISTANCE_KM = { station: 0.4, airport: 2, city: 2 };
const PARENTHESES_PATTERN = /\(.*?\)/g;

function containsName(place, otherPlace) {
  const terms = tokenizeText(place.name);
  return tokenizeText(otherPlace.name.replace(PARENTHESES_PATTERN, " ")).every(
    (term) => terms.includes(term),
  );
}

/** The sources list platforms and lines separately: "München Hbf", "München Hbf Gleis 5-10". */
function areDuplicates(first, second) {
  return (
    first.kind === second.kind &&
    estimateDistanceKm(first, second) <= DUPLICATE_DISTANCE_KM[first.kind] &&
    (containsName(first, second) || containsName(second, first))
  );
}

/** Keeps the first of each set of duplicates. */
export default function removeDuplicatePlaces(places) {
  const distinctPlaces = [];
  for (const place of places) {
    if (!distinctPlaces.some((other) => areDuplicates(place, other))) {
      distinctPlaces.push(place);
    }
  }
  return distinctPlaces;
}

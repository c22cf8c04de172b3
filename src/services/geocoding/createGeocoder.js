import createVocabulary from "./createVocabulary";
import loadPlaceLists from "./loadPlaceLists";
import parseQuery from "./parseQuery";
import rankPlaces from "./rankPlaces";
import removeDuplicatePlaces from "./removeDuplicatePlaces";

const MAX_RESULT_COUNT = 8;
// Leaves enough results after duplicates are removed.
const RANKED_PLACE_COUNT = 3 * MAX_RESULT_COUNT;

/** Searches the bundled stations, cities and airports, which load on the first search. */
export default function createGeocoder() {
  let vocabulary;
  let lists;

  return {
    /**
     * Resolves to [{ name, lat, lng, kind, region }], best match first.
     * Places near origin, an optional { lat, lng }, rank higher.
     */
    async search(text, origin) {
      vocabulary ??= createVocabulary();
      const words = parseQuery(text, vocabulary);
      if (words.length === 0) {
        return [];
      }
      lists ??= loadPlaceLists();
      const places = rankPlaces(lists, words, origin, RANKED_PLACE_COUNT);
      return removeDuplicatePlaces(places).slice(0, MAX_RESULT_COUNT);
    },
  };
}

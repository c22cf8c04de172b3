import {
  ABBREVIATION_GROUPS,
  CITY_NAME_GROUPS,
  ONE_WAY_GROUPS,
} from "./synonyms";
import { tokenizeText } from "./tokenizer";

// Words that match every place of a kind, whether or not its name contains them.
const KIND_WORDS = {
  station: `station stn railway rail train metro subway tube underground tram bus stop
    amtrak mrt junction jn jct bahnhof bhf bf gare stazione estación estação stasjon nádraží`,
  airport: `airport international intl flughafen aéroport aeropuerto aeroporto`,
  city: "city town downtown",
};
const STOP_WORDS = "the of and at in near de du des di del la le am an der im";

function createSynonymMap() {
  const synonymsByTerm = new Map();

  function addSynonyms(term, synonyms) {
    synonymsByTerm.set(term, synonyms.concat(synonymsByTerm.get(term) ?? []));
  }

  for (const group of [...ABBREVIATION_GROUPS, ...CITY_NAME_GROUPS]) {
    const terms = tokenizeText(group);
    terms.forEach((term) => addSynonyms(term, terms));
  }
  for (const group of ONE_WAY_GROUPS) {
    const [term, ...synonyms] = tokenizeText(group);
    addSynonyms(term, synonyms);
  }
  return synonymsByTerm;
}

/** Returns lookups for synonyms and generic words. Each takes a term from tokenizeText. */
export default function createVocabulary() {
  const synonymsByTerm = createSynonymMap();
  const kindEntries = Object.entries(KIND_WORDS).flatMap(([kind, words]) =>
    tokenizeText(words).map((term) => ({ term, kind })),
  );
  const genericTerms = new Set([
    ...kindEntries.map(({ term }) => term),
    ...tokenizeText(STOP_WORDS),
  ]);

  return {
    getSynonyms: (term) => synonymsByTerm.get(term) ?? [],
    isGeneric: (term) => genericTerms.has(term),
    getKind: (term) => kindEntries.find((entry) => entry.term === term)?.kind,
    getKindByPrefix: (prefix) =>
      kindEntries.find(({ term }) => term.startsWith(prefix))?.kind,
  };
}

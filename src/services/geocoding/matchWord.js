import findFuzzyTermIds from "./findFuzzyTermIds";

const MATCH_QUALITY = {
  exact: 1,
  alias: 0.95,
  prefix: 0.75,
  fuzzy: 0.7,
  fuzzyPrefix: 0.5,
};

/** Returns a Map from document ID to the quality, in (0, 1], of its best match of word. */
export default function matchWord(termIndex, word) {
  const { text, aliases, allowsPrefix, allowsTypo } = word;
  const qualityById = new Map();

  // Called in ascending order of quality, so that the best match is written last.
  function addMatches(termIds, quality) {
    termIds.forEach((termId) => {
      termIndex
        .getDocumentIds(termId)
        .forEach((id) => qualityById.set(id, quality));
    });
  }

  if (allowsTypo) {
    const { prefixTermIds, wholeTermIds } = findFuzzyTermIds(termIndex, text);
    addMatches(prefixTermIds, MATCH_QUALITY.fuzzyPrefix);
    addMatches(wholeTermIds, MATCH_QUALITY.fuzzy);
  }
  if (allowsPrefix) {
    addMatches(termIndex.findTermIdsByPrefix(text), MATCH_QUALITY.prefix);
  }
  addMatches(aliases.flatMap(termIndex.findExactTermIds), MATCH_QUALITY.alias);
  addMatches(termIndex.findExactTermIds(text), MATCH_QUALITY.exact);
  return qualityById;
}

import { createRange } from "../../lib/collections";
import findFuzzyTermIds from "./findFuzzyTermIds";

const MATCH_QUALITY = {
  exact: 1,
  alias: 0.95,
  prefix: 0.83,
  split: 0.8,
  fuzzy: 0.7,
  fuzzyPrefix: 0.5,
};
const MIN_SPLIT_PART_LENGTH = 2;

/** Returns the documents that contain text as two terms: "newyork" is "New York". */
function findSplitWordIds(termIndex, text) {
  const { findExactTermIds, getDocumentIds } = termIndex;
  const splitIndexes = createRange(text.length - MIN_SPLIT_PART_LENGTH + 1);
  return splitIndexes.slice(MIN_SPLIT_PART_LENGTH).flatMap((index) => {
    const headTermIds = findExactTermIds(text.slice(0, index));
    const tailTermIds = findExactTermIds(text.slice(index));
    if (headTermIds.length === 0 || tailTermIds.length === 0) {
      return [];
    }
    const headIds = new Set(getDocumentIds(headTermIds));
    return getDocumentIds(tailTermIds).filter((id) => headIds.has(id));
  });
}

/** Returns a Map from document ID to the quality, in (0, 1], of its best match of word. */
export default function matchWord(termIndex, word) {
  const { findExactTermIds, findTermIdsByPrefix, getDocumentIds } = termIndex;
  const { text, aliases, allowsPrefix, allowsTypo } = word;
  const qualityById = new Map();

  // Called in ascending order of quality, so that the best match is written last.
  const addDocuments = (ids, quality) =>
    ids.forEach((id) => qualityById.set(id, quality));
  const addTerms = (termIds, quality) =>
    addDocuments(getDocumentIds(termIds), quality);

  if (allowsTypo) {
    const { prefixTermIds, wholeTermIds } = findFuzzyTermIds(termIndex, text);
    addTerms(prefixTermIds, MATCH_QUALITY.fuzzyPrefix);
    addTerms(wholeTermIds, MATCH_QUALITY.fuzzy);
    addDocuments(findSplitWordIds(termIndex, text), MATCH_QUALITY.split);
  }
  if (allowsPrefix) {
    addTerms(findTermIdsByPrefix(text), MATCH_QUALITY.prefix);
  }
  addTerms(aliases.flatMap(findExactTermIds), MATCH_QUALITY.alias);
  addTerms(findExactTermIds(text), MATCH_QUALITY.exact);
  return qualityById;
}

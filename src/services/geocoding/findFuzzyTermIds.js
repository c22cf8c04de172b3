import SearchableMap from "minisearch/SearchableMap";

import { createRange } from "../../lib/collections";

// Shorter words are one edit away from too many terms.
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,}$/;
const MIN_FUZZY_PREFIX_LENGTH = 6;

/** One insertion, deletion or substitution leaves half of word intact. */
function findCandidateTerms(termIndex, word) {
  const head = word.slice(0, Math.floor(word.length / 2));
  const tail = word.slice(head.length);
  return termIndex
    .findTermIdsByPrefix(head)
    .concat(termIndex.findTermIdsBySubstring(tail, head.length + 1))
    .map((termId) => termIndex.terms[termId]);
}

function getTranspositions(word) {
  return createRange(word.length - 1).map(
    (index) =>
      word.slice(0, index) +
      word[index + 1] +
      word[index] +
      word.slice(index + 2),
  );
}

/** Returns the terms, or with allowsPrefix their prefixes, whose length is length ± 1. */
function getComparableStrings(terms, length, allowsPrefix) {
  return allowsPrefix
    ? [length - 1, length, length + 1].flatMap((end) =>
        terms.map((term) => term.slice(0, end)),
      )
    : terms.filter((term) => Math.abs(term.length - length) <= 1);
}

function findCorrections(candidates, word) {
  const candidateMap = new SearchableMap();
  new Set(candidates).forEach((candidate) => candidateMap.set(candidate, true));
  // fuzzyGet uses the Levenshtein distance, in which a transposition is two edits.
  return [...candidateMap.fuzzyGet(word, 1).keys(), ...getTranspositions(word)];
}

/** Returns the terms that equal word, and those that start with it, after at most one edit. */
export default function findFuzzyTermIds(termIndex, word) {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) {
    return { wholeTermIds: [], prefixTermIds: [] };
  }
  const allowsPrefix = word.length >= MIN_FUZZY_PREFIX_LENGTH;
  const terms = findCandidateTerms(termIndex, word);
  const corrections = findCorrections(
    getComparableStrings(terms, word.length, allowsPrefix),
    word,
  );
  const collectTermIds = (findTermIds) => [
    ...new Set(corrections.flatMap(findTermIds)),
  ];
  return {
    wholeTermIds: collectTermIds(termIndex.findExactTermIds),
    prefixTermIds: allowsPrefix
      ? collectTermIds(termIndex.findTermIdsByPrefix)
      : [],
  };
}

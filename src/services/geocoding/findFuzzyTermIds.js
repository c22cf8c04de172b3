import uFuzzy from "@leeoniya/ufuzzy";

// Shorter words are one edit away from too many terms.
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,30}$/;
const MIN_FUZZY_PREFIX_LENGTH = 6;

// By default uFuzzy requires an exact first letter and limits the edits of short words.
const SINGLE_EDIT_RULES = {
  intraSlice: [0, Infinity],
  intraIns: 1,
  intraSub: 1,
  intraTrn: 1,
  intraDel: 1,
};
const SINGLE_ERROR_MODE = 1;
const STRICT_BOUNDARY = 2;
const PREFIX_OPTIONS = {
  intraMode: SINGLE_ERROR_MODE,
  intraRules: () => SINGLE_EDIT_RULES,
  interLft: STRICT_BOUNDARY,
  // filter does not sort, and the default would construct an Intl.Collator at startup.
  compare: () => 0,
};

const prefixMatcher = uFuzzy(PREFIX_OPTIONS);
const wholeTermMatcher = uFuzzy({
  ...PREFIX_OPTIONS,
  interRgt: STRICT_BOUNDARY,
});

/** One edit leaves the text either before or after the middle letter of word intact. */
function findCandidateTermIds(termIndex, word) {
  const middle = Math.floor((word.length - 1) / 2);
  return termIndex
    .findTermIdsByPrefix(word.slice(0, middle))
    .concat(termIndex.findTermIdsBySubstring(word.slice(middle + 1)));
}

/** Returns the terms that equal word, and those that start with it, after at most one edit. */
export default function findFuzzyTermIds(termIndex, word) {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) {
    return { wholeTermIds: [], prefixTermIds: [] };
  }
  const { terms } = termIndex;
  const candidateIds = findCandidateTermIds(termIndex, word);
  const prefixTermIds = prefixMatcher.filter(terms, word, candidateIds);
  return {
    wholeTermIds: wholeTermMatcher.filter(terms, word, prefixTermIds),
    prefixTermIds: word.length >= MIN_FUZZY_PREFIX_LENGTH ? prefixTermIds : [],
  };
}

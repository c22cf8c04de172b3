import { decodeIntegers, decodeTermIndex, encodeName } from "./placeEncoding";

// Sorts after every character of a percent-encoded term.
const MAX_CHARACTER = "~";

/** Returns the index of the first element of sortedValues that is not below value. */
function findLowerBound(sortedValues, value) {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedValues[middle] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the offset of the separator after each term in terms.join(" "). */
function getEndOffsets(terms) {
  let offset = -1;
  return terms.map((term) => {
    offset += term.length + 1;
    return offset;
  });
}

/** Reads an inverted index from encodeTermIndex. A term ID is an index into terms. */
export default function createTermIndex(encodedIndex) {
  const { terms, postingLists } = decodeTermIndex(encodedIndex);
  // Without a JIT, one native indexOf is much faster than a loop over the terms.
  const joinedTerms = terms.join(" ");
  const endOffsets = getEndOffsets(terms);

  return {
    terms,
    getDocumentIds: (termIds) =>
      termIds.flatMap((termId) => decodeIntegers(postingLists[termId])),

    findExactTermIds(term) {
      const encodedTerm = encodeName(term);
      const termId = findLowerBound(terms, encodedTerm);
      return terms[termId] === encodedTerm ? [termId] : [];
    },

    findTermIdsByPrefix(prefix) {
      const encodedPrefix = encodeName(prefix);
      const start = findLowerBound(terms, encodedPrefix);
      const end = findLowerBound(terms, encodedPrefix + MAX_CHARACTER);
      return Array.from({ length: end - start }, (_, index) => start + index);
    },

    /** Matches substring, which must be ASCII and not empty, at maxIndex or earlier in a term. */
    findTermIdsBySubstring(substring, maxIndex) {
      const termIds = [];
      let offset = joinedTerms.indexOf(substring);
      while (offset !== -1) {
        const termOffset = joinedTerms.lastIndexOf(" ", offset) + 1;
        if (offset - termOffset <= maxIndex) {
          termIds.push(findLowerBound(endOffsets, offset));
        }
        offset = joinedTerms.indexOf(substring, offset + 1);
      }
      return termIds;
    },
  };
}

import { createRange } from "../../lib/collections";
import createTermIndex from "./createTermIndex";
import findFuzzyTermIds from "./findFuzzyTermIds";
import { encodeTermIndex } from "./placeEncoding";

const NO_MATCH = { wholeTermIds: [], prefixTermIds: [] };

function matchTerm(term, word) {
  return findFuzzyTermIds(createTermIndex(encodeTermIndex([[term]])), word);
}

describe.each(["paris", "budapest"])("in %s", (term) => {
  it.each([
    ["substitution", (tail) => `x${tail.slice(1)}`],
    ["insertion", (tail) => `x${tail}`],
    ["deletion", (tail) => tail.slice(1)],
    ["transposition", (tail) => tail.charAt(1) + tail[0] + tail.slice(2)],
  ])("corrects one %s at any index", (_, editTail) => {
    const unmatchedWords = createRange(term.length)
      .map((index) => term.slice(0, index) + editTail(term.slice(index)))
      .filter((word) => matchTerm(term, word).wholeTermIds.length === 0);
    expect(unmatchedWords).toEqual([]);
  });
});

it("corrects an incomplete word", () => {
  expect(matchTerm("paddington", "padingt")).toEqual({
    wholeTermIds: [],
    prefixTermIds: [0],
  });
});

it("does not correct two edits", () => {
  expect(matchTerm("budapest", "budaxxst")).toEqual(NO_MATCH);
});

it("does not correct a word of three letters", () => {
  expect(matchTerm("ulm", "uln")).toEqual(NO_MATCH);
});

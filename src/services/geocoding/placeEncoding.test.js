import fc from "fast-check";

import {
  decodeIntegers,
  decodeName,
  decodeTermIndex,
  encodeIntegers,
  encodeName,
  encodeTermIndex,
} from "./placeEncoding";

it("restores any integers in the range of coordinates", () => {
  const integer = fc.integer({ min: -1_800_000, max: 1_800_000 });
  fc.assert(
    fc.property(fc.array(integer), (integers) => {
      expect(decodeIntegers(encodeIntegers(integers))).toEqual(integers);
    }),
  );
});

it("encodes a name as ASCII", () => {
  expect(encodeName("Zürich HB")).toBe("Z%C3%BCrich HB");
});

it.each(["Zürich HB", "東京駅", "100% Park"])(
  "restores the name %s",
  (name) => {
    expect(decodeName(encodeName(name))).toBe(name);
  },
);

it("restores the sorted terms of an index with their document IDs", () => {
  const { terms, postingLists } = decodeTermIndex(
    encodeTermIndex([["park"], ["paris", "east"], ["park", "east"]]),
  );
  expect(terms).toEqual(["east", "paris", "park"]);
  expect(postingLists.map(decodeIntegers)).toEqual([[1, 2], [1], [0, 2]]);
});

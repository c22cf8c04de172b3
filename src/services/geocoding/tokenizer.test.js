import { getIndexTerms, tokenizeText } from "./tokenizer";

it.each([
  ["München", "munchen"],
  ["München", "muenchen"],
  ["Gießen", "giessen"],
  ["Århus", "aarhus"],
  ["Tromsø", "tromsoe"],
  ["İzmir", "izmir"],
  ["King’s Cross", "kings cross"],
  ["Frankfurt(Main)-Süd", "frankfurt main sud"],
  ["42nd Street", "42 street"],
])("gives %s and %s the same terms", (name, text) => {
  expect(tokenizeText(text)).toEqual(tokenizeText(name));
});

it("returns a repeated term once", () => {
  expect(tokenizeText("Baden-Baden")).toEqual(["baden"]);
});

it("indexes a word with an apostrophe both joined and split", () => {
  expect(getIndexTerms("L'Aquila")).toEqual(["laquila", "l", "aquila"]);
});

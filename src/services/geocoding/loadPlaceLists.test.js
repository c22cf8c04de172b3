import { readFileSync } from "node:fs";

import { createRange } from "../../lib/collections";
import loadPlaceLists from "./loadPlaceLists";
import { encodeTermIndex } from "./placeEncoding";
import { getIndexTerms } from "./tokenizer";

describe.each([
  ["airports", "airport"],
  ["cities", "city"],
  ["stations", "station"],
])("the built %s list", (fileName, kind) => {
  const list = loadPlaceLists().find((candidate) => candidate.kind === kind);
  const places = createRange(list.rowCount).map(list.getPlace);

  it("has the position of every source row", () => {
    const source = readFileSync(`data/places/${fileName}.tsv`, "utf8");
    const expected = source
      .trim()
      .split("\n")
      .slice(1)
      .map((line) => line.split("\t").slice(3, 5).map(Number).join());
    const actual = places.map(({ lat, lng }) => [lat, lng].join());
    expect(actual.sort()).toEqual(expected.sort());
  });

  it("was indexed with the current tokenizer", () => {
    const { nameTerms } = require(`../../assets/places/${fileName}.json`);
    const documents = places.map(({ name }) => getIndexTerms(name));
    expect(nameTerms).toEqual(encodeTermIndex(documents));
  });
});

it("does not evaluate a list before the first search", async () => {
  const stationsPath = "../../assets/places/stations.json";
  const evaluateStations = jest.fn(() => jest.requireActual(stationsPath));
  jest.resetModules();
  jest.doMock(stationsPath, evaluateStations);

  const geocoder = require("./createGeocoder").default();
  expect(evaluateStations).not.toHaveBeenCalled();

  await geocoder.search("berlin");
  expect(evaluateStations).toHaveBeenCalledTimes(1);
});

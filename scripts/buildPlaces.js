// Converts each list in data/places/ to a JSON file with its own search index.
// data/places/README.md describes both formats.
const { findNearest } = require("geolib");
const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");

const {
  encodeCoordinates,
  encodeName,
  encodeTermIndex,
} = require("../src/services/geocoding/placeEncoding");
const {
  getIndexTerms,
  tokenizeText,
} = require("../src/services/geocoding/tokenizer");

const SOURCE_DIRECTORY = "data/places";
const OUTPUT_DIRECTORY = "src/assets/places";
const LISTS = [
  { fileName: "airports", kind: "airport", license: "CC-BY-4.0" },
  { fileName: "cities", kind: "city", license: "CC-BY-4.0" },
  { fileName: "stations", kind: "station", license: "ODbL-1.0" },
];
const COUNTRY_ABBREVIATIONS = { AE: "UAE", GB: "UK", US: "US USA" };

const countryNames = new Intl.DisplayNames("en", { type: "region" });
const cities = readPlaces("cities");

function formatRegion(region, countryCode) {
  const countryName = countryNames.of(countryCode).replace(" SAR China", "");
  return [...new Set([region, countryName])].filter(Boolean).join(", ");
}

function parsePlace(line) {
  const [name, region, countryCode, lat, lng, rank] = line.split("\t");
  return {
    name,
    regionName: region,
    region: formatRegion(region, countryCode),
    countryCode,
    lat: Number(lat),
    lng: Number(lng),
    rank: Number(rank),
  };
}

function readPlaces(fileName) {
  const text = readFileSync(`${SOURCE_DIRECTORY}/${fileName}.tsv`, "utf8");
  return text.trim().split(/\r?\n/).slice(1).map(parsePlace);
}

/** Each group is sorted by latitude, which keeps the encoded differences small. */
function groupByRegion(places) {
  const groups = new Map(places.map(({ region }) => [region, []]));
  for (const place of places.toSorted(
    (first, second) => first.lat - second.lat,
  )) {
    groups.get(place.region).push(place);
  }
  return [...groups.values()];
}

function formatName(name, kind) {
  return kind === "airport" ? name.replace(/ (\w{3})$/, " ($1)") : name;
}

/** If the region of place is a city, returns the region of that city. */
function findParentRegion(place) {
  const matchingCities = cities.filter(
    ({ name, countryCode }) =>
      name === place.regionName && countryCode === place.countryCode,
  );
  return matchingCities.length > 0
    ? findNearest(place, matchingCities).region
    : "";
}

function getRegionTerms(place, kind) {
  const parentRegion = kind === "city" ? "" : findParentRegion(place);
  const abbreviations = COUNTRY_ABBREVIATIONS[place.countryCode] ?? "";
  return getIndexTerms(`${place.region} ${parentRegion} ${abbreviations}`);
}

function encodeDigits(numbers) {
  return numbers.map((number) => Math.min(number, 9)).join("");
}

function buildList({ fileName, kind, license }) {
  const groups = groupByRegion(readPlaces(fileName));
  const places = groups.flat();
  const names = places.map(({ name }) => formatName(name, kind));
  return {
    kind,
    license,
    names: names.map(encodeName).join("\n"),
    latitudes: encodeCoordinates(places.map(({ lat }) => lat)),
    longitudes: encodeCoordinates(places.map(({ lng }) => lng)),
    ranks: encodeDigits(places.map(({ rank }) => rank)),
    termCounts: encodeDigits(names.map((name) => tokenizeText(name).length)),
    regions: groups.map(([{ region }]) => encodeName(region)).join("\n"),
    regionRowCounts: groups.map((group) => group.length),
    nameTerms: encodeTermIndex(names.map(getIndexTerms)),
    regionTerms: encodeTermIndex(
      groups.map(([place]) => getRegionTerms(place, kind)),
    ),
  };
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const list of LISTS) {
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${list.fileName}.json`,
    `${JSON.stringify(buildList(list))}\n`,
  );
}

// Converts each list in data/places/ to a JSON file with its own search index.
// data/places/README.md describes both formats.
const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");

const {
  encodeCoordinate,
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
  { fileName: "airports", kind: "airport", license: "Public domain" },
  { fileName: "cities", kind: "city", license: "CC-BY-4.0" },
  { fileName: "stations", kind: "station", license: "ODbL-1.0" },
];
const COUNTRY_ABBREVIATIONS = { AE: "UAE", GB: "UK", US: "US USA" };

const countryNames = new Intl.DisplayNames("en", { type: "region" });

function formatRegion(region, countryCode) {
  const countryName = countryNames.of(countryCode).replace(" SAR China", "");
  return [...new Set([region, countryName])].filter(Boolean).join(", ");
}

function parsePlace(line) {
  const [name, region, countryCode, lat, lng, rank] = line.split("\t");
  return {
    name,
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

function groupByRegion(places) {
  const groups = new Map(places.map(({ region }) => [region, []]));
  for (const place of places) {
    groups.get(place.region).push(place);
  }
  return [...groups.values()];
}

function formatName(name, kind) {
  return kind === "airport" ? name.replace(/ (\w{3})$/, " ($1)") : name;
}

function getRegionTerms({ region, countryCode }) {
  return getIndexTerms(`${region} ${COUNTRY_ABBREVIATIONS[countryCode] ?? ""}`);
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
    latitudes: places.map(({ lat }) => encodeCoordinate(lat)),
    longitudes: places.map(({ lng }) => encodeCoordinate(lng)),
    ranks: encodeDigits(places.map(({ rank }) => rank)),
    termCounts: encodeDigits(names.map((name) => tokenizeText(name).length)),
    regions: groups.map(([{ region }]) => encodeName(region)).join("\n"),
    regionRowCounts: groups.map((group) => group.length),
    nameTerms: encodeTermIndex(names.map(getIndexTerms)),
    regionTerms: encodeTermIndex(
      groups.map(([place]) => getRegionTerms(place)),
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

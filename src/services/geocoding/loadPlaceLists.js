import createTermIndex from "./createTermIndex";
import { createCoordinateReader, decodeName } from "./placeEncoding";

/** Rows are grouped by region, so the list stores only the row count of each region. */
function getRegionIds(regionRowCounts, rowCount) {
  const regionIds = new Uint16Array(rowCount);
  let start = 0;
  regionRowCounts.forEach((regionRowCount, regionId) => {
    regionIds.fill(regionId, start, start + regionRowCount);
    start += regionRowCount;
  });
  return regionIds;
}

function createPlaceList(columns) {
  const names = columns.names.split("\n");
  const regions = columns.regions.split("\n");
  const regionIds = getRegionIds(columns.regionRowCounts, names.length);
  const getLatitude = createCoordinateReader(columns.latitudes);
  const getLongitude = createCoordinateReader(columns.longitudes);

  const getName = (rowId) => decodeName(names[rowId]);
  const getPosition = (rowId) => ({
    lat: getLatitude(rowId),
    lng: getLongitude(rowId),
  });

  return {
    kind: columns.kind,
    rowCount: names.length,
    nameIndex: createTermIndex(columns.nameTerms),
    regionIndex: createTermIndex(columns.regionTerms),
    regionIds,
    getName,
    getPosition,
    getRank: (rowId) => Number(columns.ranks[rowId]),
    getTermCount: (rowId) => Number(columns.termCounts[rowId]),
    getPlace: (rowId) => ({
      name: getName(rowId),
      ...getPosition(rowId),
      kind: columns.kind,
      region: decodeName(regions[regionIds[rowId]]),
    }),
  };
}

/** Metro evaluates a module on its first require, so the lists cost nothing at startup. */
export default function loadPlaceLists() {
  return [
    require("../../assets/places/cities.json"),
    require("../../assets/places/airports.json"),
    require("../../assets/places/stations.json"),
  ].map(createPlaceList);
}

import createTermIndex from "./createTermIndex";
import { decodeCoordinate, decodeName } from "./placeEncoding";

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

  const getName = (rowId) => decodeName(names[rowId]);
  const getPosition = (rowId) => ({
    lat: decodeCoordinate(columns.latitudes[rowId]),
    lng: decodeCoordinate(columns.longitudes[rowId]),
  });

  return {
    kind: columns.kind,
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

import { getDistance } from "geolib";

import queries from "../../../test/fixtures/placeQueries.json";
import heldOutQueries from "../../../test/fixtures/placeQueriesHeldOut.json";
import createGeocoder from "./createGeocoder";

const geocoder = createGeocoder();

async function isInFirstFiveResults({ query, origin, lat, lng, toleranceKm }) {
  const places = await geocoder.search(query, origin);
  return places
    .slice(0, 5)
    .some((place) => getDistance(place, { lat, lng }) <= toleranceKm * 1000);
}

// Both fixtures are model-written. Do not tune the search to the held-out one.
it.each([
  ["development", queries],
  ["held-out", heldOutQueries],
])("finds 90%% of the %s queries in the first 5 results", async (_, cases) => {
  const outcomes = await Promise.all(cases.map(isInFirstFiveResults));
  const recall = outcomes.filter(Boolean).length / cases.length;
  expect(recall).toBeGreaterThanOrEqual(0.9);
});

import { getDistanceM } from "~/domain/geoAlarms/geometry";
import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from "~/lib/degreeLengths";

// MapKit throws on a region that is larger than the globe.
const MAX_DELTA_DEGREES = 170;
const CENTER_TOLERANCE_RATIO = 0.01;
const SPAN_TOLERANCE_RATIO = 0.05;

export function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

/** Returns a square region. The map fits it, so spanM covers the map's shorter side. */
export function convertToRegion({ lat, lng, spanM }) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: Math.min(
      spanM / METERS_PER_LATITUDE_DEGREE,
      MAX_DELTA_DEGREES,
    ),
    longitudeDelta: Math.min(
      spanM / getMetersPerLongitudeDegree(lat),
      MAX_DELTA_DEGREES,
    ),
  };
}

export function convertToViewport({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}) {
  // Android reports a negative longitudeDelta across the antimeridian.
  const widthDegrees =
    longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    lat: latitude,
    lng: longitude,
    spanM: Math.min(
      latitudeDelta * METERS_PER_LATITUDE_DEGREE,
      widthDegrees * getMetersPerLongitudeDegree(latitude),
    ),
  };
}

/** The camera never stops exactly on the viewport that was requested. */
export function isViewportClose(actual, requested) {
  return (
    getDistanceM(actual, requested) <=
      requested.spanM * CENTER_TOLERANCE_RATIO &&
    Math.abs(actual.spanM - requested.spanM) <=
      requested.spanM * SPAN_TOLERANCE_RATIO
  );
}

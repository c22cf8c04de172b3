import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from "~/lib/degreeLengths";

/*
 * A viewport is { lat, lng, spanM }: the center of the map and the meters across its
 * shorter side. The projection is equirectangular around that center.
 */

const MAX_LATITUDE = 85;
const MIN_SPAN_M = 250;
const MAX_SPAN_M = 1_000_000;

function clampNumber(number, min, max) {
  return Math.min(max, Math.max(min, number));
}

function wrapLongitude(degrees) {
  return degrees - 360 * Math.round(degrees / 360);
}

export function zoomViewport(viewport, zoomFactor) {
  return {
    ...viewport,
    spanM: clampNumber(viewport.spanM / zoomFactor, MIN_SPAN_M, MAX_SPAN_M),
  };
}

export function createProjection(viewport, { width, height }) {
  const metersPerPixel = viewport.spanM / Math.min(width, height);
  const latPerPixel = metersPerPixel / METERS_PER_LATITUDE_DEGREE;
  const lngPerPixel =
    metersPerPixel / getMetersPerLongitudeDegree(viewport.lat);

  return {
    metersPerPixel,
    getPixel: ({ lat, lng }) => ({
      x: width / 2 + wrapLongitude(lng - viewport.lng) / lngPerPixel,
      y: height / 2 - (lat - viewport.lat) / latPerPixel,
    }),
    getCoordinates: ({ x, y }) => ({
      lat: clampNumber(
        viewport.lat - (y - height / 2) * latPerPixel,
        -MAX_LATITUDE,
        MAX_LATITUDE,
      ),
      lng: wrapLongitude(viewport.lng + (x - width / 2) * lngPerPixel),
    }),
  };
}

/** Returns the largest distance of 1, 2 or 5 times a power of ten that fits maxDistanceM. */
export function getRoundDistanceM(maxDistanceM) {
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  return (
    magnitude * [5, 2, 1].find((factor) => factor * magnitude <= maxDistanceM)
  );
}

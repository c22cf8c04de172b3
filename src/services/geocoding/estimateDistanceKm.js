const KM_PER_DEGREE = 111.2;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Equirectangular approximation: geolib is too slow for thousands of rows per keystroke. */
export default function estimateDistanceKm(start, end) {
  const lngDifference = Math.abs(end.lng - start.lng);
  const eastDegrees =
    Math.min(lngDifference, 360 - lngDifference) *
    Math.cos(start.lat * RADIANS_PER_DEGREE);
  return Math.hypot(end.lat - start.lat, eastDegrees) * KM_PER_DEGREE;
}

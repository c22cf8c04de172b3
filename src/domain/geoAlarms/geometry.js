import { getDistance, getDistanceFromLine } from "geolib";

// geolib rounds to whole meters by default, which distorts the triangles of short segments.
const RESOLUTION_M = 0.01;

/** Both points are { lat, lng }. */
export function getDistanceM(start, end) {
  return getDistance(start, end, RESOLUTION_M);
}

export function isInsideCircle(point, circle) {
  return getDistanceM(point, circle) <= circle.radiusM;
}

export function doesSegmentCrossCircle(start, end, circle) {
  return (
    getDistanceFromLine(circle, start, end, RESOLUTION_M) <= circle.radiusM
  );
}

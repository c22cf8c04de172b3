export const METERS_PER_LATITUDE_DEGREE = 111_320;

export function getMetersPerLongitudeDegree(lat) {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

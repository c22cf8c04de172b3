import { boolean, number, object } from "yup";

import { timeSchema } from "~/domain/alarms/alarmSchema";
import createTextSchema from "~/domain/createTextSchema";

export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 5000;
export const RADIUS_STEP_M = 50;
const MAX_NAME_LENGTH = 80;

export const GEO_ALARM_DEFAULTS = {
  name: "",
  radiusM: 500,
  repeating: false,
  ringByTime: null,
};

function clampRadius(radiusM) {
  const roundedRadiusM = Math.round(radiusM / RADIUS_STEP_M) * RADIUS_STEP_M;
  return Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, roundedRadiusM));
}

/** The values of the location editor. pin holds lat and lng. */
const geoAlarmSchema = object({
  pin: object().required("Tap the map to drop a pin, or search for a place."),
  name: createTextSchema(MAX_NAME_LENGTH),
  radiusM: number().required().transform(clampRadius),
  repeating: boolean().required(),
  ringByTime: timeSchema.defined().nullable(),
});

export default geoAlarmSchema;

import { getDistanceM } from "./geometry";
import { getLatestPosition, isMoving } from "./motion";

const PRECISE_TRACKING_RANGE_M = 15_000;

/** Returns "off", "lowPower" or "precise". */
export default function getTrackingMode(geoAlarms, motion, now) {
  const enabledAlarms = geoAlarms.filter(({ enabled }) => enabled);
  if (enabledAlarms.length === 0) {
    return "off";
  }
  const isArmedAndNear = (geoAlarm) =>
    geoAlarm.state === "armed" &&
    getDistanceM(getLatestPosition(motion) ?? motion.anchor, geoAlarm) -
      geoAlarm.radiusM <=
      PRECISE_TRACKING_RANGE_M;
  return isMoving(motion, now) && enabledAlarms.some(isArmedAndNear)
    ? "precise"
    : "lowPower";
}

import {
  getElapsedMs,
  isWithinDuration,
  MINUTE_MS,
  SECOND_MS,
} from "~/lib/time";

import { getDistanceM } from "./geometry";

/*
 * A position is { lat, lng, accuracyM, at }, with at as an ISO string.
 * Motion summarizes the positions so far:
 * - recentPositions: those of the last minute and at least two, oldest first
 * - anchor: where the device last arrived, and when
 */
export const INITIAL_MOTION = { recentPositions: [], anchor: null };

const RECENT_POSITION_WINDOW_MS = MINUTE_MS;
const STATIONARY_TIMEOUT_MS = 5 * MINUTE_MS;
const MIN_MOVEMENT_M = 100;
const MAX_UNCONDITIONAL_ACCURACY_M = 100;
const MIN_APPROACH_SPEED_M_PER_MS = 0.8 / SECOND_MS;

function updateAnchor(anchor, position) {
  // accuracyM is a 68% radius, so twice that keeps coarse noise from counting as movement.
  const hasMoved =
    !anchor ||
    getDistanceM(anchor, position) >
      MIN_MOVEMENT_M + 2 * (anchor.accuracyM + position.accuracyM);
  if (hasMoved) {
    return position;
  }
  return position.accuracyM < anchor.accuracyM / 2
    ? { ...position, at: anchor.at }
    : anchor;
}

export function addPosition({ recentPositions, anchor }, position) {
  const retainedPositions = recentPositions.filter(
    (earlierPosition) =>
      earlierPosition === recentPositions.at(-1) ||
      isWithinDuration(
        earlierPosition.at,
        position.at,
        RECENT_POSITION_WINDOW_MS,
      ),
  );
  return {
    recentPositions: [...retainedPositions, position],
    anchor: updateAnchor(anchor, position),
  };
}

export function getLatestPosition({ recentPositions }) {
  return recentPositions.at(-1) ?? null;
}

export function isAccurateEnough({ accuracyM }, { radiusM }) {
  return accuracyM <= Math.max(MAX_UNCONDITIONAL_ACCURACY_M, radiusM / 2);
}

/** Returns the newest position that is accurate enough for geoAlarm and within maxAgeMs of instant. */
export function findUsablePosition(
  { recentPositions },
  geoAlarm,
  instant,
  maxAgeMs,
) {
  return recentPositions.findLast(
    (position) =>
      isAccurateEnough(position, geoAlarm) &&
      isWithinDuration(position.at, instant, maxAgeMs),
  );
}

export function isMoving({ anchor }, now) {
  return (
    anchor !== null && isWithinDuration(anchor.at, now, STATIONARY_TIMEOUT_MS)
  );
}

/** Returns the time until geoAlarm's circle is reached, or null unless the device approaches it. */
export function estimateApproachMs(motion, geoAlarm, now) {
  const [oldestPosition] = motion.recentPositions;
  const latestPosition = getLatestPosition(motion);
  const elapsedMs =
    latestPosition && isMoving(motion, now)
      ? getElapsedMs(oldestPosition.at, latestPosition.at)
      : 0;
  if (elapsedMs <= 0) {
    return null;
  }
  const distanceM = getDistanceM(latestPosition, geoAlarm);
  const speed =
    (getDistanceM(oldestPosition, geoAlarm) - distanceM) / elapsedMs;
  const isApproaching =
    speed >= MIN_APPROACH_SPEED_M_PER_MS &&
    speed * elapsedMs > 2 * latestPosition.accuracyM;
  return isApproaching
    ? Math.max(0, distanceM - geoAlarm.radiusM) / speed
    : null;
}

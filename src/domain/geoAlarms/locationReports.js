import { findById, mapRecords, updateById } from "~/lib/collections";
import {
  getElapsedMs,
  isWithinDuration,
  MINUTE_MS,
  SECOND_MS,
} from "~/lib/time";

import { addArrival, createArrival } from "./arrivals";
import {
  doesSegmentCrossCircle,
  getDistanceM,
  isInsideCircle,
} from "./geometry";
import { findUsablePosition, isAccurateEnough } from "./motion";

const INITIAL_REPORT_WINDOW_MS = 30 * SECOND_MS;
const MAX_SEGMENT_DURATION_MS = MINUTE_MS;
const EXIT_MARGIN_M = 150;
const GEOFENCE_LATENCY_MS = 10 * MINUTE_MS;
const OVERRULING_POSITION_MAX_AGE_MS = 15 * SECOND_MS;
const MAX_SPEED_M_PER_MS = 90 / SECOND_MS;

// Positions arrive every few seconds; one that changes nothing must not cause a write.
function updateGeoAlarm(data, geoAlarm, changes) {
  const hasChanged = Object.entries(changes).some(
    ([key, value]) => geoAlarm[key] !== value,
  );
  return hasChanged
    ? { ...data, geoAlarms: updateById(data.geoAlarms, geoAlarm.id, changes) }
    : data;
}

function reportInside(data, geoAlarm, { now, createId }) {
  if (geoAlarm.state !== "armed") {
    return updateGeoAlarm(data, geoAlarm, { hasDeferredExit: false });
  }
  if (
    !geoAlarm.isInitialStateKnown &&
    isWithinDuration(geoAlarm.armedAt, now, INITIAL_REPORT_WINDOW_MS)
  ) {
    return updateGeoAlarm(data, geoAlarm, {
      state: "awaitingExit",
      isInitialStateKnown: true,
    });
  }
  const trigger = {
    id: createId(),
    cause: "entry",
    arrivedAt: now.toISOString(),
  };
  return addArrival(data, createArrival(geoAlarm, trigger));
}

function reportOutside(data, geoAlarm) {
  return updateGeoAlarm(data, geoAlarm, {
    state: "armed",
    isInitialStateKnown: true,
    hasDeferredExit: false,
  });
}

// The first position after tracking starts can be the system's cached one, of any age.
function predatesArming(position, { armedAt }, now) {
  return (
    Date.parse(armedAt) <= now &&
    getElapsedMs(position.at, armedAt) > MAX_SEGMENT_DURATION_MS
  );
}

function hasPassedThrough(position, geoAlarm, motion) {
  const previousPosition = findUsablePosition(
    motion,
    geoAlarm,
    position.at,
    MAX_SEGMENT_DURATION_MS,
  );
  return (
    geoAlarm.state === "armed" &&
    previousPosition !== undefined &&
    !isInsideCircle(previousPosition, geoAlarm) &&
    doesSegmentCrossCircle(previousPosition, position, geoAlarm)
  );
}

function applyPositionToAlarm(data, geoAlarm, position, context) {
  if (
    !isAccurateEnough(position, geoAlarm) ||
    predatesArming(position, geoAlarm, context.now)
  ) {
    return data;
  }
  const distanceM = getDistanceM(position, geoAlarm);
  if (
    distanceM <= geoAlarm.radiusM ||
    hasPassedThrough(position, geoAlarm, context.motion)
  ) {
    return reportInside(data, geoAlarm, context);
  }
  if (distanceM > geoAlarm.radiusM + EXIT_MARGIN_M) {
    return reportOutside(data, geoAlarm);
  }
  return updateGeoAlarm(data, geoAlarm, { isInitialStateKnown: true });
}

/** context.motion holds the positions before position. */
export function applyPosition(data, position, context) {
  return data.geoAlarms
    .filter(({ enabled }) => enabled)
    .reduce(
      (nextData, geoAlarm) =>
        applyPositionToAlarm(nextData, geoAlarm, position, context),
      data,
    );
}

function isOverruledByPosition(isInside, geoAlarm, { now, motion }) {
  const position = findUsablePosition(
    motion,
    geoAlarm,
    now,
    GEOFENCE_LATENCY_MS,
  );
  if (!position) {
    return false;
  }
  const ageMs = Math.abs(getElapsedMs(position.at, now));
  const isRecent = ageMs <= OVERRULING_POSITION_MAX_AGE_MS;
  if (!isInside) {
    return isRecent;
  }
  // The system does not repeat an enter event, so only a clear contradiction discards it.
  const gapM =
    getDistanceM(position, geoAlarm) - position.accuracyM - geoAlarm.radiusM;
  return gapM > (isRecent ? 0 : ageMs * MAX_SPEED_M_PER_MS);
}

/** Call when location becomes usable: an alarm saved before that could not be found inside. */
export function restartInitialReports(data, _, { now }) {
  return mapRecords(data, "geoAlarms", (geoAlarm) =>
    geoAlarm.enabled && !geoAlarm.isInitialStateKnown
      ? { ...geoAlarm, armedAt: now.toISOString() }
      : geoAlarm,
  );
}

/** A geofence event reports a state, not a transition, and can be minutes late. */
export function applyGeofenceEvent(data, { geoAlarmId, isInside }, context) {
  const geoAlarm = findById(data.geoAlarms, geoAlarmId);
  if (
    !geoAlarm?.enabled ||
    isOverruledByPosition(isInside, geoAlarm, context)
  ) {
    return data;
  }
  // Soon after an entry the event may predate it. An exit is remembered instead of applied:
  // without positions it is the only evidence that the next entry is a new one.
  const isTriggerCurrent =
    geoAlarm.lastTriggeredAt !== null &&
    geoAlarm.lastTriggeredAt >= geoAlarm.armedAt;
  if (
    isTriggerCurrent &&
    isWithinDuration(geoAlarm.lastTriggeredAt, context.now, GEOFENCE_LATENCY_MS)
  ) {
    return updateGeoAlarm(data, geoAlarm, { hasDeferredExit: !isInside });
  }
  if (!isInside) {
    return reportOutside(data, geoAlarm);
  }
  return reportInside(
    data,
    geoAlarm.hasDeferredExit ? { ...geoAlarm, state: "armed" } : geoAlarm,
    context,
  );
}

import getNextOccurrences from "~/domain/alarms/getNextOccurrences";
import DomainError from "~/domain/DomainError";
import {
  countEnabled,
  findById,
  removeById,
  upsertById,
} from "~/lib/collections";
import { MINUTE_MS } from "~/lib/time";

import { GEO_ALARM_DEFAULTS } from "./geoAlarmSchema";
import { isInsideCircle } from "./geometry";
import { findUsablePosition } from "./motion";

// iOS monitors at most 20 regions per app.
export const MAX_ENABLED_GEO_ALARM_COUNT = 20;

const INITIAL_POSITION_MAX_AGE_MS = MINUTE_MS;

export function getRingByAt(ringByTime, now) {
  return getNextOccurrences({ time: ringByTime, repeatDays: [] }, now, 1)[0];
}

/** Inserts or replaces geoAlarm, armed according to the device's current position. */
export function storeGeoAlarm(data, geoAlarm, { now, motion }) {
  const position = findUsablePosition(
    motion,
    geoAlarm,
    now,
    INITIAL_POSITION_MAX_AGE_MS,
  );
  const ringByTime = geoAlarm.repeating ? null : geoAlarm.ringByTime;
  const geoAlarms = upsertById(data.geoAlarms, {
    ...geoAlarm,
    state:
      position && isInsideCircle(position, geoAlarm) ? "awaitingExit" : "armed",
    armedAt: now.toISOString(),
    isInitialStateKnown: Boolean(position),
    hasDeferredExit: false,
    ringByTime,
    ringByAt: ringByTime && getRingByAt(ringByTime, now).toISOString(),
  });
  if (countEnabled(geoAlarms) > MAX_ENABLED_GEO_ALARM_COUNT) {
    throw new DomainError(
      "enabledGeoAlarmLimit",
      `enabled geo alarm count exceeds ${MAX_ENABLED_GEO_ALARM_COUNT}`,
    );
  }
  return { ...data, geoAlarms };
}

/** Updates the geo alarm values.id, or creates one from values. Saving enables it. */
export function saveGeoAlarm(data, values, context) {
  const storedAlarm = findById(data.geoAlarms, values.id) ?? {
    ...GEO_ALARM_DEFAULTS,
    id: context.createId(),
    lastTriggeredAt: null,
    lastAwardedAt: null,
  };
  const geoAlarm = { ...storedAlarm, ...values, enabled: true };
  return storeGeoAlarm(
    data,
    { ...geoAlarm, name: geoAlarm.name || "My stop" },
    context,
  );
}

export function setGeoAlarmEnabled(data, { geoAlarmId, enabled }, context) {
  const geoAlarm = findById(data.geoAlarms, geoAlarmId);
  return geoAlarm
    ? storeGeoAlarm(data, { ...geoAlarm, enabled }, context)
    : data;
}

export function deleteGeoAlarm(data, geoAlarmId) {
  return { ...data, geoAlarms: removeById(data.geoAlarms, geoAlarmId) };
}

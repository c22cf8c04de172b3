import { appendCoinTxn } from "~/domain/wallet/wallet";
import {
  countEnabled,
  findById,
  mapRecords,
  removeById,
  updateById,
} from "~/lib/collections";
import { getElapsedMs, HOUR_MS, MINUTE_MS } from "~/lib/time";

import { MAX_ENABLED_GEO_ALARM_COUNT } from "./geoAlarmTransitions";

export const ARRIVAL_AWARD = 5;
export const REPEAT_AWARD_INTERVAL_HOURS = 12;

const RINGING_TIMEOUT_MS = 30 * MINUTE_MS;

function calculateArrivalAward(
  { repeating, lastAwardedAt },
  { cause, arrivedAt },
) {
  const wasAwardedRecently =
    lastAwardedAt !== null &&
    Math.abs(getElapsedMs(lastAwardedAt, arrivedAt)) <
      REPEAT_AWARD_INTERVAL_HOURS * HOUR_MS;
  return cause === "deadline" || (repeating && wasAwardedRecently)
    ? 0
    : ARRIVAL_AWARD;
}

/** trigger is { id, cause, arrivedAt }. */
export function createArrival(geoAlarm, trigger) {
  return {
    ...trigger,
    geoAlarmId: geoAlarm.id,
    name: geoAlarm.name,
    radiusM: geoAlarm.radiusM,
    award: calculateArrivalAward(geoAlarm, trigger),
    // The notification of a deadline is scheduled in advance.
    isAnnounced: trigger.cause === "deadline",
    isSilent: false,
  };
}

/** Returns the arrivals that "Ring by" times will cause unless the device arrives first. */
export function getDeadlineArrivals(geoAlarms) {
  return geoAlarms
    .filter(({ enabled, ringByAt }) => enabled && ringByAt !== null)
    .map((geoAlarm) =>
      createArrival(geoAlarm, {
        id: `${geoAlarm.id}@${geoAlarm.ringByAt}`,
        cause: "deadline",
        arrivedAt: geoAlarm.ringByAt,
      }),
    );
}

/** Queues arrival. A one-shot alarm is done at once, which also ends position tracking. */
export function addArrival(data, arrival) {
  const { id, repeating, lastAwardedAt } = findById(
    data.geoAlarms,
    arrival.geoAlarmId,
  );
  return {
    ...data,
    arrivals: [...data.arrivals, arrival],
    geoAlarms: updateById(data.geoAlarms, id, {
      state: repeating ? "inside" : "done",
      enabled: repeating,
      hasDeferredExit: false,
      lastTriggeredAt: arrival.arrivedAt,
      lastAwardedAt: arrival.award > 0 ? arrival.arrivedAt : lastAwardedAt,
    }),
  };
}

function revertArrival(data, { id, geoAlarmId }) {
  if (countEnabled(data.geoAlarms) >= MAX_ENABLED_GEO_ALARM_COUNT) {
    return data;
  }
  return {
    ...data,
    arrivals: removeById(data.arrivals, id),
    geoAlarms: data.geoAlarms.map((geoAlarm) =>
      geoAlarm.id === geoAlarmId && geoAlarm.state === "done"
        ? { ...geoAlarm, state: "armed", enabled: true, lastTriggeredAt: null }
        : geoAlarm,
    ),
  };
}

/** Undoes the deadlines that fired while the clock was wrongly ahead. */
function revertPrematureDeadlines(data, now) {
  return data.arrivals
    .filter(
      ({ cause, arrivedAt }) =>
        cause === "deadline" && Date.parse(arrivedAt) > now,
    )
    .reduce(revertArrival, data);
}

/** Fires due deadlines and silences old arrivals. Returns data itself when nothing is due. */
export function reconcileArrivals(data, now) {
  const withDueArrivals = getDeadlineArrivals(data.geoAlarms)
    .filter(({ arrivedAt }) => Date.parse(arrivedAt) <= now)
    .reduce(addArrival, revertPrematureDeadlines(data, now));
  return mapRecords(withDueArrivals, "arrivals", (arrival) =>
    !arrival.isSilent &&
    getElapsedMs(arrival.arrivedAt, now) > RINGING_TIMEOUT_MS
      ? { ...arrival, isSilent: true }
      : arrival,
  );
}

/** Returns the arrival to show, a ringing one before a silent one, or null. */
export function getCurrentArrival({ arrivals }) {
  return arrivals.find(({ isSilent }) => !isSilent) ?? arrivals[0] ?? null;
}

export function markArrivalAnnounced(data, arrivalId) {
  return {
    ...data,
    arrivals: updateById(data.arrivals, arrivalId, { isAnnounced: true }),
  };
}

/** Closes the arrival and pays in one change; a repeated call changes nothing. */
export function dismissArrival(data, arrivalId, context) {
  const arrival = findById(data.arrivals, arrivalId);
  if (!arrival) {
    return data;
  }
  return appendCoinTxn(
    { ...data, arrivals: removeById(data.arrivals, arrivalId) },
    { amount: arrival.award, reason: "geo", refId: arrivalId },
    context,
  );
}

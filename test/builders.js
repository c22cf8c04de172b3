import { computeDestinationPoint } from "geolib";

import { ALARM_DEFAULTS, armAlarm } from "~/domain/alarms/alarmModel";
import { createRun } from "~/domain/alarms/runModel";
import createInitialData from "~/domain/createInitialData";
import { serializeDocument } from "~/domain/dataFormat/documents";
import { saveGeoAlarm } from "~/domain/geoAlarms/geoAlarmTransitions";
import { INITIAL_MOTION } from "~/domain/geoAlarms/motion";
import { calculateGoalAward } from "~/domain/goals/goalModel";
import { splitHistory } from "~/domain/history/archiving";

/** Sunday 10 January 2027, 22:00 in Europe/Berlin. */
export const NOW = "2027-01-10T21:00:00.000Z";
export const PIN = { lat: 48.1402, lng: 11.5583 };
export const WEEKDAYS = [1, 2, 3, 4, 5];
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

let idCount = 0;

export function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

/** The context of a domain transition. A string without an offset is local time. */
export function buildContext(now = NOW) {
  return { now: new Date(now), createId, motion: INITIAL_MOTION };
}

/** Data after onboarding, with no records unless overrides has them. */
export function buildData({ settings, ...overrides } = {}) {
  const data = createInitialData();
  return {
    ...data,
    ...overrides,
    settings: { ...data.settings, onboardingDone: true, ...settings },
  };
}

export function buildAlarm({ createdAt = NOW, ...overrides } = {}) {
  return armAlarm(
    { ...ALARM_DEFAULTS, id: createId(), createdAt, ...overrides },
    new Date(createdAt),
  );
}

export function buildRun({ firedAt = NOW, ...overrides } = {}) {
  return {
    ...createRun(createId(), buildAlarm(), new Date(firedAt)),
    ...overrides,
  };
}

/** An armed one-shot alarm of 500 m around PIN, saved a day before NOW. */
export function buildGeoAlarm(overrides) {
  const context = buildContext("2027-01-09T21:00Z");
  const [geoAlarm] = saveGeoAlarm(
    buildData(),
    { name: "Central Station", ...PIN },
    context,
  ).geoAlarms;
  return { ...geoAlarm, ...overrides };
}

/** A position distanceM to the north of origin, or to the south if negative. */
export function buildPosition(
  distanceM,
  { origin = PIN, accuracyM = 10 } = {},
) {
  // The last argument is the Earth radius that geolib's getDistance uses.
  const { latitude, longitude } = computeDestinationPoint(
    origin,
    distanceM,
    0,
    6_378_137,
  );
  return { lat: latitude, lng: longitude, accuracyM };
}

/** A growing goal of 10 days that starts at NOW. */
export function buildGoal({
  createdAt = NOW,
  deadline = "2027-01-20T21:00:00.000Z",
  ...overrides
} = {}) {
  return {
    id: createId(),
    title: "Run my first 10 km",
    note: "",
    seedId: "daisy",
    potId: "terracotta",
    createdAt,
    deadline,
    award: calculateGoalAward(createdAt, deadline),
    state: "growing",
    completedAt: null,
    abandonedAt: null,
    ...overrides,
  };
}

export function buildCoinTxn(overrides) {
  return {
    id: createId(),
    amount: 10,
    reason: "alarm",
    refId: createId(),
    at: NOW,
    ...overrides,
  };
}

/** Returns the keys and values that the app would have stored for data at now. */
export function buildStorageEntries(data, now = NOW) {
  const { recentData, historyByMonth } = splitHistory(data, now);
  const archiveEntries = Object.entries(historyByMonth).map(
    ([month, history]) => [
      `history:initial:${month}`,
      serializeDocument(history),
    ],
  );
  return {
    ...Object.fromEntries(archiveEntries),
    state: serializeDocument({ archiveId: "initial", data: recentData }),
  };
}

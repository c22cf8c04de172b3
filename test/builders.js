import { ALARM_DEFAULTS, armAlarm } from "~/domain/alarms/alarmModel";
import { createRun } from "~/domain/alarms/runModel";
import createInitialData from "~/domain/createInitialData";
import { serializeDocument } from "~/domain/dataFormat/documents";

/** Sunday 10 January 2027, 22:00 in Europe/Berlin. */
export const NOW = "2027-01-10T21:00:00.000Z";
export const WEEKDAYS = [1, 2, 3, 4, 5];
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

let idCount = 0;

export function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

/** The context of a domain transition. A string without an offset is local time. */
export function buildContext(now = NOW) {
  return { now: new Date(now), createId };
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

export function buildStorageEntries(data) {
  return { state: serializeDocument({ archiveId: "initial", data }) };
}

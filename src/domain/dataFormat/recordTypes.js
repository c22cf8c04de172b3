import catalog from "~/assets/catalog.json";
import ringtones from "~/assets/ringtones/ringtones.json";
import { MAX_SNOOZE_COUNT } from "~/domain/alarms/runModel";
import DIFFICULTIES from "~/domain/tasks/difficulties";
import TASK_TYPES from "~/domain/tasks/taskTypes";
import { getCatalogItems } from "~/domain/wallet/inventory";

import {
  isArrayOf,
  isBoolean,
  isCount,
  isInstant,
  isIntegerBetween,
  isLocalDate,
  isLocalDateTime,
  isNullOr,
  isNumberBetween,
  isObject,
  isOneOf,
  isRecordOf,
  isString,
  isTime,
} from "./fieldTypes";

const getId = ({ id }) => id;
const isRingtoneId = isOneOf(ringtones.map(getId));
const isSeedId = isOneOf(getCatalogItems("seed").map(getId));
const isPotId = isOneOf(getCatalogItems("pot").map(getId));
const isDayCount = isIntegerBetween(1, 365);

const TASK_FIELDS = {
  kind: isOneOf(["standard", "nap", "test", "awakeCheck"]),
  label: isString,
  taskType: isOneOf(Object.keys(TASK_TYPES)),
  difficulty: isOneOf(Object.keys(DIFFICULTIES)),
  ringtoneId: isNullOr(isRingtoneId),
};

/** The record type of each array in the persisted data. */
export const COLLECTION_TYPES = {
  alarms: {
    id: isString,
    ...TASK_FIELDS,
    time: isTime,
    repeatDays: isArrayOf(isIntegerBetween(0, 6)),
    enabled: isBoolean,
    date: isNullOr(isLocalDate),
    shiftPattern: isNullOr(
      isRecordOf({
        startDate: isLocalDate,
        onDayCount: isDayCount,
        offDayCount: isDayCount,
      }),
    ),
    hasAwakeCheck: isBoolean,
    skippedDate: isNullOr(isLocalDate),
    pausedUntil: isNullOr(isLocalDate),
    fixedAt: isNullOr(isInstant),
    flawlessRunCount: isCount,
    createdAt: isInstant,
    armedAt: isInstant,
    armedLocalDateTime: isLocalDateTime,
  },
  alarmRuns: {
    id: isString,
    alarmId: isString,
    occurrenceKey: isNullOr(isString),
    ...TASK_FIELDS,
    state: isOneOf(["ringing", "snoozed", "solved", "missed"]),
    localDate: isLocalDate,
    firedAt: isInstant,
    ringsAt: isInstant,
    dismissedAt: isNullOr(isInstant),
    snoozeCount: isIntegerBetween(0, MAX_SNOOZE_COUNT),
    attempts: isCount,
    solvedItemCount: isCount,
    solvedItemSize: isCount,
    solveDurationMs: isCount,
    lastWrongItem: isNullOr(isObject),
    coinsAwarded: isCount,
    isMissAcknowledged: isBoolean,
  },
  geoAlarms: {
    id: isString,
    name: isString,
    lat: isNumberBetween(-90, 90),
    lng: isNumberBetween(-180, 180),
    radiusM: isIntegerBetween(100, 5000),
    repeating: isBoolean,
    enabled: isBoolean,
    state: isOneOf(["armed", "awaitingExit", "inside", "done"]),
    ringByTime: isNullOr(isTime),
    ringByAt: isNullOr(isInstant),
    armedAt: isInstant,
    isInitialStateKnown: isBoolean,
    hasDeferredExit: isBoolean,
    lastTriggeredAt: isNullOr(isInstant),
    lastAwardedAt: isNullOr(isInstant),
  },
  arrivals: {
    id: isString,
    geoAlarmId: isString,
    name: isString,
    radiusM: isCount,
    cause: isOneOf(["entry", "deadline"]),
    arrivedAt: isInstant,
    award: isCount,
    isAnnounced: isBoolean,
    isSilent: isBoolean,
  },
  goals: {
    id: isString,
    title: isString,
    note: isString,
    createdAt: isInstant,
    deadline: isInstant,
    seedId: isSeedId,
    potId: isPotId,
    award: isCount,
    state: isOneOf(["growing", "due", "completed", "failed", "abandoned"]),
    completedAt: isNullOr(isInstant),
    abandonedAt: isNullOr(isInstant),
  },
  greenhousePlants: {
    id: isString,
    goalId: isString,
    seedId: isSeedId,
    potId: isPotId,
    shelfIndex: isCount,
    slotIndex: isCount,
  },
  inventory: { itemId: isOneOf(catalog.map(getId)), quantity: isCount },
  coinTxns: {
    id: isString,
    amount: Number.isSafeInteger,
    reason: isOneOf(["alarm", "geo", "goal", "purchase"]),
    refId: isString,
    at: isInstant,
  },
  pendingRewards: {
    amount: isCount,
    reason: isOneOf(["alarm", "goal"]),
    refId: isString,
  },
};

const isSkillRecord = isRecordOf({
  attemptCount: isCount,
  mastery: isNumberBetween(0, 1),
});

/** The top-level fields of the persisted data. */
export const DATA_TYPE = {
  ...Object.fromEntries(
    Object.keys(COLLECTION_TYPES).map((key) => [key, Array.isArray]),
  ),
  skillStatistics: (value) =>
    isObject(value) && Object.values(value).every(isSkillRecord),
  archivedBalance: Number.isSafeInteger,
  archivedStreak: isRecordOf({ currentLength: isCount, bestLength: isCount }),
  settings: isRecordOf({
    defaultRingtoneId: isRingtoneId,
    colorScheme: isOneOf(["light", "dark", "auto"]),
    onboardingDone: isBoolean,
    hasSeenSilentModeNotice: isBoolean,
  }),
};

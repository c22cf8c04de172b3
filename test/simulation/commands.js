import fc from "fast-check";

import catalog from "~/assets/catalog.json";
import { getRingingRun } from "~/domain/alarms/runModel";
import {
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  DAY_MS,
} from "~/lib/time";
import { buildPosition, createId, EVERY_DAY, PIN } from "~test/builders";

const index = fc.nat(5);
const flag = fc.boolean();
const time = fc.constantFrom(
  "00:00",
  "02:30",
  "07:00",
  "07:01",
  "22:05",
  "23:59",
);
const repeatDays = fc.oneof(
  fc.constantFrom([], EVERY_DAY),
  fc.subarray(EVERY_DAY),
);

const getData = (simulator) => simulator.getState().data;
const pickId = (records, recordIndex) =>
  records[recordIndex % records.length]?.id ?? createId();

function pickAlarmId(simulator, alarmIndex) {
  return pickId(
    getData(simulator).alarms.filter(({ kind }) => kind === "standard"),
    alarmIndex,
  );
}

/** What the user does in the open app. Each command has arbitraries for its input, and run. */
export const USER_COMMANDS = {
  addAlarms: {
    input: {
      time,
      repeatDays,
      hasAwakeCheck: flag,
      alarmCount: fc.constantFrom(1, 1, 1, 12),
    },
    async run(simulator, { alarmCount, ...values }) {
      await Promise.all(
        Array.from({ length: alarmCount }, () =>
          simulator.runAction("saveAlarm", values),
        ),
      );
    },
  },
  editAlarm: {
    input: { index, time, repeatDays },
    run: (simulator, { index: alarmIndex, ...values }) =>
      simulator.runAction("saveAlarm", {
        ...values,
        id: pickAlarmId(simulator, alarmIndex),
      }),
  },
  switchAlarm: {
    input: { index, enabled: flag },
    run: (simulator, input) =>
      simulator.runAction("setAlarmEnabled", {
        alarmId: pickAlarmId(simulator, input.index),
        enabled: input.enabled,
      }),
  },
  skipToday: {
    input: { index },
    run: (simulator, input) =>
      simulator.runAction("setAlarmSuspension", {
        alarmId: pickAlarmId(simulator, input.index),
        skippedDate: getLocalDate(simulator.services.clock.getNow()),
      }),
  },
  deleteAlarm: {
    input: { index },
    run: (simulator, input) =>
      simulator.runAction("deleteAlarm", pickAlarmId(simulator, input.index)),
  },
  snoozeRun: {
    run: (simulator) =>
      simulator.runAction("snoozeRun", getRingingRun(getData(simulator))?.id),
  },
  solveRun: {
    weight: 3,
    async run(simulator) {
      const input = {
        runId: getRingingRun(getData(simulator))?.id,
        attempt: { item: {}, isCorrect: true, durationMs: 5000 },
      };
      // The fourth attempt repeats the one that solved the run.
      for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) {
        await simulator.runAction("recordRunAttempt", input);
      }
    },
  },
  purchaseItem: {
    input: { itemId: fc.constantFrom(...catalog.map(({ id }) => id)) },
    run: (simulator, { itemId }) =>
      simulator.runAction("purchaseItem", { itemId, purchaseId: createId() }),
  },
  plantGoal: {
    input: { seedId: fc.constantFrom("daisy", "tulip") },
    run: (simulator, { seedId }) =>
      simulator.runAction("plantGoal", {
        id: createId(),
        title: "Goal",
        note: "",
        seedId,
        potId: "terracotta",
        deadlineChoice: { preset: "tomorrow" },
      }),
  },
  completeGoal: {
    input: { index },
    run: (simulator, input) =>
      simulator.runAction(
        "completeGoal",
        pickId(getData(simulator).goals, input.index),
      ),
  },
  addPlaces: {
    input: {
      repeating: flag,
      ringByTime: fc.option(time),
      placeCount: fc.constantFrom(1, 1, 1, 11),
    },
    async run(simulator, { placeCount, ...values }) {
      await Promise.all(
        Array.from({ length: placeCount }, () =>
          simulator.runAction("saveGeoAlarm", { ...values, ...PIN }),
        ),
      );
    },
  },
  dismissArrival: {
    weight: 2,
    async run(simulator) {
      const arrivalId = pickId(getData(simulator).arrivals, 0);
      await simulator.runAction("dismissArrival", arrivalId);
      await simulator.runAction("dismissArrival", arrivalId);
    },
  },
  exportAndRestore: {
    async run(simulator) {
      const { controls } = simulator.services.files;
      await simulator.runAction("exportBackup");
      controls.selectFile(controls.getLastSharedFile().text);
      await simulator.runAction(
        "restoreBackup",
        await simulator.runAction("pickBackup"),
      );
    },
  },
};

/** What happens to the phone, in any app state. None of these may change the user's records. */
export const DEVICE_COMMANDS = {
  jumpToNextNotification: {
    weight: 5,
    async run(simulator) {
      const [notification] = await simulator.getScheduledNotifications();
      await simulator.setTime(
        notification?.at ?? simulator.services.clock.getNow(),
      );
    },
  },
  moveClock: {
    weight: 3,
    input: {
      durationMs: fc.constantFrom(
        20 * SECOND_MS,
        5 * MINUTE_MS,
        HOUR_MS,
        DAY_MS,
        16 * DAY_MS,
        -MINUTE_MS,
        -3 * HOUR_MS,
        -3 * DAY_MS,
      ),
    },
    run: (simulator, { durationMs }) => simulator.advanceTime(durationMs),
  },
  changeTimeZone: {
    input: {
      timeZone: fc.constantFrom(
        "Europe/Berlin",
        "Europe/London",
        "America/Los_Angeles",
        "Asia/Tokyo",
      ),
    },
    async run(simulator, { timeZone }) {
      await simulator.setAppState("background");
      setTimeZone(timeZone);
      await simulator.setAppState("active");
    },
  },
  changePosition: {
    weight: 2,
    input: { distanceM: fc.constantFrom(0, 490, 600, 3000) },
    run: (simulator, { distanceM }) =>
      simulator.setPosition(buildPosition(distanceM)),
  },
  changePermissions: {
    input: {
      notifications: fc.constantFrom("granted", "granted", "denied"),
      location: fc.constantFrom("always", "whenInUse", "denied"),
    },
    run: (simulator, permissions) => simulator.setPermissions(permissions),
  },
  changeAppState: {
    input: { appState: fc.constantFrom("active", "background") },
    run: (simulator, { appState }) => simulator.setAppState(appState),
  },
  failWrites: {
    input: { writeCount: fc.oneof(fc.nat(4), fc.constant(Infinity)) },
    run: (simulator, { writeCount }) =>
      simulator.services.storage.controls.failAfterWrites(writeCount),
  },
};

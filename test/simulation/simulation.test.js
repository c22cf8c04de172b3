import fc from "fast-check";

import allowLoggedErrors from "~test/allowLoggedErrors";
import { buildAlarm, buildCoinTxn, EVERY_DAY } from "~test/builders";
import launchSimulator from "~test/launchSimulator";

import { DEVICE_COMMANDS, USER_COMMANDS } from "./commands";
import {
  checkCoinInvariants,
  checkDeviceInvariants,
  summarizeRecords,
} from "./invariants";

const SEQUENCE_COUNT = Number(process.env.SIMULATION_SEQUENCE_COUNT ?? 60);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
// The evening before the spring clock change in Europe.
const START_TIME = "2027-03-27T21:00:00.000Z";

const stepArbitrary = fc.oneof(
  ...Object.entries({ ...USER_COMMANDS, ...DEVICE_COMMANDS }).map(
    ([name, { input = {}, weight = 1 }]) => ({
      weight,
      arbitrary: fc.record({
        name: fc.constant(name),
        input: fc.record(input),
        // If not null, the process dies during the step, after this many writes.
        writesBeforeKill: fc.oneof(
          { weight: 7, arbitrary: fc.constant(null) },
          { weight: 1, arbitrary: fc.nat(4) },
        ),
      }),
    }),
  ),
);

/**
 * The model is the list of record summaries that a restart may show: the last confirmed
 * one, then those that are in memory but whose write has not been confirmed.
 */
async function runStep(simulator, model, { name, input, writesBeforeKill }) {
  const { appState, storage } = simulator.services;
  const getSummary = () => summarizeRecords(simulator.getState().data);
  const isKilled = writesBeforeKill !== null;

  if (isKilled) {
    storage.controls.failAfterWrites(writesBeforeKill);
  }
  if (USER_COMMANDS[name]) {
    await simulator.launchApp();
    await USER_COMMANDS[name].run(simulator, input);
    model.summaries.push(getSummary());
  } else {
    await DEVICE_COMMANDS[name].run(simulator, input);
    expect(getSummary()).toEqual(model.summaries.at(-1));
  }
  if (!simulator.getState().hasWriteFailed) {
    model.summaries = [getSummary()];
  }
  if (isKilled) {
    // Without its listeners the app gets no warning of the kill.
    simulator.getApp().stopListening();
    storage.controls.failAfterWrites(Infinity);
    await simulator.restartApp();
    expect(model.summaries).toContainEqual(getSummary());
    model.summaries = [getSummary()];
  }
  await checkCoinInvariants(simulator);
  if (appState.isActive()) {
    await checkDeviceInvariants(simulator);
  }
}

async function runSequence(platform, steps) {
  setTimeZone("Europe/Berlin");
  const simulator = await launchSimulator({
    platform,
    now: START_TIME,
    data: {
      alarms: [buildAlarm({ repeatDays: EVERY_DAY, createdAt: START_TIME })],
      coinTxns: [buildCoinTxn({ amount: 60, at: START_TIME })],
    },
  });
  const model = { summaries: [summarizeRecords(simulator.getState().data)] };
  for (const step of steps) {
    await runStep(simulator, model, step);
  }
}

test(
  `the invariants hold through ${SEQUENCE_COUNT} random sequences`,
  async () => {
    allowLoggedErrors(/SQLITE_FULL/);
    const stepsArbitrary = fc.array(stepArbitrary, {
      maxLength: 50,
      size: "max",
    });

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom("ios", "android"),
        stepsArbitrary,
        runSequence,
      ),
      { seed: SEED, numRuns: SEQUENCE_COUNT },
    );
  },
  SEQUENCE_COUNT * 5000,
);

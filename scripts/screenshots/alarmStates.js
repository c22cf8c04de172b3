const {
  enterMathAnswer,
  pressButton,
  runSimulator,
  solveMathProblems,
} = require("../preview/pageActions");

const RING_TIME = "2027-01-11T06:00:00Z";
const LONGEST_LABEL = "Take the neighbors’ dog to the long park";

async function fillEditor(page, { task = "Math", label = "Work" } = {}) {
  await pressButton(page, "Add alarm");
  await pressButton(page, "Weekdays");
  await page.getByRole("radio", { name: task }).click();
  await page.getByTestId("alarm-label-input").fill(label);
}

async function addAlarm(page, options) {
  await fillEditor(page, options);
  await pressButton(page, "Save alarm");
  await page.getByTestId("alarm-row").waitFor();
}

/** Returns a state in which a new alarm is ringing when continueFromRinging(page) starts. */
function createRingingState(options, continueFromRinging) {
  return {
    scenario: "empty",
    async prepare(page) {
      await addAlarm(page, options);
      await runSimulator(page, "setTime", RING_TIME);
      await continueFromRinging?.(page);
    },
  };
}

module.exports = {
  "alarms-empty": { scenario: "empty" },
  "alarms-longest-text": {
    scenario: "empty",
    clock: "12",
    prepare: (page) => addAlarm(page, { label: LONGEST_LABEL }),
  },
  "alarms-permission-denied": {
    scenario: "empty",
    async prepare(page) {
      await addAlarm(page);
      await runSimulator(page, "setPermissions", { notifications: "denied" });
    },
  },
  "alarms-snoozed": createRingingState({}, (page) =>
    pressButton(page, /^Snooze/),
  ),
  "alarms-missed": createRingingState({}, (page) =>
    runSimulator(page, "advanceTime", 7_200_000),
  ),
  "alarms-disk-full": {
    scenario: "empty",
    async prepare(page) {
      await page.evaluate(() =>
        window.simulator.services.storage.controls.setFailures({ write: true }),
      );
      await addAlarm(page);
    },
  },
  "alarms-deleted": {
    scenario: "empty",
    async prepare(page) {
      await addAlarm(page);
      await pressButton(page, /^Work at/);
      await pressButton(page, "Delete alarm");
    },
  },
  "alarm-editor": { scenario: "empty", prepare: fillEditor },
  "alarm-editor-invalid": {
    scenario: "empty",
    clock: "12",
    async prepare(page) {
      await fillEditor(page, { label: `${LONGEST_LABEL} again` });
      await pressButton(page, "Save alarm");
    },
  },
  "alarm-editor-ringtone": {
    scenario: "empty",
    async prepare(page) {
      await fillEditor(page);
      await pressButton(page, /^Ringtone/);
    },
  },
  "alarm-editor-discard": {
    scenario: "empty",
    async prepare(page) {
      await fillEditor(page);
      await pressButton(page, "Back");
    },
  },
  "ringing-math": createRingingState({}, async (page) => {
    await solveMathProblems(page, 1);
    await page.getByTestId("keypad-6").click();
  }),
  "ringing-math-wrong": createRingingState({ label: LONGEST_LABEL }, (page) =>
    enterMathAnswer(page, 99999),
  ),
  "ringing-memory-ready": createRingingState({ task: "Memory" }),
  "ringing-memory": createRingingState({ task: "Memory" }, (page) =>
    pressButton(page, "Show the tiles"),
  ),
  "ringing-typing": createRingingState({ task: "Typing" }),
  reward: createRingingState({}, solveMathProblems),
};

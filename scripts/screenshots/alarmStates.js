const {
  enterMathAnswer,
  pressButton,
  runSimulator,
  solveMathProblems,
} = require("../preview/pageActions");

const {
  createSteps,
  scrollToText,
  selectOption,
  simulate,
} = require("./steps");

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
  alarms: {},
  "alarms-large": { scenario: "large" },
  "alarms-silent-mode": {
    scenario: "empty",
    platform: "ios",
    prepare: addAlarm,
  },
  "alarms-nap-dialog": { prepare: createSteps("Nap") },
  "alarms-nap": { prepare: createSteps("Nap", "20 minutes") },
  "alarms-skip-dialog": { prepare: createSteps(/^Skip or pause Work/) },
  "alarms-skipped": {
    prepare: createSteps(/^Skip or pause Work/, /^Skip the next/),
  },
  "alarms-pause-dialog": {
    prepare: createSteps(/^Skip or pause Work/, /^Pause until/),
  },
  "alarm-editor-shifts": {
    prepare: createSteps(
      "Add alarm",
      "More options",
      selectOption("Shifts"),
      scrollToText("“Still awake?” check"),
    ),
  },
  "awake-check": {
    scenario: "empty",
    prepare: createSteps(
      "Add alarm",
      "More options",
      (page) => page.getByRole("switch", { name: "Still awake check" }).click(),
      "Save alarm",
      simulate("setTime", RING_TIME),
      solveMathProblems,
      simulate("advanceTime", 310_000),
    ),
  },
  "reward-with-goal": {
    prepare: createSteps(simulate("setTime", RING_TIME), solveMathProblems),
  },
  "reward-with-shortcut": {
    prepare: createSteps(
      simulate("setTime", RING_TIME),
      (page) => enterMathAnswer(page, 99999),
      solveMathProblems,
    ),
  },
  "reward-with-suggestion": createRingingState({}, async (page) => {
    for (const day of [12, 13, 14, 15]) {
      await createSteps(
        solveMathProblems,
        "Continue",
        simulate("setTime", `2027-01-${day}T06:00:00Z`),
      )(page);
    }
    await solveMathProblems(page);
  }),
  bedside: { prepare: createSteps("Bedside") },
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

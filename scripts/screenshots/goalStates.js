const {
  createSteps,
  fillInput,
  pressTestId,
  selectOption,
} = require("./steps");

const LONGEST_TITLE =
  "Finish the first full draft of the novel and send it to three friends for notes.";

const openGoals = pressTestId("tab-goals");
const openGreenhouse = pressTestId("tab-greenhouse");
const openStore = pressTestId("tab-store");
const openEditor = createSteps(openGoals, "New goal");

module.exports = {
  goals: { prepare: openGoals },
  "goals-empty": { scenario: "empty", prepare: openGoals },
  "goals-large": { scenario: "large", prepare: openGoals },
  "goal-growing": { prepare: createSteps(openGoals, /Run my first/) },
  "goal-due": { prepare: createSteps(openGoals, /Send the thesis/) },
  "goal-failed": { prepare: createSteps(openGoals, /Clear out the garage/) },
  "goal-completed": { prepare: createSteps(openGoals, /Bake a sourdough/) },
  "goal-give-up": {
    prepare: createSteps(openGoals, /Run my first/, "Give up"),
  },
  "goal-abandoned": {
    prepare: createSteps(openGoals, /Run my first/, "Give up", "Give up"),
  },
  "goal-longest-text": {
    scenario: "empty",
    prepare: createSteps(
      openEditor,
      fillInput("goal-title-input", LONGEST_TITLE),
      "Plant goal",
      pressTestId("goal-row"),
    ),
  },
  "goal-editor": {
    prepare: createSteps(
      openEditor,
      fillInput("goal-title-input", "Learn three chords"),
    ),
  },
  "goal-editor-pickers": {
    prepare: createSteps(openEditor, selectOption("Mint scallop")),
  },
  "goal-editor-invalid": {
    scenario: "empty",
    prepare: createSteps(
      openEditor,
      /^Date/,
      "Sunday 10 January 2027",
      "Plant goal",
    ),
  },
  "goal-editor-date": { prepare: createSteps(openEditor, /^Date/) },
  "goal-editor-time": {
    clock: "12",
    prepare: createSteps(openEditor, /^Time/),
  },
  "goal-editor-existing": {
    prepare: createSteps(openGoals, /Run my first/, "Edit goal"),
  },
  "goal-reward": {
    prepare: createSteps(openGoals, /Send the thesis/, /^Mark complete/),
  },
  greenhouse: { prepare: openGreenhouse },
  "greenhouse-empty": { scenario: "empty", prepare: openGreenhouse },
  "greenhouse-large": { scenario: "large", prepare: openGreenhouse },
  "greenhouse-new-plant": {
    prepare: createSteps(
      openGoals,
      /Send the thesis/,
      /^Mark complete/,
      "Continue",
    ),
  },
  "greenhouse-plant": {
    prepare: createSteps(openGreenhouse, /shelf 1, slot 2/),
  },
  "store-seeds": { prepare: openStore },
  "store-pots": { prepare: createSteps(openStore, selectOption("Pots")) },
  "store-purchase": {
    scenario: "large",
    prepare: createSteps(openStore, "Buy Tulip"),
  },
  "store-purchased": {
    scenario: "large",
    prepare: createSteps(openStore, "Buy Tulip", "Buy"),
  },
};

const {
  enterMathAnswer,
  solveMathProblems,
} = require("../preview/pageActions");
const {
  createSteps,
  pressTestId,
  scrollToText,
  selectOption,
} = require("./steps");

const openProgress = pressTestId("coin-balance");
const openSkills = createSteps(openProgress, selectOption("Skills"));
const openCoins = createSteps(openProgress, selectOption("Coins"));

function failReads(page) {
  return page.evaluate(() =>
    window.simulator.services.storage.controls.setFailures({ read: true }),
  );
}

function stallReads(page) {
  return page.evaluate(() => {
    window.simulator.services.storage.getAllKeys = () => new Promise(() => {});
  });
}

module.exports = {
  progress: { prepare: createSteps(openProgress, "Previous month") },
  "progress-empty": { scenario: "empty", prepare: openProgress },
  "progress-large": { scenario: "large", prepare: openProgress },
  "progress-loading": { prepare: createSteps(stallReads, openProgress) },
  "progress-error": { prepare: createSteps(failReads, openProgress) },
  "progress-skills": { prepare: openSkills },
  "progress-skills-empty": { scenario: "empty", prepare: openSkills },
  "progress-trends": {
    prepare: createSteps(openSkills, scrollToText("words per minute")),
  },
  "progress-coins": { prepare: openCoins },
  "progress-coins-empty": { scenario: "empty", prepare: openCoins },
  practice: { prepare: createSteps(openSkills, "Practice Math") },
  "practice-solved": {
    prepare: createSteps(
      openSkills,
      "Practice Math",
      (page) => enterMathAnswer(page, 99999),
      solveMathProblems,
    ),
  },
};

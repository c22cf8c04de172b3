const { pressButton, runSimulator } = require("../preview/pageActions");

/** Returns a function that runs steps on a page. A step is a function, or the name of a button. */
function createSteps(...steps) {
  return async (page) => {
    for (const step of steps) {
      await (typeof step === "function" ? step(page) : pressButton(page, step));
    }
  };
}

module.exports = {
  createSteps,
  pressTestId: (testId) => (page) => page.getByTestId(testId).first().click(),
  fillInput: (testId, text) => (page) => page.getByTestId(testId).fill(text),
  selectOption: (name) => (page) =>
    page.getByRole("radio", { name }).last().click(),
  simulate: (methodName, input) => (page) =>
    runSimulator(page, methodName, input),
  scrollToText: (text) => (page) =>
    page.getByText(text).last().scrollIntoViewIfNeeded(),
};

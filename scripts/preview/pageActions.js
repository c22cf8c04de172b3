const solveMathProblem = require("../../test/solveMathProblem");

/** name is the whole accessible name, or a RegExp. */
function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

function runSimulator(page, methodName, input) {
  return page.evaluate(
    ([name, argument]) => window.simulator[name](argument),
    [methodName, input],
  );
}

async function enterMathAnswer(page, answer) {
  for (const digit of String(answer)) {
    await page.getByTestId(`keypad-${digit}`).click();
  }
  await page.getByTestId("keypad-submit").click();
}

async function solveMathProblems(page, problemCount = 3) {
  for (let index = 0; index < problemCount; index += 1) {
    const text = await page.getByTestId("math-problem").textContent();
    await enterMathAnswer(page, solveMathProblem(text));
  }
}

module.exports = {
  enterMathAnswer,
  pressButton,
  runSimulator,
  solveMathProblems,
};

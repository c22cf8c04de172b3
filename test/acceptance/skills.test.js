import { screen } from "@testing-library/react-native";

import { SECOND_MS } from "~/lib/time";
import { buildAlarm, EVERY_DAY } from "~test/builders";

import renderApp from "./renderApp";
import {
  answerMathProblemWrongly,
  getTextByTestId,
  pressButton,
  pressRole,
  pressTestId,
  solveMathProblems,
  typeText,
} from "./userActions";

function renderRingingApp(alarmOverrides) {
  return renderApp({
    now: "2027-01-11T07:00",
    data: {
      alarms: [buildAlarm({ repeatDays: EVERY_DAY, ...alarmOverrides })],
    },
  });
}

async function openSkills() {
  await pressTestId("coin-balance");
  await pressRole("radio", "Skills");
}

test("after a mistake, Reward shows the shortcut for that problem", async () => {
  await renderRingingApp();
  const problemText = getTextByTestId("math-problem");
  await answerMathProblemWrongly();
  await solveMathProblems();

  expect(screen.getByText(`A shortcut for ${problemText}`)).toBeOnTheScreen();
});

test("the fifth run without a mistake offers the next difficulty in one tap", async () => {
  const simulator = await renderRingingApp({ flawlessRunCount: 4 });
  await solveMathProblems();
  await pressButton("Switch to Medium");

  expect(simulator.getState().data.alarms[0].difficulty).toBe("medium");
});

test("a mistake restarts the count toward the next difficulty", async () => {
  const simulator = await renderRingingApp({ flawlessRunCount: 4 });
  await answerMathProblemWrongly();
  await solveMathProblems();

  expect(simulator.getState().data.alarms[0].flawlessRunCount).toBe(0);
});

test("Progress shows the speed and accuracy of a math run", async () => {
  const simulator = await renderRingingApp();
  await answerMathProblemWrongly();
  await simulator.advanceTime(18 * SECOND_MS);
  await solveMathProblems();
  await pressButton("Continue");
  await openSkills();

  expect(screen.getByTestId("trend-math")).toHaveTextContent(
    /6 seconds per problem · 75% right/,
  );
});

test("typing speed counts from the first character", async () => {
  const simulator = await renderRingingApp({ taskType: "typing" });
  const sentence = getTextByTestId("typing-sentence");
  await simulator.advanceTime(40 * SECOND_MS);
  await typeText("typing-input", sentence[0]);
  await simulator.advanceTime(sentence.length * 300);
  await typeText("typing-input", sentence);
  await pressButton("Check");
  await pressButton("Continue");
  await openSkills();

  expect(screen.getByTestId("trend-typing")).toHaveTextContent(
    /40 words per minute/,
  );
});

test("practice from Progress is silent and pays nothing", async () => {
  const simulator = await renderApp();
  await openSkills();
  await pressButton("Practice Math");
  expect(await simulator.getPlayingRingtoneId()).toBeNull();

  await solveMathProblems();
  expect(screen.getByRole("heading", { name: "Solved" })).toBeOnTheScreen();
  expect(simulator.getState().data.coinTxns).toEqual([]);
});

test("Try it opens the chosen task and closes to the unchanged form", async () => {
  await renderApp();
  await pressButton("Add alarm");
  await pressRole("radio", "Typing");
  await pressButton("Try it");
  expect(screen.getByTestId("typing-sentence")).toBeOnTheScreen();

  await pressButton("Close");
  expect(screen.getByRole("radio", { name: "Typing" })).toBeChecked();
});

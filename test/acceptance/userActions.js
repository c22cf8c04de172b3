import {
  act,
  fireEventAsync,
  screen,
  within,
} from "@testing-library/react-native";

import solveMathProblem from "~test/solveMathProblem";

import { waitForApp } from "./renderApp";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function getTextByTestId(testId) {
  return screen.getByTestId(testId).props.children;
}

export function getDisplayedBalance() {
  return getTextByTestId("coin-balance");
}

export async function pressElement(element) {
  await fireEventAsync.press(element);
  await waitForApp();
}

export function pressRole(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressRole("button", name);
}

export function pressTestId(testId) {
  return pressElement(screen.getByTestId(testId));
}

export function getDialogButton(name) {
  return within(screen.getByTestId("dialog-actions")).getByRole("button", {
    name,
  });
}

export function pressDialogButton(name) {
  return pressElement(getDialogButton(name));
}

/** Delivers two presses before React renders again. */
export async function doublePressElement(element) {
  let pressable = element;
  while (!pressable.props.onPress) {
    pressable = pressable.parent;
  }
  const { onPress } = pressable.props;
  await act(() => Promise.all([onPress(), onPress()]));
  await waitForApp();
}

export async function typeText(testId, text) {
  await fireEventAsync.changeText(screen.getByTestId(testId), text);
  await waitForApp();
}

export async function performAccessibilityAction(element, actionName) {
  await fireEventAsync(element, "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await waitForApp();
}

/** Moves a wheel by stepCount items, backwards if it is negative. */
export async function turnWheel(name, stepCount) {
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    await performAccessibilityAction(
      screen.getByRole("adjustable", { name }),
      stepCount > 0 ? "increment" : "decrement",
    );
  }
}

export async function enterMathAnswer(answer) {
  for (const digit of String(answer)) {
    await fireEventAsync.press(screen.getByTestId(`keypad-${digit}`));
  }
  await pressTestId("keypad-submit");
}

export function answerMathProblemWrongly() {
  return enterMathAnswer(solveMathProblem(getTextByTestId("math-problem")) + 1);
}

export async function solveMathProblems(problemCount = 3) {
  for (let index = 0; index < problemCount; index += 1) {
    await enterMathAnswer(solveMathProblem(getTextByTestId("math-problem")));
  }
}

/** Starts the memory task and resolves to the test IDs of the tiles as they light up. */
export async function watchMemorySequence() {
  await fireEventAsync.press(getButton("Show the tiles"));
  const testIds = [];
  while (screen.queryByText("Watch closely")) {
    const testID = screen.queryByRole("button", { selected: true })?.props
      .testID;
    if (testID !== testIds.at(-1)) {
      testIds.push(testID);
    }
    await act(() => jest.advanceTimersByTimeAsync(450));
  }
  return testIds;
}

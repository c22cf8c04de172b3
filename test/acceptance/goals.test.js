import { screen } from "@testing-library/react-native";

import { addMilliseconds, DAY_MS } from "~/lib/time";
import { buildAlarm, buildGoal } from "~test/builders";

import renderApp from "./renderApp";
import {
  doublePressElement,
  getButton,
  getDisplayedBalance,
  pressButton,
  pressDialogButton,
  pressTestId,
  solveMathProblems,
} from "./userActions";

const goal = buildGoal({ seedId: "tulip" });

async function openGoal(options) {
  const simulator = await renderApp({ data: { goals: [goal] }, ...options });
  await pressTestId("tab-goals");
  await pressTestId("goal-row");
  return simulator;
}

test("acceptance check 8: completing a 10-day goal pays 30 and fills the first slot", async () => {
  await openGoal({ now: goal.deadline });
  await pressButton(/^Mark complete/);
  expect(screen.getByText("+30 coins")).toBeOnTheScreen();

  await pressButton("Continue");
  expect(getDisplayedBalance()).toBe("30");
  expect(screen.getByTestId("greenhouse-plant")).toHaveAccessibleName(
    /shelf 1, slot 1/,
  );

  await pressTestId("tab-goals");
  expect(screen.getByTestId("goal-row")).toHaveTextContent(/Completed/);
});

test("acceptance check 9: 8 days after its deadline a goal is failed, withered and unpaid", async () => {
  await renderApp({
    data: { goals: [goal] },
    now: addMilliseconds(goal.deadline, 8 * DAY_MS),
  });
  await pressTestId("tab-goals");

  expect(screen.getByTestId("goal-row")).toHaveTextContent(/Failed/);
  expect(
    screen.getByTestId("plant-tulip-withered", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(getDisplayedBalance()).toBe("0");
});

test("a double tap on Mark complete records one transaction", async () => {
  const simulator = await openGoal({ now: goal.deadline });
  await doublePressElement(getButton(/^Mark complete/));

  expect(simulator.getState().data.coinTxns).toHaveLength(1);
});

test("Mark complete unlocks while the screen is open", async () => {
  const simulator = await openGoal();
  expect(getButton("Mark complete from 20 Jan · +30")).toBeDisabled();

  await simulator.setTime(goal.deadline);
  expect(getButton("Mark complete · +30")).toBeEnabled();
});

test("giving up says what is lost and ends the goal", async () => {
  await openGoal();
  await pressButton("Give up");
  expect(screen.getByText(/Its Tulip seed isn’t refunded/)).toBeOnTheScreen();

  await pressDialogButton("Give up");
  expect(screen.getByText("Given up · 10 Jan")).toBeOnTheScreen();
});

test("a plant in the greenhouse shows its goal and completion date", async () => {
  await openGoal({ now: goal.deadline });
  await pressButton(/^Mark complete/);
  await pressButton("Continue");
  await pressTestId("greenhouse-plant");

  expect(screen.getByTestId("dialog-content")).toHaveTextContent(
    /Run my first 10 kmCompleted 20 January 2027/,
  );
});

test("the deadline notification of a killed app opens the goal", async () => {
  const simulator = await renderApp({ data: { goals: [goal] } });
  await simulator.killApp();
  await simulator.setTime(goal.deadline);
  await simulator.tapNotification(`goalDeadline:${goal.id}`);

  expect(getButton("Mark complete · +30")).toBeOnTheScreen();
});

test("a warning is scheduled one day before the plant withers", async () => {
  const simulator = await renderApp({ data: { goals: [goal] } });

  expect(await simulator.getScheduledTimes("goalWitherWarning")).toEqual([
    new Date("2027-01-26T22:00"),
  ]);
});

test("Reward shows the nearest goal after an alarm", async () => {
  const laterGoal = buildGoal({
    title: "Later",
    deadline: "2027-03-01T12:00:00.000Z",
  });
  await renderApp({
    now: "2027-01-11T07:00",
    data: { alarms: [buildAlarm()], goals: [laterGoal, goal] },
  });
  await solveMathProblems();

  expect(screen.getByText(goal.title)).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import { buildGoal } from "~test/builders";

import renderApp from "./renderApp";
import {
  doublePressElement,
  getButton,
  pressButton,
  pressRole,
  pressTestId,
  turnWheel,
  typeText,
} from "./userActions";

async function openNewGoal(data) {
  const simulator = await renderApp({ data });
  await pressTestId("tab-goals");
  await pressButton("New goal");
  await typeText("goal-title-input", "  Read two novels ");
  return simulator;
}

test("a goal is planted with a trimmed title and a deadline in one week", async () => {
  await openNewGoal();
  await pressButton("Plant goal");

  expect(screen.getByTestId("goal-row")).toHaveTextContent(
    "SeedRead two novels7 days left",
  );
});

test("acceptance check 7: a deadline 30 minutes ahead is refused", async () => {
  const simulator = await openNewGoal();
  await pressButton(/^Date/);
  await pressButton("Sunday 10 January 2027");
  await pressButton(/^Time/);
  await turnWheel("Hour", 1);
  await pressButton("Set time");
  await simulator.setTime("2027-01-10T22:30");
  await pressButton("Plant goal");

  expect(
    screen.getByText("Choose a deadline at least 1 hour from now."),
  ).toBeOnTheScreen();
  expect(simulator.getState().data.goals).toEqual([]);
});

test("a title of spaces is refused", async () => {
  await openNewGoal();
  await typeText("goal-title-input", "   ");
  await pressButton("Plant goal");

  expect(screen.getByText("Give your goal a title.")).toBeOnTheScreen();
});

test("a preset resolves when the goal is saved", async () => {
  const simulator = await openNewGoal();
  await pressButton("Tomorrow");
  await simulator.setTime("2027-01-10T22:20");
  await pressButton("Plant goal");

  expect(simulator.getState().data.goals[0]).toMatchObject({
    deadline: "2027-01-11T21:20:00.000Z",
    award: 21,
  });
});

describe("with two tulip seeds", () => {
  const data = { inventory: [{ itemId: "tulip", quantity: 2 }] };

  test("the pickers show only owned items", async () => {
    await openNewGoal(data);

    expect(screen.getAllByRole("radio")).toHaveLength(3);
    expect(screen.getByRole("radio", { name: "Tulip ×2" })).toBeOnTheScreen();
  });

  test("the preview follows the seed and the deadline", async () => {
    await openNewGoal(data);
    await pressRole("radio", /^Tulip/);
    await pressButton("1 month");

    expect(screen.getByTestId("goal-preview")).toHaveTextContent(
      /Tulip in the Terracotta pot\+50 coins/,
    );
  });

  test("a double tap on Plant goal consumes one seed", async () => {
    const simulator = await openNewGoal(data);
    await pressRole("radio", /^Tulip/);
    await doublePressElement(getButton("Plant goal"));

    expect(simulator.getState().data.inventory).toEqual([
      { itemId: "tulip", quantity: 1 },
    ]);
  });
});

test("Keep editing retains what was typed", async () => {
  await openNewGoal();
  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.getByTestId("goal-title-input")).toHaveDisplayValue(
    /Read two novels/,
  );
});

test("the note of a planted goal can be edited", async () => {
  await renderApp({ data: { goals: [buildGoal()] } });
  await pressTestId("tab-goals");
  await pressTestId("goal-row");
  await pressButton("Edit goal");
  await typeText("goal-note-input", "Three runs a week");
  await pressButton("Save goal");

  expect(screen.getByText("Three runs a week")).toBeOnTheScreen();
});

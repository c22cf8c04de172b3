import { createRange } from "~/lib/collections";
import { addMilliseconds, DAY_MS } from "~/lib/time";
import { buildContext, buildData, buildGoal, NOW } from "~test/builders";

import { DEFAULT_DEADLINE_CHOICE } from "./goalDeadline";
import {
  abandonGoal,
  completeGoal,
  plantGoal,
  reconcileGoals,
} from "./goalTransitions";

const GOAL_VALUES = {
  id: "goal",
  title: "Read",
  note: "",
  seedId: "tulip",
  potId: "wicker",
  deadlineChoice: DEFAULT_DEADLINE_CHOICE,
};

test.each([
  [-1, "growing"],
  [0, "due"],
  [7 * DAY_MS, "due"],
  [7 * DAY_MS + 1, "failed"],
])("%i ms after its deadline a goal is %s", (offsetMs, expected) => {
  const goal = buildGoal();

  expect(
    reconcileGoals(
      buildData({ goals: [goal] }),
      addMilliseconds(goal.deadline, offsetMs),
    ).goals[0].state,
  ).toBe(expected);
});

test("a goal that failed under a wrong clock grows again once it is corrected", () => {
  const data = buildData({ goals: [buildGoal({ state: "failed" })] });

  expect(reconcileGoals(data, new Date(NOW)).goals[0].state).toBe("growing");
});

test.each(["growing", "failed", "abandoned", "completed"])(
  "a %s goal cannot be completed",
  (state) => {
    const data = buildData({ goals: [buildGoal({ id: "goal", state })] });

    expect(completeGoal(data, "goal", buildContext())).toBe(data);
  },
);

test("the fifth plant starts the second shelf", () => {
  const goals = createRange(5).map(() => buildGoal({ state: "due" }));
  const { greenhousePlants } = goals.reduce(
    (data, { id }) => completeGoal(data, id, buildContext()),
    buildData({ goals }),
  );

  expect(greenhousePlants.slice(3)).toMatchObject([
    { shelfIndex: 0, slotIndex: 3 },
    { shelfIndex: 1, slotIndex: 0 },
  ]);
});

test("giving up keeps the pot and does not refund the seed", () => {
  const inventory = ["tulip", "wicker"].map((itemId) => ({
    itemId,
    quantity: 1,
  }));
  const plantedData = plantGoal(
    buildData({ inventory }),
    GOAL_VALUES,
    buildContext(),
  );

  expect(abandonGoal(plantedData, "goal", buildContext()).inventory).toEqual([
    { itemId: "wicker", quantity: 1 },
  ]);
});

test("a seed that is not owned cannot be planted", () => {
  expect(() => plantGoal(buildData(), GOAL_VALUES, buildContext())).toThrow(
    "inventory has no tulip",
  );
});

test("the 101st active goal is refused", () => {
  const goals = createRange(100).map(() => buildGoal());

  expect(() =>
    plantGoal(buildData({ goals }), GOAL_VALUES, buildContext()),
  ).toThrow("active goal count exceeds 100");
});

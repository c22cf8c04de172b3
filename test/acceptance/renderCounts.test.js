import { screen } from "@testing-library/react-native";

import Text from "~/components/Text";
import { getSlotAt } from "~/domain/goals/greenhouse";
import { createRange } from "~/lib/collections";
import { MINUTE_MS, SECOND_MS } from "~/lib/time";
import { buildAlarm, buildGoal, NOW, WEEKDAYS } from "~test/builders";

import renderApp from "./renderApp";
import { pressTestId } from "./userActions";

// Every visible component renders Text, so its calls show what was rendered.
jest.mock("~/components/Text", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("~/components/Text").default),
}));

describe("on the alarm list", () => {
  async function getTextsRenderedDuring(durationMs) {
    const simulator = await renderApp({
      data: { alarms: [buildAlarm({ repeatDays: WEEKDAYS }), buildAlarm()] },
    });
    Text.mockClear();
    await simulator.advanceTime(durationMs);
    return Text.mock.calls.map(([{ children }]) => children);
  }

  test("a tick within a minute renders nothing", async () => {
    expect(await getTextsRenderedDuring(30 * SECOND_MS)).toEqual([]);
  });

  test("a new minute renders only the countdown", async () => {
    expect(await getTextsRenderedDuring(MINUTE_MS)).toEqual([
      "Next alarm in",
      "8 h 59 min",
      "Tomorrow at 07:00",
    ]);
  });
});

describe("with 500 completed goals", () => {
  const goals = createRange(500).map(() =>
    buildGoal({ state: "completed", completedAt: NOW }),
  );
  const greenhousePlants = goals.map(({ id, seedId, potId }, index) => ({
    id,
    goalId: id,
    seedId,
    potId,
    ...getSlotAt(index),
  }));

  test.each([
    ["tab-goals", "goal-row"],
    ["tab-greenhouse", "greenhouse-plant"],
  ])("%s mounts about a screenful", async (tabTestId, itemTestId) => {
    await renderApp({ data: { goals, greenhousePlants } });
    await pressTestId(tabTestId);

    expect(screen.getAllByTestId(itemTestId).length).toBeLessThanOrEqual(20);
  });
});

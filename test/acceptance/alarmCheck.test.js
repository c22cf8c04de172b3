import { screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";

import { SECOND_MS } from "~/lib/time";
import { buildAlarm } from "~test/builders";
import createFakeDiagnostics from "~test/fakes/diagnostics";

import renderApp from "./renderApp";
import { pressButton, pressElement, solveMathProblems } from "./userActions";

const data = { alarms: [buildAlarm()] };

test("each failing condition changes the verdict until its button fixes it", async () => {
  const simulator = await renderApp({ data });
  await pressButton("Alarm check");
  for (const conditionId of Object.keys(
    await simulator.services.diagnostics.getConditions(),
  )) {
    await simulator.setConditions({ [conditionId]: false });
    expect(screen.getByText("1 thing to fix")).toBeOnTheScreen();

    await pressElement(
      within(screen.getByTestId(`condition-${conditionId}`)).getByRole(
        "button",
      ),
    );
    expect(screen.getByText("Ready to wake you")).toBeOnTheScreen();
  }
});

test("denied location is no failure without a location alarm", async () => {
  await renderApp({ data, permissions: { location: "denied" } });
  await pressButton("Alarm check");

  expect(screen.getByText("Ready to wake you")).toBeOnTheScreen();
});

test("a failing condition shows on the alarm list", async () => {
  const simulator = await renderApp({ data });
  await simulator.setConditions({ notificationSound: false });

  expect(screen.getByText("Alarm notifications are silent")).toBeOnTheScreen();
});

describe("test alarm", () => {
  let simulator;

  beforeEach(async () => {
    simulator = await renderApp();
    await pressButton("Alarm check");
    await pressButton("Test alarm in 10 seconds");
  });

  test("is delivered like a real alarm with the app killed", async () => {
    await simulator.killApp();
    await simulator.advanceTime(10 * SECOND_MS);

    expect(await simulator.getDeliveredNotifications()).toMatchObject([
      { payload: { kind: "alarmOccurrence", sound: "ringtone" } },
    ]);
  });

  test("pays nothing", async () => {
    await simulator.advanceTime(10 * SECOND_MS);
    await solveMathProblems();

    expect(screen.getByText("Well done")).toBeOnTheScreen();
    expect(simulator.getState().data.coinTxns).toEqual([]);
  });
});

describe("bedside mode", () => {
  test("keeps the screen awake until it is left", async () => {
    const { controls } = (await renderApp({ data })).services.device;
    await pressButton("Bedside");
    expect(screen.getByText("Tomorrow at 07:00 · in 9 h")).toBeOnTheScreen();
    expect(controls.getStatus().isKeptAwake).toBe(true);

    await pressButton("Leave bedside mode");
    expect(controls.getStatus().isKeptAwake).toBe(false);
  });

  test("schedules reminders in case the app dies overnight", async () => {
    const simulator = await renderApp({ data });
    await pressButton("Bedside");

    expect(await simulator.getScheduledTimes("alarmReminder")).toHaveLength(5);
  });
});

test("a phone that mutes notifications explains silent mode from the first alarm until acknowledged", async () => {
  await renderApp({
    serviceOverrides: {
      diagnostics: createFakeDiagnostics({
        platform: Platform.OS,
        isMutedOnVibrate: true,
      }),
    },
  });
  await pressButton("Add alarm");
  await pressButton("Save alarm");
  expect(screen.getByText("Silent mode mutes alarms")).toBeOnTheScreen();

  await pressButton("Got it");
  expect(screen.queryByText("Silent mode mutes alarms")).toBeNull();
});

import { screen } from "@testing-library/react-native";

import { createRange } from "~/lib/collections";
import allowLoggedErrors from "~test/allowLoggedErrors";
import { buildAlarm, EVERY_DAY } from "~test/builders";

import renderApp from "./renderApp";
import {
  getButton,
  getDisplayedBalance,
  performAccessibilityAction,
  pressButton,
  pressRole,
  pressTestId,
} from "./userActions";

const data = { alarms: [buildAlarm({ label: "Work", repeatDays: EVERY_DAY })] };

test("the countdown across the spring clock change is in elapsed time", async () => {
  await renderApp({
    now: "2027-03-27T23:00",
    data: { alarms: [buildAlarm({ createdAt: "2027-03-27T21:00:00.000Z" })] },
  });

  expect(screen.getByText("7 h")).toBeOnTheScreen();
});

test("switching an alarm off cancels its notifications", async () => {
  const simulator = await renderApp({ data });
  await pressTestId("alarm-switch");

  expect(await simulator.getScheduledNotifications()).toEqual([]);
});

test("Undo restores an alarm deleted by screen reader", async () => {
  const simulator = await renderApp({ data });
  await performAccessibilityAction(getButton(/^Work at 07:00/), "delete");
  expect(screen.queryByTestId("alarm-row")).toBeNull();

  await pressButton("Undo");
  expect(screen.getByTestId("alarm-switch")).toBeChecked();
  expect(await simulator.getScheduledNotifications()).toHaveLength(7);
});

test("the 31st enabled alarm is refused with the limit", async () => {
  const alarms = [
    buildAlarm({ time: "05:00", enabled: false }),
    ...createRange(30).map(() => buildAlarm()),
  ];
  await renderApp({ data: { alarms } });
  await pressRole("switch", "Alarm at 05:00");

  expect(
    screen.getByText(/Up to 30 alarms can be on at once/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("switch", { name: "Alarm at 05:00" }),
  ).not.toBeChecked();
});

test("with notifications denied, the banner opens the system settings", async () => {
  const simulator = await renderApp({
    data,
    permissions: { notifications: "denied" },
  });
  await pressButton("Open settings");

  expect(simulator.services.device.controls.getStatus().settingsOpenCount).toBe(
    1,
  );
});

test("allowing notifications from the banner schedules the alarms", async () => {
  const simulator = await renderApp({
    data,
    permissions: { notifications: "undetermined" },
  });
  await pressButton("Allow notifications");

  expect(screen.queryByText("Notifications are off")).toBeNull();
  expect(await simulator.getScheduledNotifications()).toHaveLength(7);
});

test("a failed write is shown until a retry succeeds", async () => {
  allowLoggedErrors(/persistData failed/);
  const { services } = await renderApp({ data });
  services.storage.controls.setFailures({ write: true });
  await pressTestId("alarm-switch");
  expect(screen.getByText("Your changes aren’t saved yet")).toBeOnTheScreen();

  services.storage.controls.setFailures({ write: false });
  await pressButton("Try again");
  expect(screen.queryByText("Your changes aren’t saved yet")).toBeNull();
});

describe("killed at 07:01 and opened at 19:00", () => {
  let simulator;

  beforeEach(async () => {
    simulator = await renderApp({ data, now: "2027-01-11T07:01" });
    await pressButton(/^Snooze/);
    await simulator.killApp();
    await simulator.setTime("2027-01-11T19:00");
    await simulator.launchApp();
  });

  test("the alarm is missed, silent and unpaid", async () => {
    expect(screen.getByText("Work · Today at 07:00")).toBeOnTheScreen();
    expect(await simulator.getPlayingRingtoneId()).toBeNull();
    expect(getDisplayedBalance()).toBe("0");
  });

  test("Clear removes the notice", async () => {
    await pressButton("Clear");

    expect(screen.queryByText("Missed alarm")).toBeNull();
  });

  test("the next morning has 3 snoozes", async () => {
    await simulator.setTime("2027-01-12T07:00");

    expect(getButton(/^Snooze/)).toHaveTextContent(/3 left/);
  });
});

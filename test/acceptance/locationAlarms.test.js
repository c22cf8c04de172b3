import { screen } from "@testing-library/react-native";

import { createRange } from "~/lib/collections";
import { MINUTE_MS, SECOND_MS } from "~/lib/time";
import { buildAlarm, buildGeoAlarm, buildPosition } from "~test/builders";

import renderApp from "./renderApp";
import {
  doublePressElement,
  getButton,
  getDisplayedBalance,
  performAccessibilityAction,
  pressButton,
  pressRole,
  pressTestId,
  solveMathProblems,
} from "./userActions";

async function renderOneKilometerAway(geoAlarmOverrides, options) {
  const simulator = await renderApp({
    data: { geoAlarms: [buildGeoAlarm(geoAlarmOverrides)] },
    ...options,
  });
  await pressTestId("tab-location");
  await simulator.setPosition(buildPosition(1000));
  return simulator;
}

describe("arrival", () => {
  test("acceptance check 5: moving to 200 m notifies and rings, and dismissing pays 5", async () => {
    const simulator = await renderOneKilometerAway();
    await simulator.setPosition(buildPosition(200));
    expect(await simulator.getDeliveredNotifications()).toMatchObject([
      { payload: { kind: "arrival" } },
    ]);
    expect(
      screen.getByRole("heading", { name: "Central Station" }),
    ).toBeOnTheScreen();
    expect(await simulator.getPlayingRingtoneId()).toBe("first_light");

    await pressButton(/^Dismiss/);
    expect(await simulator.getPlayingRingtoneId()).toBeNull();
    expect(getDisplayedBalance()).toBe("5");
  });

  test("a double tap on Dismiss pays once", async () => {
    const simulator = await renderOneKilometerAway();
    await simulator.setPosition(buildPosition(200));
    await doublePressElement(getButton(/^Dismiss/));

    expect(getDisplayedBalance()).toBe("5");
  });

  test("a second arrival within 12 hours rings, pays nothing and says why", async () => {
    const simulator = await renderOneKilometerAway({
      repeating: true,
      lastAwardedAt: "2027-01-10T12:00:00.000Z",
    });
    await simulator.setPosition(buildPosition(200));
    expect(screen.getByText(/a place pays once in 12 hours/)).toBeOnTheScreen();

    await pressButton("Dismiss");
    expect(getDisplayedBalance()).toBe("0");
  });

  test("opened after more than 30 minutes, it is silent and still pays", async () => {
    const simulator = await renderOneKilometerAway();
    await simulator.killApp();
    await simulator.setPosition(buildPosition(200));
    await simulator.advanceTime(31 * MINUTE_MS);
    await simulator.launchApp();
    expect(await simulator.getPlayingRingtoneId()).toBeNull();

    await pressButton(/^Dismiss/);
    expect(getDisplayedBalance()).toBe("5");
  });

  test("the ring-by time rings without an arrival and pays nothing", async () => {
    const simulator = await renderOneKilometerAway({
      ringByTime: "23:00",
      ringByAt: "2027-01-10T22:00:00.000Z",
    });
    await simulator.setTime("2027-01-10T23:00");
    expect(await simulator.getPlayingRingtoneId()).toBe("first_light");

    await pressButton("Dismiss");
    expect(getDisplayedBalance()).toBe("0");
  });

  test("it comes before two open tasks, and each pays once", async () => {
    const alarms = [buildAlarm(), buildAlarm({ time: "07:01" })];
    const simulator = await renderApp({
      now: "2027-01-11T07:01",
      data: { alarms, geoAlarms: [buildGeoAlarm()] },
    });
    await simulator.setPosition(buildPosition(200));
    await pressButton(/^Dismiss/);
    await solveMathProblems(6);
    await pressButton("Continue");
    await pressButton("Continue");

    expect(getDisplayedBalance()).toBe("25");
  });

  test("it rings on another tab with only foreground access", async () => {
    const simulator = await renderOneKilometerAway(
      {},
      { permissions: { location: "whenInUse" } },
    );
    await pressTestId("tab-goals");
    await simulator.setPosition(buildPosition(200));

    expect(getButton(/^Dismiss/)).toBeOnTheScreen();
  });
});

describe("list", () => {
  test("an approach shows the distance and the time left", async () => {
    const simulator = await renderApp({
      data: { geoAlarms: [buildGeoAlarm()] },
    });
    await pressTestId("tab-location");
    await simulator.setPosition(buildPosition(12_600));
    await simulator.advanceTime(4 * SECOND_MS);
    await simulator.setPosition(buildPosition(12_520));

    expect(screen.getByText("13 km away · rings in 10 min")).toBeOnTheScreen();
  });

  test("the banner requests foreground access and then background access", async () => {
    const simulator = await renderOneKilometerAway(
      {},
      { permissions: { location: "undetermined" } },
    );
    await pressButton("Allow location");
    expect(
      screen.getByText("Works only while the app is open"),
    ).toBeOnTheScreen();

    await pressButton("Allow always");
    expect(simulator.services.location.controls.getRegions()).toHaveLength(1);
  });

  test("access that is revoked in the system settings makes the alarm inactive", async () => {
    const simulator = await renderOneKilometerAway();
    await simulator.setPermissions({ location: "denied" });

    expect(screen.getByTestId("location-row")).toHaveTextContent(/Inactive/);
  });

  test("the 21st enabled place is refused with the limit", async () => {
    const geoAlarms = [
      buildGeoAlarm({ name: "Airport", enabled: false }),
      ...createRange(20).map(() => buildGeoAlarm()),
    ];
    await renderOneKilometerAway({}, { data: { geoAlarms } });
    await pressRole("switch", "Airport");

    expect(
      screen.getByText(/Up to 20 places can be on at once/),
    ).toBeOnTheScreen();
  });

  test("Undo restores a deleted place", async () => {
    await renderOneKilometerAway();
    await performAccessibilityAction(getButton(/^Central Station/), "delete");
    expect(screen.queryByTestId("location-row")).toBeNull();

    await pressButton("Undo");
    expect(screen.getByTestId("location-switch")).toBeChecked();
  });
});

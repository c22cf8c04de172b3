import { screen } from "@testing-library/react-native";

import allowLoggedErrors from "~test/allowLoggedErrors";
import { buildAlarm } from "~test/builders";

import renderApp from "./renderApp";
import { pressButton, pressTestId } from "./userActions";

function FailingMap() {
  throw new Error("The map failed to render");
}

let simulator;

beforeEach(async () => {
  allowLoggedErrors(/The map failed to render/);
  simulator = await renderApp({
    data: { alarms: [buildAlarm()] },
    serviceOverrides: { TileMap: FailingMap },
  });
  await pressTestId("tab-location");
  await pressButton("Add place");
});

test("Try again returns from a render error to the alarm list", async () => {
  await pressButton("Try again");

  expect(screen.getByTestId("alarm-row")).toBeOnTheScreen();
});

test("an alarm shows its task after a render error", async () => {
  await simulator.setTime("2027-01-11T07:00");

  expect(screen.getByTestId("math-problem")).toBeOnTheScreen();
});

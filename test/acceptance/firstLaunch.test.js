import { screen } from "@testing-library/react-native";

import renderApp from "./renderApp";
import {
  getDisplayedBalance,
  pressButton,
  pressRole,
  pressTestId,
} from "./userActions";

function renderFreshInstall() {
  return renderApp({
    storageEntries: {},
    permissions: { notifications: "undetermined", location: "undetermined" },
  });
}

test("acceptance check 1: a fresh install has empty tabs, no coins, and the free seed and pot", async () => {
  await renderFreshInstall();
  await pressButton("Skip");
  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
  expect(getDisplayedBalance()).toBe("0");

  await pressTestId("tab-location");
  expect(
    screen.getByText("Mark a place you want to be warned about."),
  ).toBeOnTheScreen();
  await pressTestId("tab-goals");
  expect(screen.getByText("No goals yet")).toBeOnTheScreen();
  await pressTestId("tab-greenhouse");
  expect(
    screen.getByText("Complete a goal to fill your shelves."),
  ).toBeOnTheScreen();
  await pressTestId("tab-store");
  expect(screen.getByTestId("store-item-daisy")).toHaveTextContent(/Owned/);
  await pressRole("radio", "Pots");
  expect(screen.getByTestId("store-item-terracotta")).toHaveTextContent(
    /Owned/,
  );
});

test("the introduction explains notifications before it requests them", async () => {
  const simulator = await renderFreshInstall();
  await pressButton("Next");
  await pressButton("Next");
  expect(
    screen.getByText(/allow notifications so that alarms ring/),
  ).toBeOnTheScreen();
  expect(simulator.getState().notificationPermission.isGranted).toBe(false);

  await pressButton("Get started");
  expect(simulator.getState().notificationPermission.isGranted).toBe(true);
});

test("the introduction is shown only once", async () => {
  const simulator = await renderFreshInstall();
  await pressButton("Skip");
  await simulator.restartApp();

  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});

test("the splash screen hides once the app has loaded", async () => {
  const { services } = await renderFreshInstall();

  expect(services.device.controls.getStatus().isSplashScreenVisible).toBe(
    false,
  );
});

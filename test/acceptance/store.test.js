import { screen, within } from "@testing-library/react-native";

import { buildAlarm, buildCoinTxn } from "~test/builders";

import renderApp from "./renderApp";
import {
  doublePressElement,
  getDialogButton,
  getDisplayedBalance,
  pressButton,
  pressDialogButton,
  pressRole,
  pressTestId,
  solveMathProblems,
} from "./userActions";

async function openStoreWith40Coins() {
  const simulator = await renderApp({
    data: { alarms: [buildAlarm()], coinTxns: [buildCoinTxn({ amount: 40 })] },
  });
  await pressTestId("tab-store");
  return simulator;
}

const getItem = (itemId) => within(screen.getByTestId(`store-item-${itemId}`));

test("acceptance check 10: a pot that is 10 short can be bought and planted after earning 10", async () => {
  const simulator = await openStoreWith40Coins();
  await pressRole("radio", "Pots");
  expect(
    getItem("sailor-stripe").getByRole("button", { name: "10 short" }),
  ).toBeDisabled();

  await simulator.setTime("2027-01-11T07:00");
  await solveMathProblems();
  await pressButton("Continue");
  await pressButton("Buy Sailor stripe");
  await pressDialogButton("Buy");
  expect(getDisplayedBalance()).toBe("0");
  expect(getItem("sailor-stripe").getByText("Owned")).toBeOnTheScreen();

  await pressTestId("tab-goals");
  await pressButton("New goal");
  await pressRole("radio", "Sailor stripe");
  expect(screen.getByRole("radio", { name: "Sailor stripe" })).toBeChecked();
});

test("a double tap on Buy buys one seed", async () => {
  await openStoreWith40Coins();
  await pressButton("Buy Tulip");
  await doublePressElement(getDialogButton("Buy"));

  expect(getDisplayedBalance()).toBe("20");
});

test("a seed can be bought again", async () => {
  await openStoreWith40Coins();
  for (const expectedLabel of ["1 owned", "2 owned"]) {
    await pressButton("Buy Tulip");
    await pressDialogButton("Buy");

    expect(getItem("tulip").getByText(expectedLabel)).toBeOnTheScreen();
  }
});

test("cancelling the confirmation spends nothing", async () => {
  await openStoreWith40Coins();
  await pressButton("Buy Tulip");
  await pressDialogButton("Cancel");

  expect(getDisplayedBalance()).toBe("40");
});

import { screen } from "@testing-library/react-native";

import { addMilliseconds, SECOND_MS } from "~/lib/time";
import { buildAlarm, buildCoinTxn, buildRun } from "~test/builders";

import renderApp from "./renderApp";
import { pressButton, pressRole } from "./userActions";

function buildSolvedRun(localDate, durationSeconds) {
  const firedAt = new Date(`${localDate}T07:00`);
  const solveDurationMs = durationSeconds * SECOND_MS;
  return buildRun({
    firedAt,
    state: "solved",
    dismissedAt: addMilliseconds(firedAt, solveDurationMs).toISOString(),
    attempts: 3,
    solvedItemCount: 3,
    solvedItemSize: 3,
    solveDurationMs,
  });
}

beforeEach(async () => {
  await renderApp({
    data: {
      alarms: [buildAlarm()],
      alarmRuns: [
        ...["2026-12-21", "2026-12-22", "2026-12-23"].map((localDate) =>
          buildSolvedRun(localDate, 60),
        ),
        buildRun({ firedAt: "2026-12-24T07:00", state: "missed" }),
        buildSolvedRun("2027-01-01", 50),
        buildSolvedRun("2027-01-08", 30),
      ],
      coinTxns: [
        buildCoinTxn({ amount: 30, at: "2027-01-01T06:00:00.000Z" }),
        buildCoinTxn({ amount: -20, reason: "purchase", refId: "tulip" }),
      ],
      skillStatistics: {
        carrying: { attemptCount: 5, mastery: 0.3 },
        division: { attemptCount: 5, mastery: 0.9 },
      },
    },
  });
  await pressButton("2-day streak");
});

test("the best streak includes archived days", () => {
  expect(screen.getByTestId("streak-summary")).toHaveTextContent(
    /Your best is 3 days/,
  );
});

test("the time to get up is the median of the month", () => {
  expect(screen.getByText("40 s")).toBeOnTheScreen();
});

test("the calendar shows the mornings of an archived month", async () => {
  await pressButton("Previous month");

  expect(screen.getByLabelText("23 December, solved")).toBeOnTheScreen();
  expect(screen.getByLabelText("24 December, missed")).toBeOnTheScreen();
});

test("the trend chart has a text alternative", async () => {
  await pressRole("radio", "Skills");

  expect(
    screen.getByLabelText(
      "Chart of seconds per problem over 5 alarms, from 20 on 21 Dec 2026 to 10 on 8 Jan",
    ),
  ).toBeOnTheScreen();
});

test("the strongest and weakest skills are named", async () => {
  await pressRole("radio", "Skills");

  const [firstRow, lastRow] = screen.getAllByTestId("skill-row");
  expect(firstRow).toHaveTextContent(/DivisionStrongest/);
  expect(lastRow).toHaveTextContent(/CarryingWeakest/);
});

test("the coin history lists recent and archived transactions, newest first", async () => {
  await pressRole("radio", "Coins");

  const [firstRow, lastRow] = screen.getAllByTestId("coin-row");
  expect(firstRow).toHaveTextContent(/Tulip seed.*−20/);
  expect(lastRow).toHaveTextContent(/Alarm solved.*\+30/);
});

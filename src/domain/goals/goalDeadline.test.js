import { getDeadlineError, resolveDeadline } from "./goalDeadline";

test.each([
  ["2027-01-10T12:59", "Choose a deadline at least 1 hour from now."],
  ["2027-01-10T13:00", null],
  ["2028-01-10T12:00", null],
  ["2028-01-10T12:01", "Choose a deadline within 365 days."],
])(
  "at noon on 10 January 2027, the deadline %s has the error %j",
  (deadline, expected) => {
    expect(
      getDeadlineError(new Date(deadline), new Date("2027-01-10T12:00:30")),
    ).toBe(expected);
  },
);

test("one month from 31 January is 28 February", () => {
  expect(
    resolveDeadline({ preset: "month" }, new Date("2027-01-31T09:30:45")),
  ).toEqual(new Date("2027-02-28T09:30"));
});

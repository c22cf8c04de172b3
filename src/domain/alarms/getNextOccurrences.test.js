import occurrenceCases from "~test/fixtures/nextOccurrences.json";

import getNextOccurrences from "./getNextOccurrences";

test.each(occurrenceCases)(
  "$time on days $repeatDays after $now in $timeZone",
  ({ timeZone, now, time, repeatDays, expectedOccurrences }) => {
    setTimeZone(timeZone);

    expect(getNextOccurrences({ time, repeatDays }, new Date(now), 7)).toEqual(
      expectedOccurrences.map((isoString) => new Date(isoString)),
    );
  },
);

test("a weekly alarm keeps its local time across the autumn clock change", () => {
  const actual = getNextOccurrences(
    { time: "08:00", repeatDays: [1] },
    new Date("2027-10-26T12:00"),
    1,
  );

  expect(actual).toEqual([new Date("2027-11-01T07:00Z")]);
});

test("an occurrence exactly at now is past", () => {
  const actual = getNextOccurrences(
    { time: "07:00", repeatDays: [] },
    new Date("2027-01-11T07:00"),
    1,
  );

  expect(actual).toEqual([new Date("2027-01-12T07:00")]);
});

test("an occurrenceCount of 0 is rejected", () => {
  expect(() =>
    getNextOccurrences({ time: "07:00", repeatDays: [] }, new Date(), 0),
  ).toThrow("occurrenceCount must be at least 1, received 0");
});

test.each([
  "Europe/Berlin",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
])("4 days on and 4 off keep their dates in %s", (timeZone) => {
  setTimeZone(timeZone);
  const shiftPattern = {
    startDate: "2027-03-25",
    onDayCount: 4,
    offDayCount: 4,
  };
  const actual = getNextOccurrences(
    { time: "06:00", repeatDays: [], shiftPattern },
    new Date("2027-03-20T12:00"),
    8,
  );

  expect(actual.map((occurrence) => occurrence.getDate())).toEqual([
    25, 26, 27, 28, 2, 3, 4, 5,
  ]);
});

import { countEnabled, createRange } from "~/lib/collections";
import { buildAlarm, buildData, createId, EVERY_DAY } from "~test/builders";

import reconcileAlarms from "./reconcileAlarms";
import { getRingingRun } from "./runModel";

function reconcileAt(data, ...times) {
  return times.reduce(
    (current, time) => reconcileAlarms(current, new Date(time), createId),
    data,
  );
}

function markRunsSolved(data) {
  const solveRun = (run) =>
    run.state === "ringing" ? { ...run, state: "solved" } : run;
  return { ...data, alarmRuns: data.alarmRuns.map(solveRun) };
}

const getRunStates = (data) => data.alarmRuns.map((run) => run.state);
const buildAlarmData = (overrides) =>
  buildData({ alarms: [buildAlarm(overrides)] });
const buildDailyData = () => buildAlarmData({ repeatDays: EVERY_DAY });

test("returns the same object when nothing is due", () => {
  const data = buildDailyData();

  expect(reconcileAt(data, "2027-01-11T06:59:59")).toBe(data);
});

test("an occurrence creates one run however often it is reconciled", () => {
  const actual = reconcileAt(
    buildDailyData(),
    "2027-01-11T07:00",
    "2027-01-11T07:01",
  );

  expect(getRunStates(actual)).toEqual(["ringing"]);
});

test("a one-time alarm fires once and is disabled, also after a long absence", () => {
  const actual = reconcileAt(buildAlarmData(), "2027-03-01T07:10");

  expect(getRunStates(actual)).toEqual(["missed"]);
  expect(actual.alarms[0].enabled).toBe(false);
});

test.each([
  ["07:59:59", "ringing"],
  ["08:00:00", "missed"],
])("at %s a run of 07:00 is %s", (time, expected) => {
  expect(
    getRunStates(reconcileAt(buildDailyData(), `2027-01-11T${time}`)),
  ).toEqual([expected]);
});

test("a year of absence records one week of missed runs", () => {
  expect(
    reconcileAt(buildDailyData(), "2028-01-11T12:00").alarmRuns,
  ).toHaveLength(7);
});

describe("when the time zone moves west", () => {
  test("a solved occurrence does not ring again", () => {
    const solvedData = markRunsSolved(
      reconcileAt(buildDailyData(), "2027-01-11T07:00"),
    );
    setTimeZone("Europe/London");

    expect(getRunStates(reconcileAt(solvedData, "2027-01-11T07:00"))).toEqual([
      "solved",
    ]);
  });

  test("a missed occurrence whose local time lies ahead still rings", () => {
    const missedData = reconcileAt(buildDailyData(), "2027-01-11T08:15");
    setTimeZone("America/Los_Angeles");

    expect(
      getRunStates(
        reconcileAt(missedData, "2027-01-10T23:15", "2027-01-11T07:00"),
      ),
    ).toEqual(["ringing"]);
  });

  test("a one-time alarm set just after its time still rings the next day", () => {
    const data = buildAlarmData({ createdAt: "2027-01-11T06:30:00.000Z" });
    setTimeZone("Europe/London");

    expect(
      getRunStates(reconcileAt(data, "2027-01-11T12:00", "2027-01-12T07:00")),
    ).toEqual(["ringing"]);
  });
});

describe("when the clock moves back", () => {
  test("by hours, a solved occurrence does not ring again", () => {
    const solvedData = markRunsSolved(
      reconcileAt(buildDailyData(), "2027-01-11T07:00"),
    );

    expect(
      getRunStates(
        reconcileAt(solvedData, "2027-01-11T03:00", "2027-01-11T07:00"),
      ),
    ).toEqual(["solved"]);
  });

  test("by hours, a nap that it had passed still rings", () => {
    const data = buildAlarmData({
      kind: "nap",
      fixedAt: "2027-01-10T21:20:00.000Z",
    });

    expect(
      getRunStates(
        reconcileAt(
          data,
          "2027-01-11T01:00",
          "2027-01-10T22:01",
          "2027-01-10T22:20",
        ),
      ),
    ).toEqual(["ringing"]);
  });

  test("a one-time alarm is not enabled again beyond the limit of 30", () => {
    const missedData = reconcileAt(buildAlarmData(), "2027-01-11T12:00");
    const alarms = [
      ...missedData.alarms,
      ...createRange(30).map(() => buildAlarm()),
    ];

    expect(
      countEnabled(
        reconcileAt({ ...missedData, alarms }, "2027-01-10T23:00").alarms,
      ),
    ).toBe(30);
  });

  test("by seconds, a ringing run keeps ringing", () => {
    const actual = reconcileAt(
      buildDailyData(),
      "2027-01-11T07:00:01",
      "2027-01-11T06:59:58",
    );

    expect(getRunStates(actual)).toEqual(["ringing"]);
  });

  test.each([
    ["repeating", EVERY_DAY],
    ["one-time", []],
  ])("by a year, a %s alarm rings and has no missed runs", (_, repeatDays) => {
    const actual = reconcileAt(
      buildAlarmData({ repeatDays }),
      "2028-01-10T22:00",
      "2027-01-10T22:05",
      "2027-01-11T07:00",
    );

    expect(getRunStates(actual)).toEqual(["ringing"]);
  });

  test("by days, a run solved in the future does not block that morning", () => {
    const solvedData = markRunsSolved(
      reconcileAt(buildDailyData(), "2027-01-14T07:00"),
    );
    const actual = reconcileAt(
      solvedData,
      "2027-01-10T23:00",
      "2027-01-14T07:00",
    );

    expect(getRingingRun(actual)).toMatchObject({ localDate: "2027-01-14" });
  });
});

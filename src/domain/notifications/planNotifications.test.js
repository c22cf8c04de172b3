import { createRange } from "~/lib/collections";
import { getLocalTime, serializeTime } from "~/lib/time";
import {
  buildAlarm,
  buildData,
  buildRun,
  EVERY_DAY,
  NOW,
} from "~test/builders";

import planNotifications from "./planNotifications";

function createPlan(dataOverrides, needsAdvanceReminders = false) {
  return planNotifications(buildData(dataOverrides), new Date(NOW), {
    pendingLimit: 60,
    needsAdvanceReminders,
  });
}

function buildDailyAlarms(alarmCount) {
  return createRange(alarmCount).map((minute) =>
    buildAlarm({
      time: serializeTime({ hour: 7, minute }),
      repeatDays: EVERY_DAY,
    }),
  );
}

const filterByKind = (plan, kind) =>
  plan.filter(({ payload }) => payload.kind === kind);
const getLocalTimes = (plan) => plan.map(({ at }) => getLocalTime(at));

test("an inactive app has 5 reminders, 2 minutes apart, after the next occurrence", () => {
  const reminders = filterByKind(
    createPlan({ alarms: buildDailyAlarms(1) }, true),
    "alarmReminder",
  );

  expect(getLocalTimes(reminders)).toEqual([
    "07:02",
    "07:04",
    "07:06",
    "07:08",
    "07:10",
  ]);
});

test("only the three soonest alarms get reminders in advance", () => {
  expect(
    filterByKind(
      createPlan({ alarms: buildDailyAlarms(5) }, true),
      "alarmReminder",
    ),
  ).toHaveLength(15);
});

test("a snoozed run rings at the end of the snooze and has 5 reminders after it", () => {
  const run = buildRun({
    state: "snoozed",
    snoozeCount: 1,
    ringsAt: "2027-01-10T21:05:00.000Z",
  });

  expect(getLocalTimes(createPlan({ alarmRuns: [run] }))).toEqual([
    "22:05",
    "22:07",
    "22:09",
    "22:11",
    "22:13",
    "22:15",
  ]);
});

test("the reminders of 12 overlapping runs do not displace the next occurrence", () => {
  const plan = createPlan({
    alarms: buildDailyAlarms(1),
    alarmRuns: createRange(12).map(() => buildRun()),
  });

  expect(filterByKind(plan, "alarmOccurrence")).toHaveLength(1);
});

test("an empty label gets a default title", () => {
  expect(createPlan({ alarms: [buildAlarm()] })[0].payload.title).toBe("Alarm");
});

describe("with 30 daily alarms and an open run", () => {
  const run = buildRun();
  const plan = createPlan(
    { alarms: buildDailyAlarms(30), alarmRuns: [run] },
    true,
  );

  test("the plan fills the limit with distinct IDs", () => {
    expect(new Set(plan.map(({ id }) => id)).size).toBe(60);
  });

  test("the run keeps its reminders", () => {
    expect(
      plan.filter(({ payload }) => payload.subjectKey === run.occurrenceKey),
    ).toHaveLength(5);
  });

  test("every alarm keeps its next occurrence", () => {
    const occurrences = filterByKind(plan, "alarmOccurrence");

    expect(
      occurrences.filter(({ at }) => at.startsWith("2027-01-11")),
    ).toHaveLength(30);
  });

  test("one occurrence per alarm asks the user to open the app", () => {
    expect(
      plan.filter(({ payload }) => payload.body.includes("Open Earlybloom")),
    ).toHaveLength(30);
  });
});

import { createRange } from "~/lib/collections";
import { buildAlarm, buildContext, buildData, createId } from "~test/builders";

import { restoreAlarm, saveAlarm, setAlarmEnabled } from "./alarmTransitions";
import reconcileAlarms from "./reconcileAlarms";

const alarm = buildAlarm({ enabled: false });

test.each([
  ["saving", saveAlarm, { id: alarm.id }],
  ["enabling", setAlarmEnabled, { alarmId: alarm.id, enabled: true }],
  ["restoring", restoreAlarm, { ...alarm, enabled: true }],
])(
  "%s an alarm never rings for a time already past",
  (_, transition, input) => {
    const context = buildContext("2027-01-11T07:00:30");
    const data = transition(buildData({ alarms: [alarm] }), input, context);

    expect(data.alarms[0].enabled).toBe(true);
    expect(reconcileAlarms(data, context.now, createId).alarmRuns).toEqual([]);
  },
);

test("the 101st stored alarm is refused", () => {
  const alarms = createRange(100).map(() => buildAlarm({ enabled: false }));

  expect(() => saveAlarm(buildData({ alarms }), {}, buildContext())).toThrow(
    "alarm count exceeds 100",
  );
});

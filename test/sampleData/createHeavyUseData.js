import { EVERY_DAY } from "~test/builders";

import createSampleData from "./createSampleData";

const NOTE =
  "Three sessions a week, the long one on Saturday morning, and a full day of rest after each hard one.";

/** Heavy use: 3 alarm runs and 2 arrivals a day, and 1 goal a week with a 100-character note. */
export default function createHeavyUseData({ now, yearCount, seed }) {
  return createSampleData({
    now,
    seed,
    dayCount: Math.round(yearCount * 365.25),
    goalIntervalDays: 7,
    goals: [
      {
        title: "Keep to this week's training plan",
        note: NOTE,
        deadlineChoice: { preset: "week" },
      },
    ],
    alarms: [
      { time: "07:00", label: "Work", repeatDays: EVERY_DAY },
      {
        time: "14:00",
        label: "After lunch",
        repeatDays: EVERY_DAY,
        taskType: "memory",
        difficulty: "medium",
      },
      {
        time: "18:30",
        label: "Training",
        repeatDays: EVERY_DAY,
        taskType: "typing",
        difficulty: "hard",
      },
    ],
  });
}

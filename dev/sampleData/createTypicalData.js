import { buildGeoAlarm, WEEKDAYS } from "~test/builders";
import createSampleData from "~test/sampleData/createSampleData";

export const HOME_POSITION = { lat: 48.2489, lng: 11.6532 };

const GOAL_TITLES = [
  "Walk every day for a week",
  "Fix the bike",
  "Cook five new dinners",
  "Call the grandparents",
  "Learn 50 Spanish words",
  "Sort the photo library",
  "No phone after ten",
  "Learn to juggle",
  "Paint the hallway",
  "Clear out the garage",
  "File the tax return",
  "Swim 1 km without a break",
  "Write four postcards",
  "Plan the summer trip",
  "Read two novels",
  "Bake a sourdough loaf",
  "Send the thesis draft",
  "Update my portfolio",
  "Run my first 10 km",
  "Stretch every morning",
];

/** Two months of use. */
export default function createTypicalData(now) {
  const data = createSampleData({
    now,
    dayCount: 62,
    goalIntervalDays: 3,
    goals: GOAL_TITLES.map((title) => ({
      title,
      note: title.startsWith("Run")
        ? "Three runs a week, the long one on Saturday."
        : "",
      deadlineChoice: { preset: title.startsWith("Read") ? "month" : "week" },
    })),
    alarms: [
      { time: "07:00", label: "Work", repeatDays: WEEKDAYS },
      {
        time: "08:30",
        label: "Long run",
        repeatDays: [6],
        taskType: "memory",
        difficulty: "medium",
      },
      {
        time: "09:15",
        label: "Slow Sunday",
        repeatDays: [0],
        taskType: "typing",
      },
      { time: "11:45", label: "Airport", taskType: "typing", enabled: false },
    ],
  });
  const armedAt = data.alarms[0].createdAt;
  return {
    ...data,
    geoAlarms: [
      buildGeoAlarm({ armedAt, repeating: true }),
      buildGeoAlarm({
        armedAt,
        name: "Home",
        ...HOME_POSITION,
        radiusM: 300,
        repeating: true,
        state: "inside",
      }),
      buildGeoAlarm({
        armedAt,
        name: "Airport",
        lat: 48.3538,
        lng: 11.7861,
        radiusM: 2000,
        enabled: false,
        state: "done",
        lastTriggeredAt: armedAt,
      }),
    ],
  };
}

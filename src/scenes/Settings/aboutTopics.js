import {
  BASE_AWARDS,
  SNOOZE_PENALTY,
} from "~/domain/alarms/calculateAlarmAward";
import {
  ARRIVAL_AWARD,
  REPEAT_AWARD_INTERVAL_HOURS,
} from "~/domain/geoAlarms/arrivals";
import {
  BASE_GOAL_AWARD,
  MAX_AWARDED_DAY_COUNT,
} from "~/domain/goals/goalModel";

const ABOUT_TOPICS = [
  {
    title: "How coins work",
    icon: "circle-multiple-outline",
    rows: [
      {
        icon: "alarm",
        title: "Solve an alarm",
        description: `${BASE_AWARDS.easy} coins on easy, ${BASE_AWARDS.medium} on medium and ${BASE_AWARDS.hard} on hard. Each snooze takes off ${SNOOZE_PENALTY}.`,
      },
      {
        icon: "map-marker-radius-outline",
        title: "Arrive at a place",
        description: `${ARRIVAL_AWARD} coins. A place that rings every time pays once in ${REPEAT_AWARD_INTERVAL_HOURS} hours.`,
      },
      {
        icon: "sprout-outline",
        title: "Complete a goal",
        description: `${BASE_GOAL_AWARD} coins, plus 1 for each day it grew, for up to ${MAX_AWARDED_DAY_COUNT} days.`,
      },
      {
        icon: "storefront-outline",
        title: "Spend them",
        description: "A seed grows one goal. A pot is yours to keep.",
      },
    ],
  },
  {
    title: "Credits",
    icon: "heart-outline",
    rows: [
      { title: "Cities and regions", description: "GeoNames (CC BY 4.0)" },
      { title: "Airports", description: "OurAirports (public domain)" },
      {
        title: "Stations",
        description:
          "Trainline EU, citylines.co contributors and © OpenStreetMap contributors (ODbL 1.0); DB InfraGO (CC BY 4.0); DataMeet Indian railways (CC0); amtrak_stations, © 2018 Andrew Girling (MIT)",
      },
      {
        title: "Type and icons",
        description:
          "Open Sans (SIL Open Font License); Material Design Icons (Apache 2.0)",
      },
      {
        title: "Plants, pots and ringtones",
        description: "Made for Earlybloom",
      },
    ],
  },
];

export default ABOUT_TOPICS;

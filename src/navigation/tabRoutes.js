import AlarmList from "~/scenes/AlarmList";
import GoalList from "~/scenes/GoalList";
import Greenhouse from "~/scenes/Greenhouse";
import LocationList from "~/scenes/LocationList";
import Store from "~/scenes/Store";

/** The name of a tab is also its label and its header title. */
const TAB_ROUTES = [
  { name: "Alarms", icon: "alarm", component: AlarmList },
  { name: "Location", icon: "map-marker-radius", component: LocationList },
  { name: "Goals", icon: "sprout", component: GoalList },
  { name: "Greenhouse", icon: "greenhouse", component: Greenhouse },
  { name: "Store", icon: "storefront-outline", component: Store },
];

export default TAB_ROUTES;

import AlarmList from "~/scenes/AlarmList";

/** The name of a tab is also its label and its header title. */
const TAB_ROUTES = [{ name: "Alarms", icon: "alarm", component: AlarmList }];

export default TAB_ROUTES;

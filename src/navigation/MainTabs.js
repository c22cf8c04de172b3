import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import TabBar from "./TabBar";
import TAB_ROUTES from "./tabRoutes";
import useRequestedGoal from "./useRequestedGoal";

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
  useRequestedGoal();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_ROUTES.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

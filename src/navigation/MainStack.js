import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useTheme } from "react-native-paper";

import IconButton from "~/components/IconButton";
import AlarmEditor from "~/scenes/AlarmEditor";
import Bedside from "~/scenes/Bedside";
import Diagnostics from "~/scenes/Diagnostics";
import GoalDetail from "~/scenes/GoalDetail";
import GoalEditor from "~/scenes/GoalEditor";
import LocationEditor from "~/scenes/LocationEditor";
import Practice from "~/scenes/Practice";
import Settings from "~/scenes/Settings";
import Statistics from "~/scenes/Statistics";

import Header from "./Header";
import MainTabs from "./MainTabs";
import TabHeaderActions from "./TabHeaderActions";
import TAB_ROUTES from "./tabRoutes";

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  header: (props) => <Header {...props} />,
  headerMode: "screen",
  cardStyle: { flex: 1 },
};

function getTabsOptions({ route }) {
  return {
    title: getFocusedRouteNameFromRoute(route) ?? TAB_ROUTES[0].name,
    headerRight: () => <TabHeaderActions />,
  };
}

function getGoalDetailOptions({ navigation, route }) {
  return {
    title: "Goal",
    headerRight: () => (
      <IconButton
        icon="pencil-outline"
        label="Edit goal"
        color="onSky"
        onPress={() => navigation.navigate("GoalEditor", route.params)}
      />
    ),
  };
}

/** An editor has route parameters only when it edits an existing record. */
function createEditorOptions(noun, options) {
  return ({ route }) => ({
    title: `${route.params ? "Edit" : "New"} ${noun}`,
    ...options,
  });
}

export default function MainStack() {
  const { colors, dark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen
          name="Tabs"
          component={MainTabs}
          options={getTabsOptions}
        />
        <Stack.Screen
          name="AlarmEditor"
          component={AlarmEditor}
          options={createEditorOptions("alarm")}
        />
        <Stack.Screen
          name="LocationEditor"
          component={LocationEditor}
          // The iOS back swipe would compete with the map and the slider.
          options={createEditorOptions("place", { gestureEnabled: false })}
        />
        <Stack.Screen
          name="GoalEditor"
          component={GoalEditor}
          options={createEditorOptions("goal")}
        />
        <Stack.Screen
          name="GoalDetail"
          component={GoalDetail}
          options={getGoalDetailOptions}
        />
        <Stack.Screen
          name="Settings"
          component={Settings}
          options={{ title: "Settings" }}
        />
        <Stack.Screen
          name="Statistics"
          component={Statistics}
          options={{ title: "Progress" }}
        />
        <Stack.Screen
          name="Diagnostics"
          component={Diagnostics}
          options={{ title: "Alarm check" }}
        />
        <Stack.Group
          screenOptions={{
            headerShown: false,
            animation: "fade",
            gestureEnabled: false,
          }}
        >
          <Stack.Screen name="Practice" component={Practice} />
          <Stack.Screen name="Bedside" component={Bedside} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useTheme } from "react-native-paper";

import AlarmEditor from "~/scenes/AlarmEditor";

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

/** An editor has route parameters only when it edits an existing record. */
function createEditorOptions(noun) {
  return ({ route }) => ({ title: `${route.params ? "Edit" : "New"} ${noun}` });
}

export default function MainStack() {
  const { colors, dark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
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
      </Stack.Navigator>
    </NavigationContainer>
  );
}

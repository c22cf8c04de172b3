import { GestureHandlerRootView } from "react-native-gesture-handler";

import AppContext from "~/hooks/AppContext";

import AppContent from "./AppContent";

/** Renders app, the result of createApp. The entry point provides the safe area insets. */
export default function AppRoot({ app }) {
  return (
    <GestureHandlerRootView>
      <AppContext value={app}>
        <AppContent />
      </AppContext>
    </GestureHandlerRootView>
  );
}

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { SafeAreaProvider } from "react-native-safe-area-context";

import AppRoot from "~/app/AppRoot";
import createApp from "~/app/createApp";
import reloadOnTimeZoneChange from "~/services/clock/reloadOnTimeZoneChange";
import createServices from "~/services/createServices";

preventAutoHideAsync();

// A headless start evaluates this file and mounts nothing, so the background handlers
// must be registered here, at module scope. createServices and createApp do that.
const services = createServices();
reloadOnTimeZoneChange(services.appState);
const app = createApp(services);

registerRootComponent(function Earlybloom() {
  return (
    <SafeAreaProvider>
      <AppRoot app={app} />
    </SafeAreaProvider>
  );
});

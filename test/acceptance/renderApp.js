import { act, renderAsync } from "@testing-library/react-native";
import { useSyncExternalStore } from "react";
import { Platform } from "react-native";

import AppRoot from "~/app/AppRoot";
import launchSimulator from "~test/launchSimulator";

const TRANSITION_DURATION_MS = 600;

let currentSimulator;

function MountedApp({ simulator }) {
  const app = useSyncExternalStore(simulator.onChange, simulator.getMountedApp);
  return app && <AppRoot app={app} />;
}

/** Waits for storage, device synchronization and screen transitions. */
export async function waitForApp() {
  await act(async () => currentSimulator.getApp()?.waitUntilIdle());
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
}

function wrapInAct(command) {
  return async (...inputs) => {
    await act(() => command(...inputs));
    await waitForApp();
  };
}

/** Renders the real app on a simulated phone. Takes and returns what launchSimulator does. */
export default async function renderApp(options) {
  const simulator = await launchSimulator({
    platform: Platform.OS,
    ...options,
  });
  currentSimulator = simulator;
  await renderAsync(<MountedApp simulator={simulator} />);
  await waitForApp();

  const commands = Object.fromEntries(
    [...simulator.commandNames, "runAction"].map((name) => [
      name,
      wrapInAct(simulator[name]),
    ]),
  );
  async function restartApp() {
    await commands.killApp();
    await commands.launchApp();
  }
  return { ...simulator, ...commands, restartApp };
}

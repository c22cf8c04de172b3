import { buildData, buildStorageEntries, NOW } from "./builders";
import createSimulator from "./fakes/createSimulator";

/** Launches the app without UI on a simulated phone that has data in storage. */
export default async function launchSimulator({
  data,
  ...simulatorOptions
} = {}) {
  const simulator = createSimulator({
    now: NOW,
    platform: "ios",
    storageEntries: buildStorageEntries(buildData(data)),
    ...simulatorOptions,
  });
  await simulator.launchApp();
  const getState = () => simulator.getApp().store.getState();

  return {
    ...simulator,
    getState,
    /** Calls a store action and resolves to its result once the app is idle. */
    async runAction(actionName, input) {
      const result = await getState()[actionName](input);
      await simulator.getApp().waitUntilIdle();
      return result;
    },
    async restartApp() {
      await simulator.killApp();
      await simulator.launchApp();
    },
    async getScheduledTimes(kind) {
      const notifications = await simulator.getScheduledNotifications();
      return notifications
        .filter(({ payload }) => payload.kind === kind)
        .map(({ at }) => new Date(at));
    },
  };
}

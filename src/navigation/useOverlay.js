import { getAwakePromptTime, isAwakeCheck } from "~/domain/alarms/awakeCheck";
import { getRingingRun } from "~/domain/alarms/runModel";
import { getCurrentArrival } from "~/domain/geoAlarms/arrivals";
import useAppStore from "~/hooks/useAppStore";
import useClockValue from "~/hooks/useClockValue";
import Arrival from "~/scenes/Arrival";
import AwakeCheck from "~/scenes/AwakeCheck";
import Onboarding from "~/scenes/Onboarding";
import Reward from "~/scenes/Reward";
import Ringing from "~/scenes/Ringing";

/** Returns the scene that covers the navigator, with a key that identifies it, or null. */
export default function useOverlay() {
  const { arrival, run, awakeCheck, reward, onboardingDone } = useAppStore(
    ({ data }) => ({
      arrival: getCurrentArrival(data),
      run: getRingingRun(data),
      awakeCheck: data.alarms.find(isAwakeCheck),
      reward: data.pendingRewards[0],
      onboardingDone: data.settings.onboardingDone,
    }),
  );
  const isAwakePromptDue = useClockValue(
    (now) => awakeCheck !== undefined && now >= getAwakePromptTime(awakeCheck),
  );

  if (arrival) {
    return <Arrival key={arrival.id} arrival={arrival} />;
  }
  if (run) {
    return <Ringing key={run.id} run={run} />;
  }
  if (isAwakePromptDue) {
    return <AwakeCheck key={awakeCheck.id} awakeCheck={awakeCheck} />;
  }
  if (reward) {
    return <Reward key={`reward:${reward.refId}`} reward={reward} />;
  }
  return onboardingDone ? null : <Onboarding key="onboarding" />;
}

import { getRingingRun } from "~/domain/alarms/runModel";
import Reward from "~/scenes/Reward";
import Ringing from "~/scenes/Ringing";

/** Returns { Scene, key, ...props } of the scene that covers the navigator, or null. */
export default function selectOverlay({ data }) {
  const run = getRingingRun(data);
  if (run) {
    return { Scene: Ringing, key: run.id, run };
  }
  const [reward] = data.pendingRewards;
  if (reward) {
    return { Scene: Reward, key: reward.refId, reward };
  }
  return null;
}

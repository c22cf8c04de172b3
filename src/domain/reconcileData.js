import reconcileAlarms from "./alarms/reconcileAlarms";
import { reconcileArrivals } from "./geoAlarms/arrivals";
import { reconcileGoals } from "./goals/goalTransitions";

/** Applies every change that the passage of time causes. Returns data itself if there is none. */
export default function reconcileData(data, { now, createId }) {
  return reconcileGoals(
    reconcileArrivals(reconcileAlarms(data, now, createId), now),
    now,
  );
}

import reconcileAlarms from "./alarms/reconcileAlarms";

/** Applies every change that the passage of time causes. Returns data itself if there is none. */
export default function reconcileData(data, { now, createId }) {
  return reconcileAlarms(data, now, createId);
}

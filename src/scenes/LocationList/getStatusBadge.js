import { getDistanceM } from "~/domain/geoAlarms/geometry";
import getLocationStatus from "~/domain/geoAlarms/getLocationStatus";
import {
  estimateApproachMs,
  getLatestPosition,
} from "~/domain/geoAlarms/motion";
import { formatDate, formatDistance, formatDuration } from "~/lib/format";

function formatProximity(geoAlarm, motion, now) {
  const position = getLatestPosition(motion);
  if (!position) {
    return null;
  }
  const distance = `${formatDistance(getDistanceM(position, geoAlarm))} away`;
  const approachMs = estimateApproachMs(motion, geoAlarm, now);
  return approachMs === null
    ? distance
    : `${distance} · rings in ${formatDuration(approachMs)}`;
}

/** Returns the Badge props that summarize geoAlarm. */
export default function getStatusBadge(
  geoAlarm,
  { locationPermission, motion },
  now,
) {
  if (!geoAlarm.enabled) {
    const label =
      geoAlarm.state === "done"
        ? `Rang ${formatDate(geoAlarm.lastTriggeredAt, now)}`
        : "Off";
    return { label, tone: "neutral" };
  }
  const status = getLocationStatus(locationPermission);
  if (status === "inactive") {
    return { label: "Inactive", tone: "error" };
  }
  if (geoAlarm.state !== "armed") {
    return {
      label: "Rings when you return",
      tone: status === "active" ? "primary" : "warning",
    };
  }
  const proximity = formatProximity(geoAlarm, motion, now);
  return status === "active"
    ? { label: proximity ?? "Active", tone: "success" }
    : {
        label: ["Only while open", proximity].filter(Boolean).join(" · "),
        tone: "warning",
      };
}

import { useMemo } from "react";

import { MINUTE_MS } from "~/lib/time";

import useClockValue from "./useClockValue";

/** Returns the current Date rounded down to resolutionMs, and re-renders when that changes. */
export default function useCurrentTime(resolutionMs = MINUTE_MS) {
  const timestamp = useClockValue(
    (now) => Math.floor(now / resolutionMs) * resolutionMs,
  );
  return useMemo(() => new Date(timestamp), [timestamp]);
}

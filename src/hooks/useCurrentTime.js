import { useMemo, useSyncExternalStore } from "react";

import { MINUTE_MS } from "~/lib/time";

import useServices from "./useServices";

/** Returns the current Date rounded down to resolutionMs, and re-renders when that changes. */
export default function useCurrentTime(resolutionMs = MINUTE_MS) {
  const { clock } = useServices();
  const timestamp = useSyncExternalStore(
    clock.onTick,
    () => Math.floor(clock.getNow() / resolutionMs) * resolutionMs,
  );
  return useMemo(() => new Date(timestamp), [timestamp]);
}

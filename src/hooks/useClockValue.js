import { useSyncExternalStore } from "react";

import useServices from "./useServices";

/** Returns the primitive getValue(now), and re-renders only on the ticks that change it. */
export default function useClockValue(getValue) {
  const { clock } = useServices();
  return useSyncExternalStore(clock.onTick, () => getValue(clock.getNow()));
}

import { useSyncExternalStore } from "react";

import useServices from "./useServices";

export default function useIsOnline() {
  const { network } = useServices();
  return useSyncExternalStore(network.onChange, network.isOnline);
}

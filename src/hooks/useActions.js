import { useContext } from "react";

import AppContext from "./AppContext";

/** Returns the store's actions, which never change. Read state with useAppStore. */
export default function useActions() {
  return useContext(AppContext).store.getInitialState();
}

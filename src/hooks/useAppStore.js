import { useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import AppContext from "./AppContext";

/** Results are compared shallowly, so selector may return a new array or object of stored values. */
export default function useAppStore(selector) {
  return useStore(useContext(AppContext).store, useShallow(selector));
}

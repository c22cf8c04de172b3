import { useContext } from "react";

import AppContext from "./AppContext";

export default function useServices() {
  return useContext(AppContext).services;
}

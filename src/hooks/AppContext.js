import { createContext } from "react";

/** Holds the result of createApp. */
const AppContext = createContext(null);

export default AppContext;

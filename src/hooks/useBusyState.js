import { useState } from "react";

/** Returns [isBusy, runWhileBusy]. isBusy is true until the async function given to runWhileBusy ends. */
export default function useBusyState() {
  const [isBusy, setBusy] = useState(false);

  function runWhileBusy(operation) {
    setBusy(true);
    return operation().finally(() => setBusy(false));
  }

  return [isBusy, runWhileBusy];
}

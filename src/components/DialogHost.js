import { createContext, useState } from "react";
import { Portal } from "react-native-paper";

import CoverableView from "./CoverableView";

/** Holds the state setter of the number of open dialogs. */
export const DialogCountContext = createContext(null);

/** Shows the dialogs of children above them. Paper's dialogs are not modal for TalkBack by themselves. */
export default function DialogHost({ children }) {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <Portal.Host>
        <CoverableView isCovered={dialogCount > 0}>{children}</CoverableView>
      </Portal.Host>
    </DialogCountContext>
  );
}

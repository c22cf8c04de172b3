import { StatusBar } from "expo-status-bar";

import DialogHost from "~/components/DialogHost";
import NoticeSnackbar from "~/containers/NoticeSnackbar";
import useAppStore from "~/hooks/useAppStore";
import Recovery from "~/scenes/Recovery";

import MainStack from "./MainStack";
import OverlayHost from "./OverlayHost";

export default function RootNavigation() {
  const hasHydrationFailed = useAppStore(
    (state) => state.hydrationStatus === "failed",
  );
  const archiveId = useAppStore((state) => state.archiveId);
  if (hasHydrationFailed) {
    return (
      <DialogHost>
        <Recovery />
        <NoticeSnackbar />
      </DialogHost>
    );
  }
  return (
    <OverlayHost>
      <DialogHost>
        <StatusBar style="light" />
        {/* The key closes every screen when a restore or reset replaces the data under it. */}
        <MainStack key={archiveId} />
        <NoticeSnackbar />
      </DialogHost>
    </OverlayHost>
  );
}

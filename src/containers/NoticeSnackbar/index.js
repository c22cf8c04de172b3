import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import useAnnouncement from "~/components/useAnnouncement";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import { TILE_RADIUS } from "~/theme/metrics";

import ERROR_MESSAGES from "./errorMessages";

export default function NoticeSnackbar() {
  const notice = useAppStore((state) => state.notice);
  const { dismissNotice } = useActions();
  const message = notice?.message ?? ERROR_MESSAGES[notice?.errorCode];
  useAnnouncement(message);
  if (!notice) {
    return null;
  }
  const undoAction = {
    label: "Undo",
    onPress: notice.onUndo,
    contentStyle: styles.action,
  };
  return (
    <Snackbar
      key={notice.id}
      visible
      action={notice.onUndo && undoAction}
      style={styles.snackbar}
      wrapperStyle={styles.wrapper}
      onDismiss={() => dismissNotice(notice.id)}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and a floating button above it.
  wrapper: { bottom: 140, paddingHorizontal: 8 },
  snackbar: { borderRadius: TILE_RADIUS },
  action: { minHeight: 44 },
});

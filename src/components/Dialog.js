import { useContext, useEffect } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Dialog as PaperDialog, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "./Button";
import { DialogCountContext } from "./DialogHost";
import Row from "./Row";
import Text from "./Text";
import useAnnouncement from "./useAnnouncement";

/** Visible while mounted. actions is an array of Button props. */
export default function Dialog({ title, actions, onDismiss, children }) {
  const setDialogCount = useContext(DialogCountContext);
  const insets = useSafeAreaInsets();
  // A number, because on iOS Paper applies a percentage to the dialog's own height.
  const maxHeight =
    0.9 * (useWindowDimensions().height - insets.top - insets.bottom);
  useAnnouncement(title);
  useEffect(() => {
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [setDialogCount]);
  return (
    <Portal>
      <PaperDialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, { maxHeight }]}
      >
        <ScrollView
          testID="dialog-content"
          contentContainerStyle={styles.content}
          style={styles.scroll}
        >
          {title && (
            <Text role="heading" variant="titleLarge">
              {title}
            </Text>
          )}
          {children}
        </ScrollView>
        <Row testID="dialog-actions" canWrap style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              variant="text"
              isSmall
              style={styles.action}
              {...action}
            />
          ))}
        </Row>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: 16 },
  scroll: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: 24 },
  actions: { justifyContent: "flex-end", padding: 16 },
  action: { paddingHorizontal: 18 },
});

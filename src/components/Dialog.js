import { ScrollView, StyleSheet } from "react-native";
import { Dialog as PaperDialog, Portal } from "react-native-paper";

import Button from "./Button";
import Row from "./Row";
import Text from "./Text";

/** Visible while mounted. actions is an array of Button props. */
export default function Dialog({ title, actions, onDismiss, children }) {
  return (
    <Portal>
      <PaperDialog visible onDismiss={onDismiss} style={styles.dialog}>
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
  dialog: { maxHeight: "90%", marginHorizontal: 16 },
  scroll: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: 24 },
  actions: { justifyContent: "flex-end", padding: 16 },
  action: { paddingHorizontal: 18 },
});

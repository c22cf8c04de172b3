import { StyleSheet } from "react-native";

import IconButton from "~/components/IconButton";
import useDialog from "~/hooks/useDialog";

import SuspensionDialog from "./SuspensionDialog";

export default function SuspensionButton({ alarm, alarmName }) {
  const { isOpen, openDialog, closeDialog } = useDialog();
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`Skip or pause ${alarmName}`}
        style={styles.button}
        onPress={openDialog}
      />
      {isOpen && (
        <SuspensionDialog
          alarm={alarm}
          title={alarmName}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Beside the switch of the card.
  button: { position: "absolute", top: 20, right: 64 },
});

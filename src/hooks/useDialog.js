import { useState } from "react";
import { Keyboard } from "react-native";

/** Tracks whether a dialog is open. Opening it hides the keyboard. */
export default function useDialog() {
  const [isOpen, setOpen] = useState(false);
  return {
    isOpen,
    openDialog() {
      Keyboard.dismiss();
      setOpen(true);
    },
    closeDialog: () => setOpen(false),
  };
}

import Dialog from "./Dialog";
import Text from "./Text";

export default function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isCancelLast = false,
  onConfirm,
  onCancel,
  children,
}) {
  const actions = [
    { label: cancelLabel, onPress: onCancel },
    {
      label: confirmLabel,
      variant: isDestructive ? "destructive" : "filled",
      onPress: onConfirm,
    },
  ];
  return (
    <Dialog
      title={title}
      actions={isCancelLast ? actions.reverse() : actions}
      onDismiss={onCancel}
    >
      {children}
      <Text variant="bodyLarge" color="onSurfaceVariant">
        {message}
      </Text>
    </Dialog>
  );
}

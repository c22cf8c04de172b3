import { useController } from "react-hook-form";

import ringtones from "~/assets/ringtones/ringtones.json";
import Dialog from "~/components/Dialog";
import ListRow from "~/components/ListRow";
import RingtoneList from "~/containers/RingtoneList";
import useAppStore from "~/hooks/useAppStore";
import useDialog from "~/hooks/useDialog";
import { findById } from "~/lib/collections";

export default function RingtoneField() {
  const { field } = useController({ name: "ringtoneId" });
  const defaultRingtoneId = useAppStore(
    ({ data }) => data.settings.defaultRingtoneId,
  );
  const { isOpen, openDialog, closeDialog } = useDialog();
  const { name } = findById(ringtones, field.value ?? defaultRingtoneId);

  return (
    <>
      <ListRow
        icon="music-note"
        title="Ringtone"
        value={field.value ? name : `Default (${name})`}
        onPress={openDialog}
      />
      {isOpen && (
        <Dialog
          title="Ringtone"
          actions={[{ label: "Done", variant: "filled", onPress: closeDialog }]}
          onDismiss={closeDialog}
        >
          <RingtoneList
            value={field.value}
            defaultRingtoneId={defaultRingtoneId}
            onChange={field.onChange}
          />
        </Dialog>
      )}
    </>
  );
}

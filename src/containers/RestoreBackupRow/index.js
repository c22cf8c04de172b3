import moment from "moment";
import { useState } from "react";

import ConfirmationDialog from "~/components/ConfirmationDialog";
import Dialog from "~/components/Dialog";
import ListRow from "~/components/ListRow";
import Text from "~/components/Text";
import useActions from "~/hooks/useActions";
import useBusyState from "~/hooks/useBusyState";

import BackupComparison from "./BackupComparison";
import describeBackupError from "./describeBackupError";

export default function RestoreBackupRow() {
  const { pickBackup, restoreBackup } = useActions();
  const [isBusy, runWhileBusy] = useBusyState();
  const [backup, setBackup] = useState(null);
  const [error, setError] = useState(null);
  const clearError = () => setError(null);

  function handleConfirm() {
    setBackup(null);
    runWhileBusy(() => restoreBackup(backup));
  }

  return (
    <>
      <ListRow
        icon="tray-arrow-down"
        title="Restore a backup"
        isBusy={isBusy}
        onPress={() =>
          runWhileBusy(() => pickBackup().then(setBackup, setError))
        }
      />
      {backup && (
        <ConfirmationDialog
          title="Replace your data?"
          message={`Everything in Earlybloom will be replaced by the backup from ${moment(backup.exportedAt).format("D MMMM YYYY")}.`}
          confirmLabel="Replace"
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setBackup(null)}
        >
          <BackupComparison backupData={backup.data} />
        </ConfirmationDialog>
      )}
      {error && (
        <Dialog
          title="This file can’t be restored"
          actions={[{ label: "Close", onPress: clearError }]}
          onDismiss={clearError}
        >
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {describeBackupError(error)} Nothing was changed.
          </Text>
        </Dialog>
      )}
    </>
  );
}

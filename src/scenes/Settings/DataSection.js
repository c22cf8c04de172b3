import ListCard from "~/components/ListCard";
import ListRow from "~/components/ListRow";
import SectionTitle from "~/components/SectionTitle";
import ResetDataRow from "~/containers/ResetDataRow";
import RestoreBackupRow from "~/containers/RestoreBackupRow";
import useActions from "~/hooks/useActions";
import useBusyState from "~/hooks/useBusyState";

export default function DataSection() {
  const { exportBackup } = useActions();
  const [isBusy, runWhileBusy] = useBusyState();
  return (
    <>
      <SectionTitle>Your data</SectionTitle>
      <ListCard>
        <ListRow
          icon="tray-arrow-up"
          title="Save a backup"
          description="One file with everything, including your saved places. Keep it private."
          isBusy={isBusy}
          onPress={() => runWhileBusy(exportBackup)}
        />
        <RestoreBackupRow />
        <ResetDataRow />
      </ListCard>
    </>
  );
}

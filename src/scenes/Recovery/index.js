import GradientScreen from "~/components/GradientScreen";
import ListCard from "~/components/ListCard";
import ListRow from "~/components/ListRow";
import PlantEmptyState from "~/components/PlantEmptyState";
import ResetDataRow from "~/containers/ResetDataRow";
import RestoreBackupRow from "~/containers/RestoreBackupRow";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";

const DAMAGED_DATA_TEXT = {
  title: "Your data looks damaged",
  advice: "A backup can bring it back.",
};
const TEXTS_BY_ERROR_CODE = {
  readFailed: {
    title: "Your data couldn’t be opened",
    advice: "Restarting your phone often helps.",
  },
  newerVersion: {
    title: "Your data is from a newer Earlybloom",
    advice: "Update the app to open it.",
  },
};

export default function Recovery() {
  const errorCode = useAppStore((state) => state.hydrationErrorCode);
  const { exportRawData, retryHydration } = useActions();
  const { title, advice } = TEXTS_BY_ERROR_CODE[errorCode] ?? DAMAGED_DATA_TEXT;
  return (
    <GradientScreen gradient="rewardGradient">
      <PlantEmptyState
        plant={{ seedId: "orchid", potId: "mint-scallop", stage: "sprout" }}
        title={title}
        message={`${advice} Nothing was erased, and alarms that were already set still ring.`}
        action={{
          label: "Try again",
          icon: "refresh",
          onPress: retryHydration,
        }}
      />
      <ListCard>
        <ListRow
          icon="file-export-outline"
          title="Export the raw data"
          description="An exact copy, including your saved places"
          onPress={exportRawData}
        />
        <RestoreBackupRow />
        <ResetDataRow />
      </ListCard>
    </GradientScreen>
  );
}

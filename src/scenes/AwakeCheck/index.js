import Button from "~/components/Button";
import GradientScreen from "~/components/GradientScreen";
import PlantEmptyState from "~/components/PlantEmptyState";
import useActions from "~/hooks/useActions";
import useBackPress from "~/hooks/useBackPress";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatShortDuration } from "~/lib/format";
import { getElapsedMs, SECOND_MS } from "~/lib/time";

export default function AwakeCheck({ awakeCheck }) {
  const { cancelTransientAlarm } = useActions();
  const remainingMs = getElapsedMs(
    useCurrentTime(SECOND_MS),
    awakeCheck.fixedAt,
  );
  useBackPress();
  return (
    <GradientScreen
      gradient="rewardGradient"
      footer={
        <Button
          icon="white-balance-sunny"
          label="I’m awake"
          onPress={() => cancelTransientAlarm(awakeCheck.id)}
        />
      }
    >
      <PlantEmptyState
        plant={{ seedId: "sunflower", potId: "sleepy-cat", stage: "young" }}
        title="Still awake?"
        message={`Without an answer, the alarm rings again in ${formatShortDuration(remainingMs)}.`}
        isProminent
      />
    </GradientScreen>
  );
}

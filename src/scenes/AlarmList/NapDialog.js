import Dialog from "~/components/Dialog";
import OptionTile from "~/components/OptionTile";
import Row from "~/components/Row";
import Text from "~/components/Text";
import useActions from "~/hooks/useActions";
import { MINUTE_MS } from "~/lib/time";

const NAP_MINUTE_COUNTS = [10, 20, 30, 60];

export default function NapDialog({ onDismiss }) {
  const { addTransientAlarm } = useActions();

  // The fixed ID makes a new nap replace the one in progress.
  function startNap(minuteCount) {
    onDismiss();
    addTransientAlarm({
      id: "nap",
      kind: "nap",
      label: "Nap",
      delayMs: minuteCount * MINUTE_MS,
    });
  }

  return (
    <Dialog
      title="Wake me in"
      actions={[{ label: "Cancel", onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <Row>
        {NAP_MINUTE_COUNTS.map((minuteCount) => (
          <OptionTile
            key={minuteCount}
            label="min"
            aria-label={`${minuteCount} minutes`}
            onPress={() => startNap(minuteCount)}
          >
            <Text variant="headlineMedium" color="primary">
              {minuteCount}
            </Text>
          </OptionTile>
        ))}
      </Row>
    </Dialog>
  );
}

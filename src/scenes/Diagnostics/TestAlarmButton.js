import Button from "~/components/Button";
import Text from "~/components/Text";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import { findById } from "~/lib/collections";
import { SECOND_MS } from "~/lib/time";

const DELAY_SECONDS = 10;
const TEST_ALARM = {
  id: "test",
  kind: "test",
  label: "Test alarm",
  delayMs: DELAY_SECONDS * SECOND_MS,
};

export default function TestAlarmButton() {
  const { addTransientAlarm, cancelTransientAlarm } = useActions();
  const isPending = useAppStore(({ data }) =>
    Boolean(findById(data.alarms, TEST_ALARM.id)),
  );
  if (!isPending) {
    return (
      <Button
        icon="bell-ring-outline"
        label={`Test alarm in ${DELAY_SECONDS} seconds`}
        onPress={() => addTransientAlarm(TEST_ALARM)}
      />
    );
  }
  return (
    <>
      <Text role="alert" variant="titleSmall" isCentered>
        Lock your phone now, as you do at night.
      </Text>
      <Button
        variant="tonal"
        icon="close"
        label="Cancel the test"
        onPress={() => cancelTransientAlarm(TEST_ALARM.id)}
      />
    </>
  );
}

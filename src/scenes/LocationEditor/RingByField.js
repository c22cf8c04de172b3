import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import ListRow from "~/components/ListRow";
import Row from "~/components/Row";
import Switch from "~/components/Switch";
import TimeDialog from "~/containers/TimeDialog";
import { getRingByAt } from "~/domain/geoAlarms/geoAlarmTransitions";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDialog from "~/hooks/useDialog";
import { formatDuration } from "~/lib/format";
import { addMilliseconds, getLocalTime, HOUR_MS } from "~/lib/time";

export default function RingByField() {
  const { field } = useController({ name: "ringByTime" });
  const isRepeating = useWatch({ name: "repeating" });
  const { formatClockTime } = useCalendarPreferences();
  const now = useCurrentTime();
  const { isOpen, openDialog, closeDialog } = useDialog();
  if (isRepeating) {
    return null;
  }
  const ringByAt = field.value && getRingByAt(field.value, now);
  return (
    <Row>
      <View style={styles.description}>
        <ListRow
          title={
            ringByAt
              ? `Ring by ${formatClockTime(ringByAt)} at the latest`
              : "Ring by a set time"
          }
          description={
            ringByAt
              ? `In ${formatDuration(ringByAt - now)}, unless you arrive first`
              : "A backup for tunnels"
          }
          trailingIcon={null}
          onPress={openDialog}
        />
      </View>
      <Switch
        label="Ring by a set time"
        value={field.value !== null}
        onChange={(isEnabled) =>
          isEnabled ? openDialog() : field.onChange(null)
        }
      />
      {isOpen && (
        <TimeDialog
          title="Ring at the latest by"
          value={field.value ?? getLocalTime(addMilliseconds(now, HOUR_MS))}
          onChange={field.onChange}
          onDismiss={closeDialog}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1 },
});

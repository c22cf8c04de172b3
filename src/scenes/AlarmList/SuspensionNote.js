import { StyleSheet, View } from "react-native";

import Badge from "~/components/Badge";
import Button from "~/components/Button";
import Row from "~/components/Row";
import { getActiveSuspension } from "~/domain/alarms/suspension";
import useActions from "~/hooks/useActions";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatWeekdayAndDate } from "~/lib/format";

const SUSPENSION_TEXTS = {
  skip: { icon: "skip-next-outline", prefix: "Skips", actionLabel: "Undo" },
  pause: { icon: "pause", prefix: "Paused until", actionLabel: "Resume" },
};

export default function SuspensionNote({ alarm }) {
  const { setAlarmSuspension } = useActions();
  const now = useCurrentTime();
  const suspension = getActiveSuspension(alarm, now);
  if (!suspension) {
    return null;
  }
  const { icon, prefix, actionLabel } = SUSPENSION_TEXTS[suspension.kind];
  return (
    <Row isSpread style={styles.note}>
      <View style={styles.badge}>
        <Badge
          tone="warning"
          icon={icon}
          label={`${prefix} ${formatWeekdayAndDate(suspension.date, now)}`}
        />
      </View>
      <Button
        variant="text"
        label={actionLabel}
        isSmall
        onPress={() => setAlarmSuspension({ alarmId: alarm.id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -12, marginBottom: 4, paddingLeft: 16, paddingRight: 4 },
  badge: { flexShrink: 1 },
});

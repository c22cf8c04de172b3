import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";

import Badge from "~/components/Badge";
import Row from "~/components/Row";
import SwitchCard from "~/components/SwitchCard";
import Text from "~/components/Text";
import TimeDisplay from "~/containers/TimeDisplay";
import { getAlarmTitle } from "~/domain/alarms/alarmModel";
import { hasOpenRun } from "~/domain/alarms/alarmTransitions";
import formatSchedule from "~/domain/alarms/formatSchedule";
import { canBeSuspended } from "~/domain/alarms/suspension";
import TASK_TYPES from "~/domain/tasks/taskTypes";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import useClockValue from "~/hooks/useClockValue";
import { formatTime } from "~/lib/format";
import { FONT_FAMILIES } from "~/theme/typography";

import SuspensionButton from "./SuspensionButton";
import SuspensionNote from "./SuspensionNote";

function AlarmRow({ alarm }) {
  const navigation = useNavigation();
  const { deleteAlarm, setAlarmEnabled, showNotice } = useActions();
  const isLocked = useAppStore(({ data }) => hasOpenRun(data, alarm.id));
  const { uses24HourClock, firstWeekday } = useCalendarPreferences();
  const task = TASK_TYPES[alarm.taskType];
  const schedule = useClockValue((now) =>
    formatSchedule(alarm, firstWeekday, now),
  );
  const name = `${getAlarmTitle(alarm)} at ${formatTime(alarm.time, uses24HourClock)}`;
  const color = alarm.enabled ? "onSurface" : "onSurfaceVariant";

  function handlePress() {
    if (isLocked) {
      showNotice({ errorCode: "openRun" });
    } else {
      navigation.navigate("AlarmEditor", { alarmId: alarm.id });
    }
  }

  return (
    <SwitchCard
      testID="alarm-row"
      label={`${name}, ${schedule}, ${task.name}`}
      switchProps={{
        testID: "alarm-switch",
        label: name,
        value: alarm.enabled,
        onChange: (enabled) => setAlarmEnabled({ alarmId: alarm.id, enabled }),
      }}
      footer={
        canBeSuspended(alarm) && (
          <>
            <SuspensionButton alarm={alarm} alarmName={name} />
            <SuspensionNote alarm={alarm} />
          </>
        )
      }
      style={styles.content}
      onPress={handlePress}
      onDelete={() => deleteAlarm(alarm.id)}
    >
      <TimeDisplay
        time={alarm.time}
        variant="displayMedium"
        color={color}
        style={!alarm.enabled && styles.disabledTime}
      />
      <Row isSpread>
        <Text color="onSurfaceVariant">
          {alarm.label !== "" && (
            <>
              <Text variant="titleSmall" color={color}>
                {alarm.label}
              </Text>
              {" · "}
            </>
          )}
          {schedule}
        </Text>
        <Badge
          label={task.name}
          icon={task.icon}
          tone={alarm.enabled ? "primary" : "neutral"}
        />
      </Row>
    </SwitchCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, padding: 16, paddingTop: 13, paddingBottom: 14 },
  disabledTime: { fontFamily: FONT_FAMILIES.light },
});

export default memo(AlarmRow);

import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import Badge from "~/components/Badge";
import IconButton from "~/components/IconButton";
import ListRow from "~/components/ListRow";
import Row from "~/components/Row";
import Text from "~/components/Text";
import { MAX_SHIFT_DAY_COUNT } from "~/domain/alarms/alarmSchema";
import getNextOccurrences from "~/domain/alarms/getNextOccurrences";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatWeekdayAndDate } from "~/lib/format";

import DateRow from "./DateRow";

const PREVIEW_OCCURRENCE_COUNT = 5;

function DayCountRow({ icon, title, value, onChange }) {
  return (
    <ListRow icon={icon} title={title}>
      <Row gap={0}>
        <IconButton
          icon="minus-circle-outline"
          label={`Fewer ${title.toLowerCase()}`}
          color="primary"
          disabled={value <= 1}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="titleMedium" isCentered style={styles.count}>
          {value}
        </Text>
        <IconButton
          icon="plus-circle-outline"
          label={`More ${title.toLowerCase()}`}
          color="primary"
          disabled={value >= MAX_SHIFT_DAY_COUNT}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </ListRow>
  );
}

export default function ShiftPatternField({ value, onChange }) {
  const time = useWatch({ name: "time" });
  const now = useCurrentTime();
  const occurrences = getNextOccurrences(
    { time, repeatDays: [], shiftPattern: value },
    now,
    PREVIEW_OCCURRENCE_COUNT,
  );
  const getInputProps = (key) => ({
    value: value[key],
    onChange: (nextValue) => onChange({ ...value, [key]: nextValue }),
  });
  return (
    <>
      <DayCountRow
        icon="briefcase-outline"
        title="Days on"
        {...getInputProps("onDayCount")}
      />
      <DayCountRow
        icon="sofa-outline"
        title="Days off"
        {...getInputProps("offDayCount")}
      />
      <DateRow
        title="First day on"
        allowsPastDates
        {...getInputProps("startDate")}
      />
      <ListRow icon="alarm" title="Next five rings" />
      <Row
        accessible
        testID="shift-preview"
        canWrap
        gap={6}
        style={styles.preview}
      >
        {occurrences.map((occurrence) => (
          <Badge
            key={occurrence.getTime()}
            label={formatWeekdayAndDate(occurrence, now)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { marginLeft: 36, marginBottom: 8 },
  count: { minWidth: 24 },
});

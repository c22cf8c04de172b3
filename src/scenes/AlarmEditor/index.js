import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import ListCard from "~/components/ListCard";
import EditorForm from "~/containers/EditorForm";
import { ALARM_DEFAULTS } from "~/domain/alarms/alarmModel";
import alarmSchema from "~/domain/alarms/alarmSchema";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useRecordId from "~/hooks/useRecordId";
import useServices from "~/hooks/useServices";
import { findById } from "~/lib/collections";

import LabelField from "./LabelField";
import MoreOptions from "./MoreOptions";
import RepeatDaysField from "./RepeatDaysField";
import RingCountdown from "./RingCountdown";
import RingtoneField from "./RingtoneField";
import TaskFields from "./TaskFields";
import TimeField from "./TimeField";

export default function AlarmEditor({ route }) {
  const { clock } = useServices();
  const { saveAlarm, deleteAlarm } = useActions();
  const alarmId = useRecordId(route.params?.alarmId);
  const storedAlarm = useAppStore(({ data }) => findById(data.alarms, alarmId));
  const form = useForm({
    mode: "onChange",
    resolver: yupResolver(alarmSchema),
    context: { getNow: clock.getNow },
    defaultValues: alarmSchema.cast(storedAlarm ?? ALARM_DEFAULTS, {
      stripUnknown: true,
    }),
  });

  return (
    <EditorForm
      form={form}
      submitLabel="Save alarm"
      deletion={
        route.params && {
          label: "Delete alarm",
          onDelete: () => deleteAlarm(alarmId),
        }
      }
      onSubmit={(values) => saveAlarm({ ...values, id: alarmId })}
      // Every field that can be invalid is in the last card.
      onInvalid={(scrollView) => scrollView.scrollToEnd()}
    >
      <Card style={styles.timeCard}>
        <TimeField />
        <RingCountdown storedAlarm={storedAlarm} />
        <RepeatDaysField />
      </Card>
      <TaskFields />
      <ListCard>
        <LabelField />
        <RingtoneField />
        <MoreOptions />
      </ListCard>
    </EditorForm>
  );
}

const styles = StyleSheet.create({
  timeCard: { gap: 2, paddingHorizontal: 12, paddingTop: 0, paddingBottom: 6 },
});

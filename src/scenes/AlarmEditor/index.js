import { yupResolver } from "@hookform/resolvers/yup";
import { useRef, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import ListCard from "~/components/ListCard";
import ScrollScreen from "~/components/ScrollScreen";
import EditorExitGuard from "~/containers/EditorExitGuard";
import { ALARM_DEFAULTS } from "~/domain/alarms/alarmModel";
import alarmSchema from "~/domain/alarms/alarmSchema";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useRecordId from "~/hooks/useRecordId";
import { findById } from "~/lib/collections";

import LabelField from "./LabelField";
import RepeatDaysField from "./RepeatDaysField";
import RingCountdown from "./RingCountdown";
import RingtoneField from "./RingtoneField";
import TaskFields from "./TaskFields";
import TimeField from "./TimeField";

export default function AlarmEditor({ route }) {
  const alarmId = useRecordId(route.params?.alarmId);
  const storedAlarm = useAppStore(({ data }) => findById(data.alarms, alarmId));
  const { saveAlarm, deleteAlarm } = useActions();
  const [isFinished, setFinished] = useState(false);
  const scrollRef = useRef(null);
  const form = useForm({
    mode: "onChange",
    resolver: yupResolver(alarmSchema),
    defaultValues: alarmSchema.cast(storedAlarm ?? ALARM_DEFAULTS, {
      stripUnknown: true,
    }),
  });

  function handleSavePress() {
    return form.handleSubmit(
      (values) => setFinished(saveAlarm({ ...values, id: alarmId })),
      // Every field that can be invalid is in the last card.
      () => scrollRef.current.scrollToEnd(),
    )();
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        scrollRef={scrollRef}
        footer={
          <Button label="Save alarm" icon="check" onPress={handleSavePress} />
        }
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
        </ListCard>
        {storedAlarm && !isFinished && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label="Delete alarm"
            isSmall
            onPress={() => setFinished(deleteAlarm(alarmId))}
          />
        )}
      </ScrollScreen>
      <EditorExitGuard
        hasChanges={form.formState.isDirty}
        isFinished={isFinished}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  timeCard: { gap: 4, paddingHorizontal: 12, paddingTop: 4, paddingBottom: 8 },
});

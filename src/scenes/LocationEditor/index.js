import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import FormTextField from "~/components/FormTextField";
import EditorForm from "~/containers/EditorForm";
import geoAlarmSchema, {
  GEO_ALARM_DEFAULTS,
} from "~/domain/geoAlarms/geoAlarmSchema";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import usePositionUpdates from "~/hooks/usePositionUpdates";
import useRecordId from "~/hooks/useRecordId";
import { findById } from "~/lib/collections";

import MapLayout from "./MapLayout";
import RadiusField from "./RadiusField";
import RepeatField from "./RepeatField";
import RingByField from "./RingByField";

function getDefaultValues(geoAlarm) {
  const { name, radiusM, repeating, ringByTime, lat, lng } =
    geoAlarm ?? GEO_ALARM_DEFAULTS;
  return {
    name,
    radiusM,
    repeating,
    ringByTime,
    pin: geoAlarm ? { lat, lng } : null,
  };
}

export default function LocationEditor({ route }) {
  const geoAlarmId = useRecordId(route.params?.geoAlarmId);
  const storedAlarm = useAppStore(({ data }) =>
    findById(data.geoAlarms, geoAlarmId),
  );
  const { deleteGeoAlarm, saveGeoAlarm } = useActions();
  const form = useForm({
    mode: "onChange",
    resolver: yupResolver(geoAlarmSchema),
    defaultValues: getDefaultValues(storedAlarm),
  });
  usePositionUpdates();

  return (
    <EditorForm
      form={form}
      Layout={MapLayout}
      onInvalid={() => Keyboard.dismiss()}
      submitLabel="Save place"
      deletion={
        route.params && {
          label: "Delete place",
          onDelete: () => deleteGeoAlarm(geoAlarmId),
        }
      }
      onSubmit={({ pin, ...values }) =>
        saveGeoAlarm({ ...values, ...pin, id: geoAlarmId })
      }
    >
      <FormTextField
        name="name"
        label="Name"
        hint="Home, work or your stop"
        testID="location-name-input"
        returnKeyType="done"
        dense
      />
      <RadiusField />
      <RepeatField />
      <RingByField />
    </EditorForm>
  );
}

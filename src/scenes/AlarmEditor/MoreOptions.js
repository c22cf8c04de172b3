import { useState } from "react";
import { useFormContext, useFormState } from "react-hook-form";
import { View } from "react-native";

import ListRow from "~/components/ListRow";

import AwakeCheckField from "./AwakeCheckField";
import ScheduleFields from "./ScheduleFields";

export default function MoreOptions() {
  const { getValues } = useFormContext();
  const { errors } = useFormState({ name: "date" });
  const [isOpened, setOpened] = useState(() =>
    getValues(["date", "shiftPattern", "hasAwakeCheck"]).some(Boolean),
  );
  const isExpanded = isOpened || Boolean(errors.date);
  return (
    <View>
      <ListRow
        icon="tune-variant"
        title="More options"
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
        onPress={() => setOpened(!isExpanded)}
      />
      {isExpanded && (
        <>
          <ScheduleFields />
          <AwakeCheckField />
        </>
      )}
    </View>
  );
}

import { useController } from "react-hook-form";

import ListRow from "~/components/ListRow";
import Switch from "~/components/Switch";
import { AWAKE_PROMPT_DELAY_MS } from "~/domain/alarms/awakeCheck";
import { formatDuration } from "~/lib/format";

export default function AwakeCheckField() {
  const { field } = useController({ name: "hasAwakeCheck" });
  return (
    <ListRow
      icon="eye-check-outline"
      title="“Still awake?” check"
      description={`Asks ${formatDuration(AWAKE_PROMPT_DELAY_MS)} after the task, and rings again if you don’t answer`}
    >
      <Switch
        label="Still awake check"
        value={field.value}
        onChange={field.onChange}
      />
    </ListRow>
  );
}

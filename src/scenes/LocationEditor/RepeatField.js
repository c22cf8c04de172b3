import { useController } from "react-hook-form";

import SegmentedControl from "~/components/SegmentedControl";

const REPEAT_OPTIONS = [
  { value: false, label: "Once" },
  { value: true, label: "Every time" },
];

export default function RepeatField() {
  const { field } = useController({ name: "repeating" });
  return (
    <SegmentedControl
      label="How often"
      options={REPEAT_OPTIONS}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

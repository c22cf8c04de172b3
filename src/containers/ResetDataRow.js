import { useState } from "react";

import ConfirmationDialog from "~/components/ConfirmationDialog";
import ListRow from "~/components/ListRow";
import useActions from "~/hooks/useActions";

const CONFIRMATION_STEPS = [
  {
    title: "Reset all data?",
    message: "This erases your alarms, places, goals, greenhouse and coins.",
    confirmLabel: "Reset",
  },
  {
    title: "Erase everything for good?",
    message:
      "No alarm will ring, and only a backup can bring your greenhouse back.",
    confirmLabel: "Erase everything",
  },
];

export default function ResetDataRow() {
  const { resetData } = useActions();
  const [stepIndex, setStepIndex] = useState(null);

  function handleConfirm() {
    if (stepIndex < CONFIRMATION_STEPS.length - 1) {
      setStepIndex(stepIndex + 1);
    } else {
      setStepIndex(null);
      resetData();
    }
  }

  return (
    <>
      <ListRow
        icon="delete-forever-outline"
        iconColor="error"
        title="Reset all data"
        titleColor="error"
        onPress={() => setStepIndex(0)}
      />
      {stepIndex !== null && (
        <ConfirmationDialog
          key={stepIndex}
          {...CONFIRMATION_STEPS[stepIndex]}
          isDestructive
          // Cancel takes the position of the first Reset button, so a double tap erases nothing.
          isCancelLast={stepIndex > 0}
          onConfirm={handleConfirm}
          onCancel={() => setStepIndex(null)}
        />
      )}
    </>
  );
}

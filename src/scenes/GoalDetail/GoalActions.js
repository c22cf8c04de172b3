import { useNavigation } from "@react-navigation/native";

import Button from "~/components/Button";
import ConfirmationDialog from "~/components/ConfirmationDialog";
import { getCatalogItem } from "~/domain/wallet/inventory";
import useActions from "~/hooks/useActions";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDialog from "~/hooks/useDialog";
import { formatCount, formatDate } from "~/lib/format";
import { getLocalDate } from "~/lib/time";
import useIsCompactHeight from "~/theme/useIsCompactHeight";

function describeLoss({ seedId, award }) {
  const seed = getCatalogItem(seedId);
  const seedLoss = seed.isFree ? "" : ` Its ${seed.name} seed isn’t refunded.`;
  return `You lose this plant and the ${formatCount(award, "coin")} it would earn.${seedLoss} You keep the pot.`;
}

export default function GoalActions({ goal }) {
  const navigation = useNavigation();
  const { abandonGoal, completeGoal } = useActions();
  const { formatClockTime } = useCalendarPreferences();
  const isCompact = useIsCompactHeight();
  const now = useCurrentTime();
  const { isOpen, openDialog, closeDialog } = useDialog();
  const isDeadlineToday = getLocalDate(goal.deadline) === getLocalDate(now);
  const unlockTime = isDeadlineToday
    ? formatClockTime(goal.deadline)
    : formatDate(goal.deadline, now);

  // Reward covers the navigator, so Continue reveals the plant on its shelf.
  function handleCompletePress() {
    completeGoal(goal.id);
    navigation.popTo("Tabs", {
      screen: "Greenhouse",
      params: { goalId: goal.id },
    });
  }

  return (
    <>
      {goal.state === "due" ? (
        <Button
          icon="check"
          label={`Mark complete · +${goal.award}`}
          onPress={handleCompletePress}
        />
      ) : (
        <Button
          variant="neutral"
          icon="lock-outline"
          isSmall={isCompact}
          label={`Mark complete from ${unlockTime} · +${goal.award}`}
          disabled
        />
      )}
      <Button
        variant="destructive"
        label="Give up"
        isSmall
        onPress={openDialog}
      />
      {isOpen && (
        <ConfirmationDialog
          title="Give up this goal?"
          message={describeLoss(goal)}
          confirmLabel="Give up"
          cancelLabel="Keep growing"
          isDestructive
          onConfirm={() => abandonGoal(goal.id)}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

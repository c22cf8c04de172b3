import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";

import EditorForm from "~/containers/EditorForm";
import { DEFAULT_DEADLINE_CHOICE } from "~/domain/goals/goalDeadline";
import { newGoalSchema } from "~/domain/goals/goalSchemas";
import { getFreeItemId } from "~/domain/wallet/inventory";
import useActions from "~/hooks/useActions";
import useRecordId from "~/hooks/useRecordId";
import useServices from "~/hooks/useServices";

import DeadlineField from "./DeadlineField";
import GoalPreview from "./GoalPreview";
import GoalTextFields from "./GoalTextFields";
import ItemField from "./ItemField";

export default function NewGoalForm() {
  const { clock } = useServices();
  const { plantGoal } = useActions();
  const goalId = useRecordId();
  const form = useForm({
    mode: "onChange",
    resolver: yupResolver(newGoalSchema),
    context: { getNow: clock.getNow },
    defaultValues: {
      title: "",
      note: "",
      deadlineChoice: DEFAULT_DEADLINE_CHOICE,
      seedId: getFreeItemId("seed"),
      potId: getFreeItemId("pot"),
    },
  });

  return (
    <EditorForm
      form={form}
      submitLabel="Plant goal"
      submitIcon="sprout"
      onSubmit={(values) => plantGoal({ ...values, id: goalId })}
      onInvalid={(scrollView) => scrollView.scrollTo({ y: 0 })}
    >
      <GoalTextFields />
      <DeadlineField />
      <GoalPreview />
      <ItemField kind="seed" title="Seed" />
      <ItemField kind="pot" title="Pot" />
    </EditorForm>
  );
}

import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";

import EditorForm from "~/containers/EditorForm";
import { goalTextSchema } from "~/domain/goals/goalSchemas";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import { findById } from "~/lib/collections";

import GoalTextFields from "./GoalTextFields";

export default function EditGoalForm({ goalId }) {
  const { title, note } = useAppStore(({ data }) =>
    findById(data.goals, goalId),
  );
  const { editGoal } = useActions();
  const form = useForm({
    mode: "onChange",
    resolver: yupResolver(goalTextSchema),
    defaultValues: { title, note },
  });

  return (
    <EditorForm
      form={form}
      submitLabel="Save goal"
      onSubmit={(values) => editGoal({ ...values, id: goalId })}
    >
      <GoalTextFields />
    </EditorForm>
  );
}

import EditGoalForm from "./EditGoalForm";
import NewGoalForm from "./NewGoalForm";

export default function GoalEditor({ route }) {
  return route.params ? (
    <EditGoalForm goalId={route.params.goalId} />
  ) : (
    <NewGoalForm />
  );
}

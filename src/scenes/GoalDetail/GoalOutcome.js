import Badge from "~/components/Badge";
import Card from "~/components/Card";
import GOAL_END_STYLES from "~/components/goalEndStyles";
import Text from "~/components/Text";
import formatGoalStatus from "~/domain/goals/formatGoalStatus";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatCount } from "~/lib/format";

export default function GoalOutcome({ goal }) {
  const now = useCurrentTime();
  const message = {
    completed: `You earned ${formatCount(goal.award, "coin")}, and this plant lives in your greenhouse.`,
    failed:
      "This plant withered 7 days after its deadline. You can always plant the goal again.",
    abandoned: "You let this one go. Its pot is ready for the next goal.",
  }[goal.state];
  return (
    <Card>
      <Badge
        label={formatGoalStatus(goal, now)}
        {...GOAL_END_STYLES[goal.state]}
      />
      <Text variant="bodyLarge" color="onSurfaceVariant">
        {message}
      </Text>
    </Card>
  );
}

import Card from "~/components/Card";
import ProgressBar from "~/components/ProgressBar";
import Row from "~/components/Row";
import Statistic from "~/components/Statistic";
import Text from "~/components/Text";
import {
  getGoalProgress,
  getGrowthStage,
  getWitherTime,
  GROWTH_STAGES,
} from "~/domain/goals/goalModel";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import useCurrentTime from "~/hooks/useCurrentTime";
import { pluralizeNoun } from "~/lib/format";
import { getElapsedMs, padTwoDigits, splitDuration } from "~/lib/time";
import { COMPACT_FONT_SCALE } from "~/theme/metrics";

export default function GoalCountdown({ goal }) {
  const now = useCurrentTime();
  const { formatDayAndTime } = useCalendarPreferences();
  const isDue = goal.state === "due";
  const endTime = isDue ? getWitherTime(goal) : goal.deadline;
  const { dayCount, hourCount, minuteCount } = splitDuration(
    getElapsedMs(now, endTime),
  );
  const currentStage = getGrowthStage(goal, now);

  return (
    <Card>
      <Text
        variant="labelLarge"
        color={isDue ? "warning" : "onSurfaceVariant"}
        isCentered
      >
        {isDue ? "Withers" : "Deadline"} · {formatDayAndTime(endTime, now)}
      </Text>
      <Row>
        <Statistic value={dayCount} label={pluralizeNoun("day", dayCount)} />
        <Statistic
          value={padTwoDigits(hourCount)}
          label={pluralizeNoun("hour", hourCount)}
        />
        <Statistic
          value={padTwoDigits(minuteCount)}
          label={pluralizeNoun("minute", minuteCount)}
        />
      </Row>
      <ProgressBar
        progress={getGoalProgress(goal, now)}
        color={isDue ? "gold" : "growth"}
      />
      <Row accessible aria-label={`Stage: ${currentStage.name}`} isSpread>
        {GROWTH_STAGES.map((stage) => (
          <Text
            key={stage.id}
            variant={stage === currentStage ? "titleSmall" : "bodyMedium"}
            color={stage === currentStage ? "success" : "onSurfaceVariant"}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {stage.name}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

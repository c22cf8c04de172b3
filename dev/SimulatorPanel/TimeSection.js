import moment from "moment";

import Card from "~/components/Card";
import Text from "~/components/Text";
import getNextRing from "~/domain/alarms/getNextRing";
import { getActiveGoals } from "~/domain/goals/goalModel";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "~/lib/time";

import CommandButtons from "./CommandButtons";

export default function TimeSection({ simulator, snapshot }) {
  const { data, now, playingRingtoneId } = snapshot;
  const createJump = (instant) => instant && (() => simulator.setTime(instant));
  return (
    <Card title="Simulator">
      <Text color="onSurfaceVariant">
        {moment(now).format("ddd D MMM YYYY, HH:mm:ss")} ·{" "}
        {playingRingtoneId ? `playing ${playingRingtoneId}` : "silent"}
      </Text>
      <CommandButtons
        commands={{
          "Jump to next alarm": createJump(getNextRing(data, now)),
          "Jump to deadline": createJump(
            getActiveGoals(data).find(({ state }) => state === "growing")
              ?.deadline,
          ),
        }}
      />
      <CommandButtons
        commands={{
          "+1 min": () => simulator.advanceTime(MINUTE_MS),
          "+5 min": () => simulator.advanceTime(5 * MINUTE_MS),
          "+1 hour": () => simulator.advanceTime(HOUR_MS),
          "+1 day": () => simulator.advanceTime(DAY_MS),
        }}
      />
    </Card>
  );
}

import Banner from "~/components/Banner";
import { getAlarmTitle } from "~/domain/alarms/alarmModel";
import { isUnacknowledgedMiss } from "~/domain/alarms/runModel";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import useCurrentTime from "~/hooks/useCurrentTime";

export default function MissedAlarmBanner() {
  const runs = useAppStore(({ data }) =>
    data.alarmRuns.filter(isUnacknowledgedMiss),
  );
  const { acknowledgeMissedRuns } = useActions();
  const { formatDayAndTime } = useCalendarPreferences();
  const now = useCurrentTime();
  if (runs.length === 0) {
    return null;
  }
  const latestRun = runs.at(-1);
  const description = `${getAlarmTitle(latestRun)} · ${formatDayAndTime(latestRun.firedAt, now)}`;
  return (
    <Banner
      icon="alarm-off"
      title={
        runs.length === 1 ? "Missed alarm" : `${runs.length} missed alarms`
      }
      message={runs.length === 1 ? description : `Latest: ${description}`}
      actions={[{ label: "Clear", onPress: acknowledgeMissedRuns }]}
    />
  );
}

import Banner from "~/components/Banner";
import { getAlarmTitle } from "~/domain/alarms/alarmModel";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";

export default function SnoozeBanners() {
  const runs = useAppStore(({ data }) =>
    data.alarmRuns.filter((run) => run.state === "snoozed"),
  );
  const { endSnooze } = useActions();
  const { formatClockTime } = useCalendarPreferences();

  return runs.map((run) => (
    <Banner
      key={run.id}
      tone="primary"
      icon="sleep"
      title={`${getAlarmTitle(run)} is snoozed`}
      message={`Rings again at ${formatClockTime(run.ringsAt)}.`}
      actions={[{ label: "Solve now", onPress: () => endSnooze(run.id) }]}
    />
  ));
}

import Banner from "~/components/Banner";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";

export default function NapBanner() {
  const nap = useAppStore(({ data }) =>
    data.alarms.find(({ kind }) => kind === "nap"),
  );
  const { cancelTransientAlarm } = useActions();
  const { formatClockTime } = useCalendarPreferences();
  if (!nap) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="timer-outline"
      title="Enjoy your nap"
      message={`Rings at ${formatClockTime(nap.fixedAt)}.`}
      actions={[
        { label: "Cancel nap", onPress: () => cancelTransientAlarm(nap.id) },
      ]}
    />
  );
}

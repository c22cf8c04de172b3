import ConditionBanner from "~/containers/ConditionBanner";
import SilentModeBanner from "~/containers/SilentModeBanner";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";

import MissedAlarmBanner from "./MissedAlarmBanner";
import NapBanner from "./NapBanner";
import SnoozeBanners from "./SnoozeBanners";

export default function AlarmBanners() {
  const hasAnyAlarm = useAppStore(({ data }) => data.alarms.length > 0);
  const hasSeenSilentModeNotice = useAppStore(
    ({ data }) => data.settings.hasSeenSilentModeNotice,
  );
  const { updateSettings } = useActions();
  return (
    <>
      <SnoozeBanners />
      <NapBanner />
      {hasAnyAlarm && <ConditionBanner />}
      {hasAnyAlarm && !hasSeenSilentModeNotice && (
        <SilentModeBanner
          onAcknowledge={() =>
            updateSettings({ hasSeenSilentModeNotice: true })
          }
        />
      )}
      <MissedAlarmBanner />
    </>
  );
}

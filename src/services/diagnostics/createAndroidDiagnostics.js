import { Platform } from "react-native";
import notifyKit, { AndroidNotificationSetting } from "react-native-notify-kit";
import { getVolume, setVolume } from "react-native-volume-manager";

import { findMutedAlarmChannel } from "~/services/notifications/androidChannels";

// The lowest step of the alarm stream is above 0 on current Android, but barely audible.
const MIN_ALARM_VOLUME = 0.25;
const RAISED_ALARM_VOLUME = 0.75;

const CONDITION_FIXES = {
  async notificationSound() {
    const channel = await findMutedAlarmChannel();
    await notifyKit.openNotificationSettings(channel?.id);
  },
  exactAlarms: () => notifyKit.openAlarmPermissionSettings(),
  // The dedicated settings screen needs an intent with a data URI, which Linking cannot send.
  fullScreen: () => notifyKit.openNotificationSettings(),
  batteryOptimization: () => notifyKit.openBatteryOptimizationSettings(),
  alarmVolume: () =>
    setVolume(RAISED_ALARM_VOLUME, { type: "alarm", showUI: true }),
};

async function getConditions() {
  const [mutedChannel, { android }, isBatteryOptimized, volumes] =
    await Promise.all([
      findMutedAlarmChannel(),
      notifyKit.getNotificationSettings(),
      notifyKit.isBatteryOptimizationEnabled(),
      getVolume(),
    ]);
  return {
    notificationSound: !mutedChannel,
    exactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    fullScreen:
      android.fullScreenIntent !== AndroidNotificationSetting.DISABLED,
    batteryOptimization: !isBatteryOptimized,
    alarmVolume: volumes.alarm >= MIN_ALARM_VOLUME,
  };
}

export default function createAndroidDiagnostics() {
  return {
    isMutedOnVibrate: /samsung/i.test(Platform.constants.Manufacturer),
    getConditions,
    fixCondition: (conditionId) => CONDITION_FIXES[conditionId](),
  };
}

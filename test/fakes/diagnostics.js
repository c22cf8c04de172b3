const CONDITION_IDS = {
  ios: ["notificationSound"],
  android: [
    "notificationSound",
    "exactAlarms",
    "fullScreen",
    "batteryOptimization",
    "alarmVolume",
  ],
};

export default function createFakeDiagnostics({
  platform,
  isMutedOnVibrate = platform === "ios",
}) {
  const conditions = Object.fromEntries(
    CONDITION_IDS[platform].map((id) => [id, true]),
  );

  return {
    /** True if this phone mutes notification sounds in silent or vibrate mode. */
    isMutedOnVibrate,
    /** Maps the ID of each condition that exists on this phone to whether it is satisfied. */
    getConditions: async () => ({ ...conditions }),
    /** The real service raises the alarm volume or opens a system setting; here the user also changes it. */
    async fixCondition(conditionId) {
      conditions[conditionId] = true;
    },

    controls: {
      updateConditions: (changes) => Object.assign(conditions, changes),
    },
  };
}

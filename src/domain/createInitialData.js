import ringtones from "~/assets/ringtones/ringtones.json";

/** Returns the persisted data of a fresh install. docs/storage.md describes each field. */
export default function createInitialData() {
  return {
    alarms: [],
    alarmRuns: [],
    skillStatistics: {},
    geoAlarms: [],
    arrivals: [],
    goals: [],
    greenhousePlants: [],
    inventory: [],
    coinTxns: [],
    archivedBalance: 0,
    archivedStreak: { currentLength: 0, bestLength: 0 },
    pendingRewards: [],
    settings: {
      defaultRingtoneId: ringtones[0].id,
      colorScheme: "auto",
      onboardingDone: false,
      hasSeenSilentModeNotice: false,
    },
  };
}

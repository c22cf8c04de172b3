const { version } = require("./package.json");
const ringtones = require("./src/assets/ringtones/ringtones.json");

const APPLICATION_ID = "app.earlybloom";
const BRAND_COLOR = "#1864ab";
const ICON_DIRECTORY = "./src/assets/images/app";

module.exports = {
  name: "Earlybloom",
  slug: "earlybloom",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${ICON_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    entitlements: {
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
    permissions: ["SCHEDULE_EXACT_ALARM", "USE_EXACT_ALARM", "VIBRATE"],
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: `${ICON_DIRECTORY}/splash.png`,
        imageWidth: 180,
        backgroundColor: BRAND_COLOR,
      },
    ],
    [
      "expo-notifications",
      {
        icon: `${ICON_DIRECTORY}/notification-icon.png`,
        color: BRAND_COLOR,
        sounds: ringtones.map(({ id }) => `./src/assets/ringtones/${id}.wav`),
      },
    ],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false }],
  ],
};

const { version } = require("./package.json");
const ringtones = require("./src/assets/ringtones/ringtones.json");

const APPLICATION_ID = "app.earlybloom";
const BRAND_COLOR = "#1864ab";
const ICON_DIRECTORY = "./src/assets/images/app";
const BACKGROUND_LOCATION_PURPOSE =
  "Earlybloom uses your location to ring near the places you marked, even while the app is closed. Your location stays on this phone.";

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

module.exports = {
  name: "Earlybloom",
  slug: "earlybloom",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${ICON_DIRECTORY}/icon.png`,
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    entitlements: {
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: false,
      UIBackgroundModes: ["audio"],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      "SCHEDULE_EXACT_ALARM",
      "USE_EXACT_ALARM",
      "USE_FULL_SCREEN_INTENT",
      "VIBRATE",
    ],
    // The project template and libraries declare these, and the app does not use them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    // Mods run in reverse order, so these two come before the plugins that they correct.
    "./plugins/withoutBackgroundFetch",
    "./plugins/withoutPushEntitlement",
    ["./plugins/withAsyncStorageSize", { sizeMb: 64 }],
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
    [
      "expo-audio",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        // It would add an Android foreground service that only lock screen controls use.
        // The iOS background mode is in infoPlist.
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Earlybloom uses your location to show you on the map and to ring near the places you marked.",
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
        // The library links Core Motion, and the App Store requires a string for linked APIs.
        motionUsagePermission: "Earlybloom does not use your motion data.",
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

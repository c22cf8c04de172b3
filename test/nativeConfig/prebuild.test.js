import { AndroidConfig, XML } from "expo/config-plugins";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import plist from "@expo/plist";

import ringtones from "~/assets/ringtones/ringtones.json";

import packageJson from "../../package.json";
import generateNativeProjects, {
  PROJECT_DIRECTORY,
} from "./generateNativeProjects";

const RINGTONE_FILE_NAMES = ringtones.map(({ id }) => `${id}.wav`);

let outputDirectory;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "earlybloom-prebuild-"));
  generateNativeProjects(outputDirectory, { GOOGLE_MAPS_API_KEY: "test-key" });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

const resolveOutputPath = (filePath) => path.join(outputDirectory, filePath);
const readOutputFile = (filePath) =>
  readFileSync(resolveOutputPath(filePath), "utf8");
const hasOutputFile = (filePath) => existsSync(resolveOutputPath(filePath));

describe("Android", () => {
  const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";

  /** Merges the manifests of the app and of its npm libraries, without their Maven dependencies. */
  async function getMergedPermissions() {
    const libraryManifestPaths = Object.keys(packageJson.dependencies)
      .map((name) =>
        path.join(
          PROJECT_DIRECTORY,
          "node_modules",
          name,
          "android/src/main/AndroidManifest.xml",
        ),
      )
      .filter(existsSync);
    const documents = await Promise.all(
      [resolveOutputPath(MANIFEST_PATH), ...libraryManifestPaths].map(
        (manifestPath) => XML.readXMLAsync({ path: manifestPath }),
      ),
    );
    const declarations = documents
      .flatMap(({ manifest }) => manifest["uses-permission"] ?? [])
      .map(({ $ }) => $);
    const permissions = new Set(
      declarations.map((entry) => entry["android:name"]),
    );
    declarations
      .filter((entry) => entry["tools:node"] === "remove")
      .forEach((entry) => permissions.delete(entry["android:name"]));
    return [...permissions]
      .map((name) => name.replace("android.permission.", ""))
      .sort();
  }

  test("declares exactly the expected permissions", async () => {
    expect(await getMergedPermissions()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_NOTIFICATION_POLICY",
      "ACCESS_WIFI_STATE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "USE_EXACT_ALARM",
      "USE_FULL_SCREEN_INTENT",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  test("shows nothing over the lock screen", () => {
    expect(readOutputFile(MANIFEST_PATH)).not.toContain("showWhenLocked");
  });

  test("passes the Maps key to the manifest", async () => {
    const { Manifest } = AndroidConfig;
    const manifest = await Manifest.readAndroidManifestAsync(
      resolveOutputPath(MANIFEST_PATH),
    );

    expect(
      Manifest.getMainApplicationMetaDataValue(
        manifest,
        "com.google.android.geo.API_KEY",
      ),
    ).toBe("test-key");
  });

  test("raises the storage limit", () => {
    expect(readOutputFile("android/gradle.properties")).toMatch(
      /^AsyncStorage_db_size_in_MB=64$/m,
    );
  });

  test("has the icon that ringing notifications name", () => {
    expect(
      hasOutputFile(
        "android/app/src/main/res/drawable-xhdpi/notification_icon.png",
      ),
    ).toBe(true);
  });

  test.each(RINGTONE_FILE_NAMES)("has the raw resource %s", (fileName) => {
    expect(hasOutputFile(`android/app/src/main/res/raw/${fileName}`)).toBe(
      true,
    );
  });
});

describe("iOS", () => {
  const readPlist = (fileName) =>
    plist.parse(readOutputFile(`ios/Earlybloom/${fileName}`));

  test("has only the time-sensitive entitlement", () => {
    expect(readPlist("Earlybloom.entitlements")).toEqual({
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });

  test("has only the audio and location background modes", () => {
    expect(readPlist("Info.plist").UIBackgroundModes).toEqual([
      "audio",
      "location",
    ]);
  });

  test("has its own purpose strings, and none for the microphone", () => {
    const purposeStrings = Object.entries(readPlist("Info.plist")).filter(
      ([key]) => key.endsWith("UsageDescription"),
    );
    const ownText = expect.stringMatching(/^Earlybloom /);

    expect(Object.fromEntries(purposeStrings)).toEqual({
      NSLocationAlwaysAndWhenInUseUsageDescription: ownText,
      NSLocationAlwaysUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSMotionUsageDescription: ownText,
    });
  });

  test("includes storage in device backups", () => {
    expect(readPlist("Info.plist").RCTAsyncStorageExcludeFromBackup).toBe(
      false,
    );
  });

  test.each(RINGTONE_FILE_NAMES)("bundles %s", (fileName) => {
    expect(hasOutputFile(`ios/Earlybloom/${fileName}`)).toBe(true);
    expect(
      readOutputFile("ios/Earlybloom.xcodeproj/project.pbxproj"),
    ).toContain(`${fileName} in Resources`);
  });
});

import { execFileSync } from "node:child_process";
import path from "node:path";

import { PROJECT_DIRECTORY } from "./generateNativeProjects";

function getLinkedPackageNames(platform) {
  const output = execFileSync(
    process.execPath,
    [
      path.join(PROJECT_DIRECTORY, "node_modules/expo/bin/autolinking"),
      "react-native-config",
      "--json",
      "--platform",
      platform,
    ],
    { cwd: PROJECT_DIRECTORY },
  );
  return Object.keys(JSON.parse(output).dependencies);
}

test("notify-kit and the volume manager are the only packages that iOS does not link", () => {
  const iosPackageNames = getLinkedPackageNames("ios");

  const androidOnlyPackageNames = getLinkedPackageNames("android").filter(
    (name) => !iosPackageNames.includes(name),
  );

  expect(androidOnlyPackageNames.sort()).toEqual([
    "react-native-notify-kit",
    "react-native-volume-manager",
  ]);
});

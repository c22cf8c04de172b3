import { execFileSync } from "node:child_process";
import { copyFileSync, symlinkSync } from "node:fs";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

/**
 * Runs expo prebuild in outputDirectory, offline, from the template that the expo package
 * ships. It needs no platform SDK and writes nothing to the project.
 */
export default function generateNativeProjects(outputDirectory, environment) {
  for (const fileName of ["package.json", "app.config.js"]) {
    copyFileSync(
      path.join(PROJECT_DIRECTORY, fileName),
      path.join(outputDirectory, fileName),
    );
  }
  for (const directoryName of ["node_modules", "plugins", "src"]) {
    symlinkSync(
      path.join(PROJECT_DIRECTORY, directoryName),
      path.join(outputDirectory, directoryName),
      "junction",
    );
  }
  execFileSync(
    process.execPath,
    [
      path.join(PROJECT_DIRECTORY, "scripts/runExpo.js"),
      "prebuild",
      "--no-install",
      "--template",
      path.join(PROJECT_DIRECTORY, "node_modules/expo/template.tgz"),
    ],
    {
      cwd: outputDirectory,
      env: { ...process.env, CI: "1", ...environment },
      stdio: "pipe",
    },
  );
}

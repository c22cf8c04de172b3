// Fails if a production bundle is too large or contains development code.
const { readdirSync, readFileSync, statSync } = require("node:fs");
const path = require("node:path");

const MAX_BUNDLE_BYTES = 9_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test)\/|\/react-native-web\//;

function checkBundle(platform) {
  const directory = path.join("dist/bundles/_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  const bundlePath = path.join(directory, fileName);
  const byteCount = statSync(bundlePath).size;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );

  if (!sources.some((source) => /^\/?src\//.test(source))) {
    throw new Error(
      `${bundlePath}.map has no source path that starts with src/`,
    );
  }
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains ${forbiddenSources.join(", ")}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `${bundlePath} has ${byteCount} bytes, above the limit of ${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${byteCount} bytes, ${sources.length} production modules`,
  );
}

checkBundle("ios");
checkBundle("android");

const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const accessibilityPlugin = require("eslint-plugin-react-native-a11y");
const globals = require("globals");
const { readdirSync } = require("node:fs");

// A directory in src/ imports only the directories after it in this list.
const LAYERS = [
  "app",
  "navigation",
  "scenes",
  "containers",
  "hooks",
  "components",
  "theme",
  "sync",
  "stores",
  "services",
  "domain",
  "assets",
  "lib",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((name) => `./src/${name}`),
  message: `src/${layer} imports only the layers below it.`,
}));

const sceneZones = readdirSync("src/scenes").map((scene) => ({
  target: `./src/scenes/${scene}`,
  from: "./src/scenes",
  except: [`./${scene}`],
  message: "Scenes do not import each other.",
}));

const entryPointZones = [
  {
    target: LAYERS.filter((layer) => layer !== "services").map(
      (layer) => `./src/${layer}`,
    ),
    from: "./src/services",
    message: "Only entry points and tests import services.",
  },
  {
    target: ["./src", "./index.js"],
    from: ["./dev", "./test"],
    message: "Production code imports nothing from dev/ or test/.",
  },
];

module.exports = defineConfig([
  { ignores: ["dist", "ios", "android", "**/.expo"] },
  expoConfig,
  prettierConfig,
  {
    plugins: { "react-native-a11y": accessibilityPlugin },
    settings: {
      "import/resolver": { typescript: { project: "jsconfig.json" } },
      "import/ignore": ["node_modules"],
    },
    rules: {
      ...accessibilityPlugin.configs.basic.rules,
      // A hint that repeats a self-explanatory label only delays screen reader users.
      "react-native-a11y/has-accessibility-hint": "off",
      curly: "error",
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["index.js", "src/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...sceneZones, ...entryPointZones] },
      ],
      "no-restricted-globals": ["error", "window", "document", "navigator"],
    },
  },
  {
    files: ["src/**/*.js"],
    ignores: ["**/*.test.js", "src/services/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Use the clock service." },
        {
          object: "Math",
          property: "random",
          message: "Use the random service.",
        },
      ],
    },
  },
  {
    files: ["src/domain/**/*.js"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*"] }],
    },
  },
  {
    files: ["**/*.test.js", "test/**/*.js"],
    languageOptions: {
      globals: { ...globals.jest, ...globals.node, setTimeZone: "readonly" },
    },
  },
  {
    files: ["**/*.config.js", "{bench,plugins,scripts}/**/*.js"],
    languageOptions: { globals: globals.node },
  },
]);

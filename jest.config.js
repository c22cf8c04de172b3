// Layers without React or native modules run once; all other tests run per platform.
const PURE_DIRECTORIES = [
  "<rootDir>/src/app/",
  "<rootDir>/src/assets/",
  "<rootDir>/src/domain/",
  "<rootDir>/src/lib/",
  "<rootDir>/src/services/geocoding/",
  "<rootDir>/src/stores/",
  "<rootDir>/src/sync/",
  "<rootDir>/src/theme/",
  "<rootDir>/test/nativeConfig/",
  "<rootDir>/test/simulation/",
];

const sharedOptions = {
  testEnvironment: "<rootDir>/test/setup/TimeZoneEnvironment.js",
  setupFilesAfterEnv: ["<rootDir>/test/setup/failOnConsoleOutput.js"],
  modulePathIgnorePatterns: ["<rootDir>/dist/"],
  moduleNameMapper: {
    "^~/(.*)$": "<rootDir>/src/$1",
    "^~test/(.*)$": "<rootDir>/test/$1",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test}/**/*.test.js"],
    testPathIgnorePatterns: [...PURE_DIRECTORIES, "<rootDir>/test/e2e/"],
    setupFilesAfterEnv: [
      ...sharedOptions.setupFilesAfterEnv,
      "<rootDir>/test/setup/setUpReactNative.js",
    ],
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@quidone|@rozhkov|@shopify|color))",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedOptions,
      displayName: "pure",
      testMatch: PURE_DIRECTORIES.map((path) => `${path}**/*.test.js`),
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};

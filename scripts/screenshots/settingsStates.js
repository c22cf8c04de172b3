const { pressButton } = require("../preview/pageActions");
const { createSteps, pressTestId, scrollToText, simulate } = require("./steps");

const openSettings = pressTestId("settings-button");

function pickBackupFile(filePath) {
  return async (page) => {
    const fileChooser = page.waitForEvent("filechooser");
    await pressButton(page, "Restore a backup");
    await (await fileChooser).setFiles(filePath);
  };
}

function causeRenderError(page) {
  return page.evaluate(() =>
    window.simulator.getApp().store.setState({ calendarPreferences: null }),
  );
}

module.exports = {
  "onboarding-1": { scenario: "firstLaunch" },
  "onboarding-2": { scenario: "firstLaunch", prepare: createSteps("Next") },
  "onboarding-3": {
    scenario: "firstLaunch",
    prepare: createSteps("Next", "Next"),
  },
  settings: { prepare: openSettings },
  "settings-permission-denied": {
    prepare: createSteps(
      simulate("setPermissions", { notifications: "denied" }),
      openSettings,
      scrollToText("Version"),
    ),
  },
  "settings-coins": { prepare: createSteps(openSettings, "How coins work") },
  "settings-credits": { prepare: createSteps(openSettings, "Credits") },
  "settings-reset-1": { prepare: createSteps(openSettings, "Reset all data") },
  "settings-reset-2": {
    prepare: createSteps(openSettings, "Reset all data", "Reset"),
  },
  "settings-restore": {
    prepare: createSteps(
      openSettings,
      pickBackupFile("test/fixtures/backupVersion1.json"),
    ),
  },
  "settings-restore-error": {
    prepare: createSteps(openSettings, pickBackupFile("package.json")),
  },
  "alarm-check": { prepare: createSteps("Alarm check") },
  "alarm-check-failing": {
    prepare: createSteps(
      simulate("setConditions", {
        batteryOptimization: false,
        exactAlarms: false,
      }),
      "Alarm check",
    ),
  },
  "alarm-check-test": {
    platform: "ios",
    prepare: createSteps("Alarm check", /^Test alarm/),
  },
  recovery: { scenario: "damaged" },
  "render-error": { prepare: causeRenderError },
};

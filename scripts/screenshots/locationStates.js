const { createSteps, fillInput, pressTestId, simulate } = require("./steps");

const STATION = { lat: 48.1402, lng: 11.5583 };

const openList = pressTestId("tab-location");
const openEditor = createSteps(openList, "Add place");
const moveNearStation = simulate("setPosition", { lat: 48.1445, lng: 11.5685 });

module.exports = {
  locations: { prepare: openList },
  "locations-empty": { scenario: "empty", prepare: openList },
  "locations-approaching": {
    prepare: createSteps(
      openList,
      simulate("advanceTime", 4000),
      simulate("setPosition", null),
      simulate("advanceTime", 40_000),
      simulate("setPosition", { lat: 48.24, lng: 11.645 }),
    ),
  },
  "locations-while-using": {
    prepare: createSteps(
      openList,
      simulate("setPermissions", { location: "whenInUse" }),
    ),
  },
  "locations-permission-denied": {
    prepare: createSteps(
      openList,
      simulate("setPermissions", { location: "denied" }),
    ),
  },
  "locations-already-inside": {
    prepare: createSteps(openEditor, pressTestId("grid-map"), "Save place"),
  },
  "location-editor": {
    prepare: createSteps(openList, moveNearStation, /^Central Station/),
  },
  "location-editor-no-pin": {
    scenario: "empty",
    prepare: createSteps(openEditor, "Save place"),
  },
  "location-editor-offline": {
    prepare: createSteps(openEditor, simulate("setOnline", false)),
  },
  "location-editor-search": {
    prepare: createSteps(
      openEditor,
      fillInput("location-search-input", "munchen"),
    ),
  },
  "location-editor-no-match": {
    prepare: createSteps(
      openEditor,
      fillInput("location-search-input", "xqzzyx"),
    ),
  },
  "location-editor-ring-by": {
    prepare: createSteps(
      openEditor,
      pressTestId("grid-map"),
      /^Ring by/,
      "Set time",
    ),
  },
  "location-editor-permission": {
    scenario: "firstLaunch",
    prepare: createSteps("Skip", openEditor, "Show my position"),
  },
  arrival: { prepare: simulate("setPosition", STATION) },
  "arrival-unpaid": {
    prepare: createSteps(
      simulate("setPosition", STATION),
      /^Dismiss/,
      moveNearStation,
      simulate("setPosition", STATION),
    ),
  },
  "arrival-deadline": {
    prepare: createSteps(
      openList,
      /^Airport/,
      /^Ring by/,
      "Set time",
      "Save place",
      simulate("advanceTime", 3_660_000),
    ),
  },
};

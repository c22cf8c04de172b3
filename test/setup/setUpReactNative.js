require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The layout half of FlashList's jestSetup, whose other half is broken in version 2.0.2.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 700 });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 260 }),
  };
});

require("react-native-reanimated").setUpTests();

jest.useFakeTimers();

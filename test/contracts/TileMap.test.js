import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import MapView, { Circle, Marker } from "react-native-maps";

import TileMap from "~/services/map/TileMap";

jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

// At 60° north, a degree of longitude is half as long as a degree of latitude.
const VIEWPORT = { lat: 60, lng: 10, spanM: 1113.2 };
const PANNED_REGION = {
  latitude: 60,
  longitude: 10.5,
  latitudeDelta: 0.03,
  longitudeDelta: 0.02,
};

let props;
let animateToRegion;

beforeEach(() => {
  animateToRegion = jest
    .spyOn(MapView.prototype, "animateToRegion")
    .mockClear();
  props = {
    viewport: VIEWPORT,
    onViewportChange: jest.fn(),
    pin: null,
    radiusM: 500,
    position: null,
    onPress: jest.fn(),
    isDark: false,
    colors: { pin: "#e03131", primary: "#1864ab" },
  };
  render(<TileMap {...props} />);
});

function emitMapEvent(eventName, nativeEvent) {
  fireEvent(screen.getByTestId("tile-map"), eventName, { nativeEvent });
}

function finishGesture(region) {
  // Apple Maps never sets isGesture.
  emitMapEvent("regionChangeComplete", {
    region,
    isGesture: Platform.OS === "android",
  });
}

test("starts with a square region of spanM", () => {
  expect(screen.getByTestId("tile-map").props.initialRegion).toEqual({
    latitude: 60,
    longitude: 10,
    latitudeDelta: expect.closeTo(0.01, 6),
    longitudeDelta: expect.closeTo(0.02, 6),
  });
});

test.each([
  ["a portrait map", PANNED_REGION],
  [
    "a landscape map",
    { ...PANNED_REGION, latitudeDelta: 0.01, longitudeDelta: 0.05 },
  ],
  ["a negative longitudeDelta", { ...PANNED_REGION, longitudeDelta: -359.98 }],
])("reports the span of the shorter side for %s", (_, region) => {
  emitMapEvent("mapReady");

  finishGesture(region);

  expect(props.onViewportChange.mock.calls).toEqual([
    [{ lat: 60, lng: 10.5, spanM: expect.closeTo(1113.2) }],
  ]);
});

test("does not move the camera to the viewport that it reported", () => {
  emitMapEvent("mapReady");
  finishGesture(PANNED_REGION);
  const [viewport] = props.onViewportChange.mock.lastCall;

  screen.rerender(<TileMap {...props} viewport={{ ...viewport }} />);

  expect(animateToRegion).not.toHaveBeenCalled();
});

test("moves the camera to a new viewport once the map is ready", () => {
  screen.rerender(<TileMap {...props} viewport={{ ...VIEWPORT, lng: 10.5 }} />);
  expect(animateToRegion).not.toHaveBeenCalled();

  emitMapEvent("mapReady");

  expect(animateToRegion.mock.lastCall[0]).toMatchObject({ longitude: 10.5 });
});

test("does not report the end of its own camera move", () => {
  emitMapEvent("mapReady");
  screen.rerender(<TileMap {...props} viewport={{ ...VIEWPORT, lng: 10.5 }} />);

  emitMapEvent("regionChangeComplete", {
    region: PANNED_REGION,
    isGesture: false,
  });

  expect(props.onViewportChange).not.toHaveBeenCalled();
});

test.each(["press", "poiClick"])(
  "reports the coordinates of a %s",
  (eventName) => {
    emitMapEvent(eventName, {
      coordinate: { latitude: 60.1, longitude: 10.2 },
    });

    expect(props.onPress.mock.calls).toEqual([[{ lat: 60.1, lng: 10.2 }]]);
  },
);

test("draws the pin, its circle and the position", () => {
  emitMapEvent("mapReady");

  screen.rerender(
    <TileMap
      {...props}
      pin={{ lat: 60, lng: 10 }}
      position={{ lat: 61, lng: 11 }}
    />,
  );

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: { latitude: 60, longitude: 10 },
    radius: 500,
  });
  expect(
    screen.UNSAFE_getAllByType(Marker).map((marker) => marker.props.coordinate),
  ).toEqual([
    { latitude: 60, longitude: 10 },
    { latitude: 61, longitude: 11 },
  ]);
});

test("creates a new map at the current viewport when the theme changes", () => {
  screen.rerender(
    <TileMap {...props} isDark viewport={{ ...VIEWPORT, lng: 12 }} />,
  );

  expect(screen.getByTestId("tile-map").props).toMatchObject({
    userInterfaceStyle: "dark",
    initialRegion: { longitude: 12 },
  });
});

import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { getDistanceM } from "~/domain/geoAlarms/geometry";
import allowLoggedErrors from "~test/allowLoggedErrors";
import { buildPosition, PIN } from "~test/builders";

import renderApp, { waitForApp } from "./renderApp";
import {
  pressButton,
  pressDialogButton,
  pressRole,
  pressTestId,
  typeText,
} from "./userActions";

const OFFLINE_MESSAGE = "Search unavailable offline.";

async function openNewPlace(options) {
  const simulator = await renderApp(options);
  await pressTestId("tab-location");
  await pressButton("Add place");
  return simulator;
}

/** The map is 450 pixels square, at 5 m per pixel. */
async function tapMap(pixel = { x: 225, y: 225 }) {
  await fireEventAsync(screen.getByTestId("grid-map"), "layout", {
    nativeEvent: { layout: { width: 450, height: 450 } },
  });
  await waitForApp();
  await act(async () =>
    fireGestureHandler(getByGestureTestId("grid-map-tap"), [
      { ...pixel, state: State.ACTIVE },
    ]),
  );
}

async function selectCentralStation() {
  await typeText("location-search-input", "central");
  await pressTestId("location-search-result");
}

test("a search result supplies the pin and the name, with the default radius", async () => {
  const simulator = await openNewPlace();
  await selectCentralStation();
  await pressButton("Save place");

  expect(simulator.getState().data.geoAlarms[0]).toMatchObject({
    name: "Central Station",
    ...PIN,
    radiusM: 500,
  });
});

test("a search result keeps a name that the user typed", async () => {
  await openNewPlace();
  await typeText("location-name-input", "Work");
  await selectCentralStation();

  expect(screen.getByTestId("location-name-input")).toHaveDisplayValue("Work");
});

test("a search result shows its kind, region and distance", async () => {
  const simulator = await openNewPlace();
  await simulator.setPosition(buildPosition(12_000));
  await typeText("location-search-input", "central");

  expect(screen.getByText("Station · Bavaria, DE · 12 km")).toBeOnTheScreen();
});

test("a tap on the grid drops the pin at the matching coordinates", async () => {
  const simulator = await openNewPlace();
  await simulator.setPosition(PIN);
  await tapMap({ x: 225, y: 25 });
  await pressButton("Save place");

  expect(
    getDistanceM(simulator.getState().data.geoAlarms[0], buildPosition(1000)),
  ).toBeLessThan(1);
});

test("saving without a pin is refused", async () => {
  await openNewPlace();
  await pressButton("Save place");

  expect(
    screen.getByText("Tap the map to drop a pin, or search for a place."),
  ).toBeOnTheScreen();
});

test("the Train preset and Every time are saved", async () => {
  await openNewPlace();
  await selectCentralStation();
  await pressButton("Train");
  await pressRole("radio", "Every time");
  await pressButton("Save place");

  expect(screen.getByText("2 km · Every time")).toBeOnTheScreen();
});

test("a ring-by time is scheduled on the device", async () => {
  const simulator = await openNewPlace();
  await selectCentralStation();
  await pressRole("switch", "Ring by a set time");
  await pressButton("Set time");
  await pressButton("Save place");

  expect(await simulator.getScheduledTimes("arrival")).toEqual([
    new Date("2027-01-10T23:00"),
  ]);
});

test("saving inside the radius shows a notice instead of ringing", async () => {
  const simulator = await openNewPlace();
  await simulator.setPosition(buildPosition(100));
  await selectCentralStation();
  await pressButton("Save place");

  expect(screen.getByText(/You’re already inside this area/)).toBeOnTheScreen();
  expect(await simulator.getPlayingRingtoneId()).toBeNull();
});

test("acceptance check 6: with location denied the alarm is stored as inactive, with a warning", async () => {
  await openNewPlace({ permissions: { location: "denied" } });
  await selectCentralStation();
  await pressButton("Save place");

  expect(screen.getByText("Location access is needed")).toBeOnTheScreen();
  expect(screen.getByTestId("location-row")).toHaveTextContent(
    /Central Station.*Inactive/,
  );
});

test("Show my position explains the permission and then requests foreground access", async () => {
  const simulator = await openNewPlace({
    permissions: { location: "undetermined" },
  });
  await pressButton("Show my position");
  await pressDialogButton("Allow location");

  expect(simulator.getState().locationPermission.access).toBe("whenInUse");
});

describe("offline", () => {
  test("acceptance check 11: search is unavailable, and a pin can be dropped", async () => {
    const simulator = await openNewPlace({
      serviceOverrides: { TileMap: () => <View testID="tile-map" /> },
    });
    expect(screen.getByTestId("tile-map")).toBeOnTheScreen();
    await simulator.setOnline(false);
    await typeText("location-search-input", "central");
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    await tapMap();
    await pressButton("Save place");
    expect(screen.getByTestId("location-row")).toBeOnTheScreen();
  });

  test("typed coordinates are a result", async () => {
    const simulator = await openNewPlace();
    await simulator.setOnline(false);
    await typeText("location-search-input", "48.1402, 11.5583");

    expect(screen.getByTestId("location-search-result")).toHaveTextContent(
      /48.1402, 11.5583/,
    );
  });
});

describe("search failures", () => {
  async function searchWith(search, text = "central") {
    await openNewPlace({ serviceOverrides: { geocoder: { search } } });
    await typeText("location-search-input", text);
  }

  test("an error shows the offline message", async () => {
    allowLoggedErrors(/geocoder.search failed/);
    await searchWith(() => Promise.reject(new Error("Out of memory")));

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test("a search times out after 8 seconds", async () => {
    await searchWith(() => new Promise(() => {}));
    await act(() => jest.advanceTimersByTimeAsync(7000));
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test("no match suggests dropping a pin", async () => {
    await searchWith(async () => []);

    expect(
      screen.getByText("No match. You can drop a pin instead."),
    ).toBeOnTheScreen();
  });

  test("a stale result does not replace a newer one", async () => {
    const resolversByText = {};
    await searchWith(
      (text) => new Promise((resolve) => (resolversByText[text] = resolve)),
      "old",
    );
    await typeText("location-search-input", "new");
    for (const name of ["new", "old"]) {
      await act(async () =>
        resolversByText[name]([{ name, kind: "city", ...PIN }]),
      );
    }

    expect(screen.getByTestId("location-search-result")).toHaveTextContent(
      /new/,
    );
  });
});

import { MINUTE_MS } from "~/lib/time";

import {
  describeOnPlatform,
  flushPromises,
  PLATFORM,
  setUpFakeServices,
  setUpRealServices,
} from "./setUpServices";

function setUpFakeSystem() {
  const services = setUpFakeServices();
  return {
    ...services,
    setOnline: services.network.controls.setOnline,
    setAppState: (state) =>
      services.appState.controls.setActive(state === "active"),
  };
}

function setUpRealSystem() {
  const { native, ...services } = setUpRealServices();
  return {
    ...services,
    setOnline: native.netInfo.setOnline,
    setAppState: native.appState.setState,
  };
}

describe.each([
  ["fake", setUpFakeSystem],
  ["real", setUpRealSystem],
])("%s services", (_, setUpSystem) => {
  test("network reports each change once", async () => {
    const { network, setOnline } = setUpSystem();
    const reportedValues = [];
    network.onChange(() => reportedValues.push(network.isOnline()));
    await flushPromises();

    for (const isOnline of [false, false, true]) {
      await setOnline(isOnline);
    }

    expect(reportedValues).toEqual([false, true]);
  });

  test("appState treats inactive and background as one state", async () => {
    const { appState, setAppState } = setUpSystem();
    const handleChange = jest.fn();
    appState.onChange(handleChange);

    for (const state of ["inactive", "background", "active"]) {
      await setAppState(state);
    }

    expect(handleChange.mock.calls).toEqual([[false], [true]]);
  });

  test("device describes the phone and the app", () => {
    const { device } = setUpSystem();

    expect(device).toMatchObject({
      platform: PLATFORM,
      appVersion: require("../../package.json").version,
    });
    expect(device.getCalendarPreferences()).toEqual({
      uses24HourClock: true,
      firstWeekday: 1,
    });
  });

  test("storage writes, lists and removes values", async () => {
    const { storage } = setUpSystem();
    await storage.setItem("first", "1");
    await storage.setItem("second", "2");

    await storage.multiRemove(["first"]);

    expect(await storage.getAllKeys()).toEqual(["second"]);
    expect(await storage.getItem("first")).toBeNull();
    expect(await storage.getItem("second")).toBe("2");
  });
});

test("every fake has a real service with the same members", () => {
  const { native, ...realServices } = setUpRealServices();
  const fakeServices = setUpFakeServices();

  expect(Object.keys(realServices).sort()).toEqual(
    Object.keys(fakeServices).sort(),
  );
  for (const [serviceName, fake] of Object.entries(fakeServices)) {
    const mismatchedMembers = Object.keys(fake ?? {})
      .filter((name) => name !== "controls")
      .filter(
        (name) => typeof fake[name] !== typeof realServices[serviceName][name],
      );
    expect({ [serviceName]: mismatchedMembers }).toEqual({ [serviceName]: [] });
  }
});

test("network contacts no reachability host", async () => {
  const originalFetch = global.fetch;
  const fetchMock = jest.fn(async () => ({ status: 204 }));
  global.fetch = fetchMock;

  setUpRealServices();
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  global.fetch = originalFetch;

  expect(fetchMock).not.toHaveBeenCalled();
});

test("clock ticks on whole seconds until unsubscribed", () => {
  const { clock } = setUpRealServices();
  const tickTimes = [];
  jest.advanceTimersByTime(300);
  const unsubscribe = clock.onTick(() =>
    tickTimes.push(clock.getNow().toISOString()),
  );

  jest.advanceTimersByTime(2000);
  unsubscribe();
  jest.advanceTimersByTime(2000);

  expect(tickTimes).toEqual([
    "2027-01-10T21:00:01.000Z",
    "2027-01-10T21:00:02.000Z",
  ]);
});

test("device releases the screen only if it holds it", async () => {
  const { device, native } = setUpRealServices();

  for (const shouldKeepAwake of [false, true, false, false]) {
    await device.setKeepAwake(shouldKeepAwake);
  }

  expect(native.device.mocks.activate).toHaveBeenCalledTimes(1);
  expect(native.device.mocks.deactivate).toHaveBeenCalledTimes(1);
});

describeOnPlatform("ios", () => {
  test("TileMap needs no API key", () => {
    expect(setUpRealServices().TileMap).toEqual(expect.any(Function));
  });

  test.each(["react-native-notify-kit", "react-native-volume-manager"])(
    "%s is never loaded",
    (packageName) => {
      const loadPackage = jest.fn();
      jest.doMock(packageName, loadPackage);

      setUpRealServices();

      expect(loadPackage).not.toHaveBeenCalled();
    },
  );
});

describeOnPlatform("android", () => {
  test.each([
    [false, null],
    [true, expect.any(Function)],
  ])(
    "TileMap exists only with an API key (%s)",
    (hasGoogleMapsApiKey, expected) => {
      expect(setUpRealServices({ hasGoogleMapsApiKey }).TileMap).toEqual(
        expected,
      );
    },
  );
});

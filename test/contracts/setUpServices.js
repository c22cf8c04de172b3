import { Platform } from "react-native";

import { NOW } from "~test/builders";
import createFakeServices from "~test/fakes/createFakeServices";

import installNativeModules from "./nativeModules/installNativeModules";

export const PLATFORM = Platform.OS;

/** Defines the tests only in the Jest project of platform. */
export function describeOnPlatform(platform, defineTests) {
  if (platform === PLATFORM) {
    describe(`on ${platform}`, defineTests);
  }
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function setUpFakeServices() {
  const services = createFakeServices({
    platform: PLATFORM,
    now: NOW,
    startProcess() {},
  });
  services.appState.controls.setActive(true);
  return services;
}

/** Returns the real services and native, the fake native modules under them. */
export function setUpRealServices(options) {
  const native = installNativeModules(options);
  const createServices = require("~/services/createServices").default;
  return { ...createServices(), native };
}

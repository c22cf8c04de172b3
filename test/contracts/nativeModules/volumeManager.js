/** Android volumes are integer steps, which the library converts with 32-bit floats. */
export default function createVolumeManager() {
  const stepCounts = { music: 15, alarm: 7 };
  const steps = { music: 12, alarm: 6 };
  const getRatio = (type) => Math.fround(steps[type] / stepCounts[type]);
  const eventMethods = { addListener() {}, removeListeners() {} };

  const nativeModule = {
    ...eventMethods,
    getVolume: jest.fn(async () => ({
      volume: getRatio("music"),
      alarm: getRatio("alarm"),
    })),
    setVolume(ratio, { type }) {
      steps[type] = Math.trunc(
        Math.fround(Math.fround(ratio) * stepCounts[type]),
      );
    },
  };

  return {
    reactNativeModules: {
      VolumeManager: nativeModule,
      VolumeManagerSilentListener: eventMethods,
    },

    steps,
    stepCounts,
    mocks: nativeModule,
  };
}

/** Returns an Expo native module with members. Its emit method sends an event to JavaScript. */
export default function createExpoModule(members) {
  // expo-modules-core uses a module as its own event emitter only if it has a name.
  return Object.assign(new globalThis.expo.NativeModule(), members, {
    __expo_module_name__: "FakeModule",
  });
}

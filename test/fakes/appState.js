import createEmitter from "~/lib/createEmitter";

export default function createFakeAppState() {
  const changeEmitter = createEmitter();
  let isAppActive = false;

  return {
    isActive: () => isAppActive,
    onChange: changeEmitter.subscribe,

    controls: {
      async setActive(isActive) {
        if (isActive !== isAppActive) {
          isAppActive = isActive;
          await changeEmitter.emit(isActive);
        }
      },
    },
  };
}

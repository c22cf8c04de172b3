import createEmitter from "~/lib/createEmitter";

export default function createFakeNetwork() {
  const changeEmitter = createEmitter();
  let isConnected = true;

  return {
    isOnline: () => isConnected,
    onChange: changeEmitter.subscribe,

    controls: {
      async setOnline(isOnline) {
        if (isOnline !== isConnected) {
          isConnected = isOnline;
          await changeEmitter.emit();
        }
      },
    },
  };
}

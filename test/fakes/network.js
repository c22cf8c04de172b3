import createEmitter from "~/lib/createEmitter";

export default function createFakeNetwork() {
  const changeEmitter = createEmitter();
  let isConnected = true;

  return {
    isOnline: () => isConnected,
    onChange: changeEmitter.subscribe,

    controls: {
      setOnline(isOnline) {
        isConnected = isOnline;
        return changeEmitter.emit();
      },
    },
  };
}

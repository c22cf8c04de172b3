import NetInfo from "@react-native-community/netinfo";

import createEmitter from "~/lib/createEmitter";

export default function createNetwork() {
  const changeEmitter = createEmitter();
  let isOnline = true;

  // By default NetInfo polls a Google host on iOS. Without that, only isConnected is valid.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    // null means unknown.
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      changeEmitter.emit();
    }
  });

  return { isOnline: () => isOnline, onChange: changeEmitter.subscribe };
}

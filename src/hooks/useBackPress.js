import { useEffect, useEffectEvent } from "react";

import useServices from "./useServices";

/** While isEnabled, the Android back button calls onBackPress, or does nothing without it. */
export default function useBackPress(onBackPress, isEnabled = true) {
  const { device } = useServices();
  const handleBackPress = useEffectEvent(() => onBackPress?.());
  useEffect(
    () => (isEnabled ? device.onBackPress(() => handleBackPress()) : undefined),
    [device, isEnabled],
  );
}

import { useEffect, useEffectEvent } from "react";

import useServices from "./useServices";

/** While mounted, the Android back button calls onBackPress, or does nothing without it. */
export default function useBackPress(onBackPress) {
  const { device } = useServices();
  const handleBackPress = useEffectEvent(() => onBackPress?.());
  useEffect(() => device.onBackPress(() => handleBackPress()), [device]);
}

import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import useActions from "./useActions";

/** Keeps the store's motion current while the scene is focused and isEnabled. */
export default function usePositionUpdates(isEnabled = true) {
  const { subscribeToPositions } = useActions();
  useFocusEffect(
    useCallback(
      () => (isEnabled ? subscribeToPositions() : undefined),
      [subscribeToPositions, isEnabled],
    ),
  );
}

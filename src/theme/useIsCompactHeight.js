import { useWindowDimensions } from "react-native";

const COMPACT_HEIGHT_LIMIT = 720;

export default function useIsCompactHeight() {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT;
}

import useCurrentTime from "~/hooks/useCurrentTime";
import { getLocalTime } from "~/lib/time";

import TimeDisplay from "./TimeDisplay";

export default function CurrentTimeDisplay(textProps) {
  return (
    <TimeDisplay
      time={getLocalTime(useCurrentTime())}
      isCentered
      {...textProps}
    />
  );
}

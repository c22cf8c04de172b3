import Card from "~/components/Card";
import SegmentedControl from "~/components/SegmentedControl";
import Text from "~/components/Text";
import { formatCoordinates } from "~/lib/format";
import { SECOND_MS } from "~/lib/time";
import { buildPosition } from "~test/builders";

import { HOME_POSITION } from "../sampleData/createTypicalData";
import CommandButtons from "./CommandButtons";

const ACCESS_OPTIONS = [
  { value: "always", label: "Always" },
  { value: "whenInUse", label: "While using" },
  { value: "denied", label: "Denied" },
];
const RIDE_LENGTH_M = 3100;
const STEP_LENGTH_M = 200;
const STEP_DURATION_MS = 12 * SECOND_MS;
const STEP_DELAY_MS = 200;

async function travelToPin(simulator, geoAlarm) {
  for (
    let remainingM = RIDE_LENGTH_M;
    remainingM > -STEP_LENGTH_M;
    remainingM -= STEP_LENGTH_M
  ) {
    await simulator.advanceTime(STEP_DURATION_MS);
    await simulator.setPosition(
      buildPosition(geoAlarm.radiusM + remainingM, { origin: geoAlarm }),
    );
    await new Promise((resolve) => setTimeout(resolve, STEP_DELAY_MS));
  }
}

export default function LocationSection({ simulator, snapshot }) {
  const { data, locationPermission, position, trackingMode } = snapshot;
  const enabledAlarms = data.geoAlarms.filter(({ enabled }) => enabled);
  const destination =
    enabledAlarms.findLast(({ state }) => state === "armed") ??
    enabledAlarms.at(-1);
  return (
    <Card title="Location">
      <Text color="onSurfaceVariant">
        {position ? formatCoordinates(position) : "No signal"} · tracking{" "}
        {trackingMode}
      </Text>
      <CommandButtons
        commands={{
          "Travel to the pin":
            destination && (() => travelToPin(simulator, destination)),
          "Go home": () => simulator.setPosition(HOME_POSITION),
          "Lose signal": position && (() => simulator.setPosition(null)),
        }}
      />
      <SegmentedControl
        label="Location permission"
        options={ACCESS_OPTIONS}
        value={locationPermission.access}
        onChange={(location) => simulator.setPermissions({ location })}
      />
    </Card>
  );
}

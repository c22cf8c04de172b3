import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { getLatestPosition } from "~/domain/geoAlarms/motion";
import useAppStore from "~/hooks/useAppStore";

const GREENWICH = { lat: 51.4779, lng: 0 };
const SPAN_PER_RADIUS = 4.5;
const MIN_SPAN_PER_RADIUS = 2.6;

function createViewport({ lat, lng }, radiusM) {
  return { lat, lng, spanM: radiusM * SPAN_PER_RADIUS };
}

/**
 * While no viewport is set, the map follows the device, or without a position shows the
 * last saved place. setViewport takes a viewport, an updater function, or null to follow.
 */
export default function useViewport() {
  const { getValues } = useFormContext();
  const radiusM = useWatch({ name: "radiusM" });
  const defaultCenter = useAppStore(
    ({ motion, data }) =>
      getLatestPosition(motion) ?? data.geoAlarms.at(-1) ?? GREENWICH,
  );
  const defaultViewport = createViewport(defaultCenter, radiusM);
  const [ownViewport, setOwnViewport] = useState(
    () => getValues("pin") && createViewport(getValues("pin"), radiusM),
  );
  const [fittedRadiusM, setFittedRadiusM] = useState(radiusM);

  // Zooms out when the circle outgrows the map.
  if (radiusM !== fittedRadiusM) {
    setFittedRadiusM(radiusM);
    if (ownViewport && ownViewport.spanM < radiusM * MIN_SPAN_PER_RADIUS) {
      setOwnViewport(createViewport(ownViewport, radiusM));
    }
  }

  return {
    viewport: ownViewport ?? defaultViewport,
    setViewport: (update) =>
      setOwnViewport((current) =>
        typeof update === "function"
          ? update(current ?? defaultViewport)
          : update,
      ),
    centerViewport: (center) => setOwnViewport(createViewport(center, radiusM)),
  };
}

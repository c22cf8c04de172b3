import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import { shallow } from "zustand/vanilla/shallow";

import {
  convertToRegion,
  convertToViewport,
  isViewportClose,
} from "./mapRegions";

const ANIMATION_DURATION_MS = 250;

/** Returns the MapView props that keep its camera and viewport equal. */
export default function useMapCamera({ lat, lng, spanM }, onViewportChange) {
  const mapRef = useRef(null);
  // The viewport that the camera was last sent to, or that it last reported.
  const cameraViewportRef = useRef({ lat, lng, spanM });
  const [initialRegion] = useState(() => convertToRegion({ lat, lng, spanM }));
  // Android ignores camera commands until the map is ready.
  const [isMapReady, setMapReady] = useState(false);

  useEffect(() => {
    const viewport = { lat, lng, spanM };
    if (isMapReady && !shallow(viewport, cameraViewportRef.current)) {
      cameraViewportRef.current = viewport;
      mapRef.current.animateToRegion(
        convertToRegion(viewport),
        ANIMATION_DURATION_MS,
      );
    }
  }, [isMapReady, lat, lng, spanM]);

  function handleRegionChangeComplete(region, { isGesture }) {
    const viewport = convertToViewport(region);
    // Apple Maps never sets isGesture.
    const wasMovedByUser =
      Platform.OS === "android"
        ? isGesture
        : !isViewportClose(viewport, cameraViewportRef.current);
    if (isMapReady && wasMovedByUser) {
      cameraViewportRef.current = viewport;
      onViewportChange(viewport);
    }
  }

  return {
    ref: mapRef,
    initialRegion,
    onMapReady: () => setMapReady(true),
    onRegionChangeComplete: handleRegionChangeComplete,
  };
}

import { useRef, useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { View } from "react-native";

import ScrollScreen from "~/components/ScrollScreen";
import useThemedStyles from "~/theme/useThemedStyles";

import MapField from "./MapField";
import PlaceSearch from "./PlaceSearch";
import useViewport from "./useViewport";

// Below this height, as with a keyboard on a small phone, the map gives way to the fields.
const MIN_SPLIT_HEIGHT = 400;

/** Puts the map and its search above a sheet that holds the other fields. */
export default function MapLayout(scrollScreenProps) {
  const styles = useThemedStyles(buildStyles);
  const { getValues, setValue } = useFormContext();
  const { field, fieldState } = useController({ name: "pin" });
  const { viewport, setViewport, centerViewport } = useViewport();
  const [isHeightLimited, setHeightLimited] = useState(false);
  const suggestedNameRef = useRef("");

  function handlePlaceSelect({ name, kind, lat, lng }) {
    field.onChange({ lat, lng });
    centerViewport({ lat, lng });
    // A name that the user typed is kept.
    if (["", suggestedNameRef.current].includes(getValues("name"))) {
      suggestedNameRef.current = kind === "coordinates" ? "" : name;
      setValue("name", suggestedNameRef.current, { shouldValidate: true });
    }
  }

  function handleMapPress(pin) {
    // From here on the map stays where it is instead of following the device.
    setViewport(viewport);
    field.onChange(pin);
  }

  return (
    <View
      style={styles.layout}
      onLayout={({ nativeEvent }) =>
        setHeightLimited(nativeEvent.layout.height < MIN_SPLIT_HEIGHT)
      }
    >
      <View style={[styles.map, isHeightLimited && styles.reducedMap]}>
        <MapField
          pin={field.value}
          viewport={viewport}
          onViewportChange={setViewport}
          onPress={handleMapPress}
        />
      </View>
      <View style={styles.sheet}>
        <ScrollScreen
          {...scrollScreenProps}
          style={styles.sheetContent}
          contentStyle={styles.fields}
        />
      </View>
      <PlaceSearch
        isPinHintVisible={field.value === null && !isHeightLimited}
        pinError={fieldState.error?.message}
        onSelect={handlePlaceSelect}
      />
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  layout: { flex: 1 },
  map: { flex: 1, minHeight: "52%" },
  reducedMap: { minHeight: 96 },
  sheet: {
    flexShrink: 1,
    marginTop: -24,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    overflow: "hidden",
    backgroundColor: colors.surface,
  },
  sheetContent: { flexShrink: 1 },
  fields: { gap: 4, paddingTop: 18, paddingBottom: 0 },
});

import { useState } from "react";
import { Keyboard, View } from "react-native";
import { Searchbar } from "react-native-paper";

import Badge from "~/components/Badge";
import useAnnouncement from "~/components/useAnnouncement";
import { getLatestPosition } from "~/domain/geoAlarms/motion";
import useAppStore from "~/hooks/useAppStore";
import { SCREEN_MARGIN } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

import PlaceResults from "./PlaceResults";
import usePlaceSearch from "./usePlaceSearch";

function getSearchHint({ status, places }) {
  if (status === "unavailable") {
    return { label: "Search unavailable offline.", icon: "wifi-off" };
  }
  if (status === "finished" && places.length === 0) {
    return {
      label: "No match. You can drop a pin instead.",
      icon: "map-search-outline",
    };
  }
  return null;
}

export default function PlaceSearch({ isPinHintVisible, pinError, onSelect }) {
  const styles = useThemedStyles(buildStyles);
  const position = useAppStore(({ motion }) => getLatestPosition(motion));
  const [text, setText] = useState("");
  const search = usePlaceSearch(text, position);
  const searchHint = getSearchHint(search);
  const hasResults = search.places.length > 0;
  useAnnouncement(pinError ?? searchHint?.label);

  function handleSelect(place) {
    Keyboard.dismiss();
    setText("");
    onSelect(place);
  }

  return (
    <View style={styles.overlay}>
      <Searchbar
        testID="location-search-input"
        placeholder="Search for a station or town"
        aria-label="Search for a station or town"
        clearAccessibilityLabel="Clear search"
        value={text}
        loading={search.status === "searching"}
        autoCorrect={false}
        style={styles.searchBar}
        inputStyle={styles.input}
        onChangeText={setText}
      />
      {hasResults && (
        <PlaceResults
          places={search.places}
          origin={position}
          onSelect={handleSelect}
        />
      )}
      <View style={styles.hints}>
        {searchHint && <Badge tone="warning" {...searchHint} />}
        {isPinHintVisible && !hasResults && (
          <Badge
            icon="gesture-tap"
            label={pinError ?? "Tap the map to drop a pin"}
            tone={pinError ? "error" : "neutral"}
            style={!pinError && styles.pinHint}
          />
        )}
      </View>
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  overlay: {
    position: "absolute",
    inset: 0,
    gap: 8,
    padding: SCREEN_MARGIN,
    paddingTop: 12,
    pointerEvents: "box-none",
  },
  searchBar: { boxShadow: "0 1px 4px rgba(16, 42, 67, 0.14)" },
  input: { minHeight: 50, fontSize: 15 },
  hints: { gap: 6, pointerEvents: "none" },
  pinHint: { backgroundColor: colors.surface },
});

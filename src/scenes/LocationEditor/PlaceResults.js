import { ScrollView, StyleSheet } from "react-native";

import ListCard from "~/components/ListCard";
import ListRow from "~/components/ListRow";
import { getDistanceM } from "~/domain/geoAlarms/geometry";
import { formatDistance } from "~/lib/format";
import { CARD_RADIUS } from "~/theme/metrics";

const PLACE_KINDS = {
  station: { name: "Station", icon: "train" },
  city: { name: "City", icon: "city-variant-outline" },
  airport: { name: "Airport", icon: "airplane" },
  coordinates: { name: "Coordinates", icon: "crosshairs" },
};

export default function PlaceResults({ places, origin, onSelect }) {
  function renderPlace(place) {
    const kind = PLACE_KINDS[place.kind];
    const details = [
      kind.name,
      place.region,
      origin && formatDistance(getDistanceM(origin, place)),
    ];
    return (
      <ListRow
        key={`${place.kind}:${place.name}:${place.lat}:${place.lng}`}
        testID="location-search-result"
        icon={kind.icon}
        iconColor="primary"
        title={place.name}
        description={details.filter(Boolean).join(" · ")}
        trailingIcon={null}
        onPress={() => onSelect(place)}
      />
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
      <ListCard>{places.map(renderPlace)}</ListCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  results: {
    flexGrow: 0,
    borderRadius: CARD_RADIUS,
    boxShadow:
      "0 0 0 1px rgba(130, 150, 180, 0.3), 0 8px 24px rgba(8, 16, 32, 0.28)",
  },
});

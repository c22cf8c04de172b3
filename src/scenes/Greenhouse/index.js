import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { arrangeShelves } from "~/domain/goals/greenhouse";
import useAppStore from "~/hooks/useAppStore";

import EmptyGreenhouseCard from "./EmptyGreenhouseCard";
import GlassWall from "./GlassWall";
import PlantDialog from "./PlantDialog";
import Roof, { ROOF_HEIGHT } from "./Roof";
import Shelf, { SHELF_HEIGHT } from "./Shelf";

const MIN_SHELF_COUNT = 3;

function getItemLayout(shelves, index) {
  return {
    index,
    length: SHELF_HEIGHT,
    offset: ROOF_HEIGHT + index * SHELF_HEIGHT,
  };
}

/** route.params.goalId marks the plant of a goal that was just completed. */
export default function Greenhouse({ route }) {
  const { colors } = useTheme();
  const plants = useAppStore(({ data }) => data.greenhousePlants);
  const [selectedPlant, setSelectedPlant] = useState(null);
  const listRef = useRef(null);
  const isEmpty = plants.length === 0;
  const newPlant = plants.find(({ goalId }) => goalId === route.params?.goalId);

  useEffect(() => {
    if (newPlant) {
      listRef.current.scrollToOffset({
        offset: newPlant.shelfIndex * SHELF_HEIGHT,
        animated: false,
      });
    }
  }, [newPlant]);

  return (
    <LinearGradient colors={colors.greenhouseGradient} style={styles.screen}>
      <GlassWall />
      <FlatList
        ref={listRef}
        data={arrangeShelves(plants, isEmpty ? 1 : MIN_SHELF_COUNT)}
        renderItem={({ item }) => (
          <Shelf
            slots={item}
            newPlant={newPlant}
            onPlantPress={setSelectedPlant}
          />
        )}
        getItemLayout={getItemLayout}
        initialNumToRender={4}
        windowSize={3}
        bounces={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <Roof plants={plants} />
            {isEmpty && <EmptyGreenhouseCard />}
          </>
        }
      />
      {selectedPlant && (
        <PlantDialog
          plant={selectedPlant}
          onDismiss={() => setSelectedPlant(null)}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { paddingBottom: 16 },
});

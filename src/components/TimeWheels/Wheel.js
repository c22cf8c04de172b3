import WheelPicker from "@quidone/react-native-wheel-picker";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import WheelItem from "./WheelItem";

export const WHEEL_ITEM_HEIGHT = 44;

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** options is an array of { value, label }. A screen reader adjusts the wheel as one control. */
export default function Wheel({ label, options, value, onChange, testID }) {
  // The picker scrolls to a changed value, which would interrupt a fling, so it gets this one.
  const [restingValue, setRestingValue] = useState(value);
  const selectedIndex = options.findIndex((option) => option.value === value);

  function handleAccessibilityAction({ nativeEvent }) {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    const option = options.at((selectedIndex + step) % options.length);
    setRestingValue(option.value);
    onChange(option.value);
  }

  function renderItemContainer({ key, listRef, item, index, faces }) {
    return (
      <WheelItem
        key={key}
        listRef={listRef}
        item={item}
        index={index}
        faces={faces}
        isSelected={index === selectedIndex}
      />
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={options[selectedIndex].label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.wheel}
    >
      <WheelPicker
        testID={testID}
        data={options}
        value={restingValue}
        width={72}
        style={styles.picker}
        itemHeight={WHEEL_ITEM_HEIGHT}
        renderOverlay={null}
        renderItemContainer={renderItemContainer}
        // Reporting during the scroll means that an early save stores the visible value.
        onValueChanging={({ item }) => onChange(item.value)}
        onValueChanged={({ item }) => setRestingValue(item.value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { overflow: "hidden" },
  // Trims the part of the picker in which items have faded out.
  picker: { marginVertical: -24 },
});

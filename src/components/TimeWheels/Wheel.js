import WheelPicker from "@quidone/react-native-wheel-picker";
import { StyleSheet, View } from "react-native";

import WheelItem from "./WheelItem";

export const WHEEL_ITEM_HEIGHT = 44;

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** options is an array of { value, label }. A screen reader adjusts the wheel as one control. */
export default function Wheel({ label, options, value, onChange, testID }) {
  const selectedIndex = options.findIndex((option) => option.value === value);

  function handleAccessibilityAction({ nativeEvent }) {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    onChange(options.at((selectedIndex + step) % options.length).value);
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
      role="slider"
      aria-label={label}
      aria-valuetext={options[selectedIndex].label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.wheel}
    >
      <WheelPicker
        testID={testID}
        data={options}
        value={value}
        width={72}
        style={styles.picker}
        itemHeight={WHEEL_ITEM_HEIGHT}
        renderOverlay={null}
        renderItemContainer={renderItemContainer}
        // Reporting during the scroll means that an early save stores the visible value.
        onValueChanging={({ item }) => onChange(item.value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { overflow: "hidden" },
  // Trims the part of the picker in which items have faded out.
  picker: { marginVertical: -24 },
});

import { useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { CARD_RADIUS } from "~/theme/metrics";
import useThemedStyles from "~/theme/useThemedStyles";

import Card from "./Card";
import Icon from "./Icon";
import Switch from "./Switch";
import Text from "./Text";
import Touchable from "./Touchable";

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

/**
 * A list card that opens on press, has a switch, and is deleted by a swipe to the left
 * or by a screen reader action. The switch is a sibling of the pressable area, because
 * screen readers skip a control inside another.
 */
export default function SwitchCard({
  label,
  switchProps,
  footer,
  onPress,
  onDelete,
  style,
  testID,
  children,
}) {
  const styles = useThemedStyles(buildStyles);
  const swipeableRef = useRef(null);
  const isSwipingRef = useRef(false);

  function handleSwipeOpen() {
    // The card returns to its position if a rule refuses the deletion.
    swipeableRef.current.close();
    onDelete();
  }

  // With a mouse or trackpad, the release that ends a swipe also counts as a press.
  function handlePress() {
    if (!isSwipingRef.current) {
      onPress();
    }
  }

  function renderDeleteIndicator() {
    return (
      <View aria-hidden style={styles.deleteIndicator}>
        <Icon name="trash-can-outline" color="onError" />
        <Text variant="labelMedium" color="onError">
          Delete
        </Text>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={80}
      containerStyle={styles.swipeable}
      renderRightActions={renderDeleteIndicator}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={handleSwipeOpen}
    >
      <Card testID={testID} style={styles.card}>
        <Touchable
          role="button"
          aria-label={label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onDelete}
          style={style}
          onPress={handlePress}
        >
          {children}
        </Touchable>
        <Switch style={styles.switch} {...switchProps} />
        {footer}
      </Card>
    </Swipeable>
  );
}

const buildStyles = ({ colors }) => ({
  swipeable: { overflow: "visible" },
  card: { gap: 0, padding: 0 },
  switch: { position: "absolute", top: 20, right: 16 },
  deleteIndicator: {
    alignItems: "center",
    justifyContent: "center",
    width: 96,
    marginLeft: 8,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.error,
  },
});

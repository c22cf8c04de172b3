import { View } from "react-native";

import IconButton from "~/components/IconButton";
import Row from "~/components/Row";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useIsCompactHeight from "~/theme/useIsCompactHeight";
import useThemedStyles from "~/theme/useThemedStyles";

const DIGIT_ROWS = ["123", "456", "789"];

export default function Keypad({ onDigitPress, onDeletePress, onSubmitPress }) {
  const styles = useThemedStyles(buildStyles);
  const isCompact = useIsCompactHeight();
  const gap = isCompact ? 6 : 10;
  const keyStyle = [styles.key, { height: isCompact ? 46 : 60 }];

  function renderDigitKey(digit) {
    return (
      <Touchable
        key={digit}
        role="button"
        testID={`keypad-${digit}`}
        style={keyStyle}
        onPress={() => onDigitPress(digit)}
      >
        <Text variant="headlineMedium" color="onSky">
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={{ gap }}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap={gap}>
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap={gap}>
        <IconButton
          testID="keypad-delete"
          icon="backspace-outline"
          label="Delete digit"
          color="onSky"
          style={keyStyle}
          onPress={onDeletePress}
        />
        {renderDigitKey("0")}
        <IconButton
          testID="keypad-submit"
          icon="check-bold"
          label="Check answer"
          color="onSun"
          style={[keyStyle, styles.submitKey]}
          onPress={onSubmitPress}
        />
      </Row>
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 18,
    backgroundColor: colors.skyControl,
  },
  submitKey: { backgroundColor: colors.sun },
});

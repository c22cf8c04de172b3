import { useFocusEffect } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useCallback } from "react";
import { View } from "react-native";

import Button from "~/components/Button";
import Icon from "~/components/Icon";
import ScrollScreen from "~/components/ScrollScreen";
import Text from "~/components/Text";
import CurrentTimeDisplay from "~/containers/CurrentTimeDisplay";
import useActions from "~/hooks/useActions";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import useNextRing from "~/hooks/useNextRing";
import { formatDuration } from "~/lib/format";
import useThemedStyles from "~/theme/useThemedStyles";

export default function Bedside({ navigation }) {
  const styles = useThemedStyles(buildStyles);
  const { setBedsideMode } = useActions();
  const { formatDayAndTime } = useCalendarPreferences();
  const { now, nextRing } = useNextRing();
  // The clock shifts a little every minute, so that it does not burn into an OLED screen.
  const burnInShift = {
    transform: [{ translateY: (now.getMinutes() % 8) * 3 }],
  };

  useFocusEffect(
    useCallback(() => {
      setBedsideMode(true);
      return () => setBedsideMode(false);
    }, [setBedsideMode]),
  );

  return (
    <ScrollScreen
      style={styles.screen}
      contentStyle={styles.content}
      footer={
        <>
          <Text variant="bodySmall" color="onBedside" isCentered>
            Keep this screen open, the volume up and your phone charging. Alarms
            then ring even in silent mode.
          </Text>
          <Button
            variant="bedside"
            label="Leave bedside mode"
            isSmall
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <StatusBar hidden style="light" />
      <View accessible style={[styles.clock, burnInShift]}>
        <Icon name="moon-waning-crescent" size={28} color="onBedside" />
        <CurrentTimeDisplay
          variant="displayLarge"
          color="onBedside"
          allowFontScaling={false}
          style={styles.time}
        />
        <Text variant="bodyLarge" color="onBedside" isCentered>
          {nextRing
            ? `${formatDayAndTime(nextRing, now)} · in ${formatDuration(nextRing - now)}`
            : "No alarm is set"}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const buildStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.bedsideBackground },
  content: { justifyContent: "center" },
  clock: { alignItems: "center" },
  time: { fontSize: 88, lineHeight: 108 },
});

import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import CoinImage from "~/components/CoinImage";
import GradientScreen from "~/components/GradientScreen";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import { REPEAT_AWARD_INTERVAL_HOURS } from "~/domain/geoAlarms/arrivals";
import useActions from "~/hooks/useActions";
import useBackPress from "~/hooks/useBackPress";
import useCalendarPreferences from "~/hooks/useCalendarPreferences";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatDistance } from "~/lib/format";

import PulsingMarker from "./PulsingMarker";

export default function Arrival({ arrival }) {
  const { dismissArrival } = useActions();
  const { formatDayAndTime } = useCalendarPreferences();
  const now = useCurrentTime();
  const isDeadline = arrival.cause === "deadline";

  function getTexts() {
    if (isDeadline) {
      return {
        overline: "Time to check for",
        caption:
          "No arrival was detected by the time you set. See where you are.",
      };
    }
    return arrival.isSilent
      ? {
          overline: "You arrived at",
          caption: formatDayAndTime(arrival.arrivedAt, now),
        }
      : {
          overline: "You’re arriving at",
          caption: `Within ${formatDistance(arrival.radiusM)} of your pin`,
        };
  }

  const { overline, caption } = getTexts();
  useAnnouncement(`${overline} ${arrival.name}`);
  useBackPress();

  return (
    <GradientScreen
      gradient="arrivalGradient"
      contentStyle={styles.content}
      footer={
        <Button
          variant="onSky"
          label="Dismiss"
          style={styles.button}
          onPress={() => dismissArrival(arrival.id)}
        >
          {arrival.award > 0 && (
            <>
              <CoinImage size={22} />
              <Text variant="titleMedium" color="onSun">
                +{arrival.award}
              </Text>
            </>
          )}
        </Button>
      }
    >
      <PulsingMarker icon={isDeadline ? "clock-alert" : "map-marker-check"} />
      <Text
        variant="bodyLarge"
        color="onSky"
        isCentered
        style={styles.overline}
      >
        {overline}
      </Text>
      <Text role="heading" variant="headlineLarge" color="onSky" isCentered>
        {arrival.name}
      </Text>
      <Text variant="bodyLarge" color="onSky" isCentered>
        {caption}
      </Text>
      {arrival.award === 0 && !isDeadline && (
        <Text color="onSky" isCentered>
          No coins this time: a place pays once in {REPEAT_AWARD_INTERVAL_HOURS}{" "}
          hours.
        </Text>
      )}
    </GradientScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: 6, paddingBottom: 40 },
  overline: { marginTop: 16, fontSize: 18 },
  button: { minHeight: 64 },
});

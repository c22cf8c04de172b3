import { View } from "react-native";

import { PILL_RADIUS } from "~/theme/metrics";
import useIsCompactHeight from "~/theme/useIsCompactHeight";
import useThemedStyles from "~/theme/useThemedStyles";

import Button from "./Button";
import Text from "./Text";

/** renderArtwork(size) draws inside a circle of that diameter. action holds Button props. */
export default function EmptyState({
  renderArtwork,
  title,
  message,
  action,
  isProminent = false,
}) {
  const styles = useThemedStyles(buildStyles);
  const size = (useIsCompactHeight() ? 104 : 190) * (isProminent ? 1.55 : 1);
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.circle,
          isProminent && styles.prominentCircle,
          { width: size, height: size },
        ]}
      >
        {renderArtwork(size)}
      </View>
      <Text
        role="heading"
        variant={isProminent ? "headlineLarge" : "headlineSmall"}
        isCentered
      >
        {title}
      </Text>
      <Text
        variant="bodyLarge"
        color="onSurfaceVariant"
        isCentered
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button icon="plus" style={styles.action} {...action} />}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingBottom: 16,
  },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 8,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  prominentCircle: {
    backgroundColor: colors.spotlight,
    boxShadow: `0 0 0 14px ${colors.spotlightRing}`,
    marginBottom: 24,
  },
  message: { maxWidth: 300 },
  action: { marginTop: 12 },
});

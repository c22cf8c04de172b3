import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import TONES from "~/components/tones";
import { formatCount } from "~/lib/format";

export default function Verdict({ failureCount }) {
  const { colors } = useTheme();
  const { tone, icon, title, message } =
    failureCount === 0
      ? {
          tone: TONES.success,
          icon: "shield-check",
          title: "Ready to wake you",
          message: "Everything that Earlybloom can check looks good.",
        }
      : {
          tone: TONES.warning,
          icon: "shield-alert",
          title: `${formatCount(failureCount, "thing")} to fix`,
          message: "Until then, an alarm may be late or silent.",
        };
  return (
    <Card accessible style={styles.card}>
      <View
        style={[
          styles.iconCircle,
          { backgroundColor: colors[tone.containerColor] },
        ]}
      >
        <Icon name={icon} size={44} color={tone.contentColor} />
      </View>
      <Text variant="headlineSmall" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 2, paddingVertical: 20 },
  iconCircle: { marginBottom: 8, padding: 16, borderRadius: 40 },
});

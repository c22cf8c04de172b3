import { StyleSheet } from "react-native";

import { getShortcut } from "~/domain/tasks/mathTask";

import Badge from "./Badge";
import Card from "./Card";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

/** Shows the mental shortcut for a math item, and nothing for any other item. */
export default function ShortcutCard({ item }) {
  const shortcut = getShortcut(item);
  if (!shortcut) {
    return null;
  }
  return (
    <Card accessible testID="shortcut-card" style={styles.card}>
      <Row>
        <Icon name="lightbulb-on" size={20} color="gold" />
        <Text variant="titleMedium">A shortcut for {item.text}</Text>
      </Row>
      <Text color="onSurfaceVariant">{shortcut.tip}</Text>
      <Row canWrap gap={6}>
        {shortcut.steps.map(({ text, solution }, index) => (
          <Badge
            key={text}
            label={`${text} = ${solution}`}
            tone={index === shortcut.steps.length - 1 ? "success" : "primary"}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
});

import { StyleSheet, View } from "react-native";

import Button from "./Button";
import ListRow from "./ListRow";

/** Shows one result of useAlarmConditions, with the button that fixes it if it fails. */
export default function ConditionRow({
  condition: { id, name, status, advice },
}) {
  if (!advice) {
    return (
      <ListRow
        accessible
        testID={`condition-${id}`}
        icon="check-circle"
        iconColor="success"
        title={name}
        value={status}
      />
    );
  }
  return (
    <View testID={`condition-${id}`}>
      <ListRow
        accessible
        icon="alert"
        iconColor="warning"
        title={advice.title}
        description={advice.message}
      />
      <Button
        variant="tonal"
        label={advice.action.label}
        isSmall
        style={styles.action}
        onPress={() => advice.action.onPress()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: "flex-start", marginLeft: 36, marginBottom: 12 },
});

import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import FormTextField from "~/components/FormTextField";

export default function GoalTextFields() {
  return (
    <Card>
      <FormTextField
        name="title"
        label="Title"
        hint="What will you achieve?"
        testID="goal-title-input"
        returnKeyType="done"
      />
      <FormTextField
        name="note"
        label="Note (optional)"
        hint="How will you get there?"
        testID="goal-note-input"
        multiline
        contentStyle={styles.note}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 76 },
});

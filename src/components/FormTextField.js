import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { TextInput, useTheme } from "react-native-paper";

import { TILE_RADIUS } from "~/theme/metrics";

import FieldError from "./FieldError";

/** The text field name of the enclosing form, with its validation error below it. */
export default function FormTextField({ name, label, hint, ...inputProps }) {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  return (
    <View style={styles.field}>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        placeholder={hint}
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={value}
        error={Boolean(error)}
        style={{ backgroundColor: colors.surface }}
        outlineStyle={styles.outline}
        onChangeText={onChange}
        {...inputProps}
      />
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  outline: { borderRadius: TILE_RADIUS },
});

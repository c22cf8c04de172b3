import { useController } from "react-hook-form";
import { TextInput, View } from "react-native";

import FieldError from "~/components/FieldError";
import Icon from "~/components/Icon";
import Row from "~/components/Row";
import Text from "~/components/Text";
import useThemedStyles from "~/theme/useThemedStyles";

export default function LabelField() {
  const styles = useThemedStyles(buildStyles);
  const { field, fieldState } = useController({ name: "label" });
  return (
    <View>
      <Row gap={12}>
        <Icon name="tag-outline" />
        <Text aria-hidden variant="labelLarge" style={styles.label}>
          Label
        </Text>
        <TextInput
          testID="alarm-label-input"
          accessibilityLabel="Label"
          accessibilityHint="Shown when the alarm rings"
          value={field.value}
          placeholder="Add a name"
          placeholderTextColor={styles.placeholder.color}
          returnKeyType="done"
          style={styles.input}
          onChangeText={field.onChange}
        />
      </Row>
      <FieldError message={fieldState.error?.message} style={styles.error} />
    </View>
  );
}

const buildStyles = ({ colors, fonts }) => ({
  label: { flexShrink: 0, fontSize: 16, lineHeight: 22 },
  input: {
    ...fonts.default,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingRight: 4,
    fontSize: 14,
    color: colors.onSurface,
    textAlign: "right",
  },
  placeholder: { color: colors.onSurfaceVariant },
  error: { marginBottom: 10 },
});

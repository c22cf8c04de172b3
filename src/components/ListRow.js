import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** With onPress the row is a button that ends in trailingIcon; without, it ends in children. */
export default function ListRow({
  icon,
  iconColor,
  title,
  titleColor,
  description,
  value,
  trailingIcon = "chevron-right",
  isBusy = false,
  onPress,
  children,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      role={onPress && "button"}
      style={styles.row}
      disabled={isBusy}
      onPress={onPress}
      {...containerProps}
    >
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="labelLarge" color={titleColor} style={styles.title}>
            {title}
          </Text>
          {value && <Text color="onSurfaceVariant">{value}</Text>}
        </View>
        {description && <Text color="onSurfaceVariant">{description}</Text>}
      </View>
      {children}
      {isBusy && <ActivityIndicator size={20} />}
      {onPress && trailingIcon && !isBusy && (
        <Icon name={trailingIcon} size={20} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 48 },
  content: { flex: 1, paddingVertical: 8 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  title: { fontSize: 16, lineHeight: 22 },
});

import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import { useTheme } from "react-native-paper";

/** A decorative icon, hidden from screen readers. color is the name of a theme color. */
export default function Icon({ name, size = 24, color = "onSurfaceVariant" }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}

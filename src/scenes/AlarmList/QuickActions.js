import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Row from "~/components/Row";
import useDialog from "~/hooks/useDialog";

import NapDialog from "./NapDialog";

export default function QuickActions() {
  const navigation = useNavigation();
  const { isOpen, openDialog, closeDialog } = useDialog();
  const actions = [
    { label: "Nap", icon: "timer-outline", onPress: openDialog },
    {
      label: "Bedside",
      icon: "weather-night",
      onPress: () => navigation.navigate("Bedside"),
    },
    {
      label: "Check",
      "aria-label": "Alarm check",
      icon: "shield-check-outline",
      onPress: () => navigation.navigate("Diagnostics"),
    },
  ];
  return (
    <Row canWrap>
      {actions.map((action) => (
        <Button
          key={action.label}
          variant="tonal"
          isSmall
          style={styles.action}
          {...action}
        />
      ))}
      {isOpen && <NapDialog onDismiss={closeDialog} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, gap: 6, paddingHorizontal: 8 },
});

import { useNavigation } from "@react-navigation/native";

import IconButton from "~/components/IconButton";
import CoinBalanceChip from "~/containers/CoinBalanceChip";

export default function TabHeaderActions() {
  const navigation = useNavigation();
  return (
    <>
      <CoinBalanceChip onPress={() => navigation.navigate("Statistics")} />
      <IconButton
        testID="settings-button"
        icon="cog-outline"
        label="Settings"
        color="onSky"
        onPress={() => navigation.navigate("Settings")}
      />
    </>
  );
}

import { useNavigation } from "@react-navigation/native";

import Banner from "~/components/Banner";
import useServices from "~/hooks/useServices";

/** Shown only on phones that mute notification sounds in silent or vibrate mode. */
export default function SilentModeBanner({ onAcknowledge }) {
  const navigation = useNavigation();
  const { diagnostics } = useServices();
  if (!diagnostics.isMutedOnVibrate) {
    return null;
  }
  const bedsideAction = {
    label: "Start bedside mode",
    onPress: () => navigation.navigate("Bedside"),
  };
  return (
    <Banner
      tone="primary"
      icon="volume-off"
      title="Silent mode mutes alarms"
      message="On silent or vibrate, this phone rings only while Earlybloom is open. Leave the sound on at night, or use bedside mode."
      actions={
        onAcknowledge
          ? [{ label: "Got it", onPress: onAcknowledge }, bedsideAction]
          : [bedsideAction]
      }
    />
  );
}

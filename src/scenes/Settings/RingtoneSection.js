import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import ListCard from "~/components/ListCard";
import SectionTitle from "~/components/SectionTitle";
import RingtoneList from "~/containers/RingtoneList";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";

export default function RingtoneSection() {
  const navigation = useNavigation();
  const ringtoneId = useAppStore(({ data }) => data.settings.defaultRingtoneId);
  const { setPreviewRingtoneId, updateSettings } = useActions();
  useEffect(
    () => navigation.addListener("blur", () => setPreviewRingtoneId(null)),
    [navigation, setPreviewRingtoneId],
  );

  return (
    <>
      <SectionTitle>Default ringtone</SectionTitle>
      <ListCard>
        <RingtoneList
          value={ringtoneId}
          onChange={(defaultRingtoneId) =>
            updateSettings({ defaultRingtoneId })
          }
        />
      </ListCard>
    </>
  );
}

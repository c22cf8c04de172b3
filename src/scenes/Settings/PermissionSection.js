import { useNavigation } from "@react-navigation/native";

import ConditionRow from "~/components/ConditionRow";
import ListCard from "~/components/ListCard";
import ListRow from "~/components/ListRow";
import SectionTitle from "~/components/SectionTitle";
import useAlarmConditions from "~/hooks/useAlarmConditions";
import { findById } from "~/lib/collections";

export default function PermissionSection() {
  const navigation = useNavigation();
  const conditions = useAlarmConditions();
  return (
    <>
      <SectionTitle>Permissions</SectionTitle>
      <ListCard>
        <ConditionRow condition={findById(conditions, "notifications")} />
        <ConditionRow condition={findById(conditions, "location")} />
        <ListRow
          icon="shield-check-outline"
          title="Alarm check"
          description="See if anything could stop an alarm"
          onPress={() => navigation.navigate("Diagnostics")}
        />
      </ListCard>
    </>
  );
}

import ConditionRow from "~/components/ConditionRow";
import ListCard from "~/components/ListCard";
import ScrollScreen from "~/components/ScrollScreen";
import SilentModeBanner from "~/containers/SilentModeBanner";
import useAlarmConditions from "~/hooks/useAlarmConditions";
import useAppStore from "~/hooks/useAppStore";
import { sortBy } from "~/lib/collections";

import TestAlarmButton from "./TestAlarmButton";
import Verdict from "./Verdict";

export default function Diagnostics() {
  const isLocationNeeded = useAppStore(({ data }) =>
    data.geoAlarms.some(({ enabled }) => enabled),
  );
  const conditions = useAlarmConditions().map((condition) =>
    condition.id === "location" && condition.advice && !isLocationNeeded
      ? { ...condition, status: "Not needed yet", advice: null }
      : condition,
  );

  return (
    <ScrollScreen footer={<TestAlarmButton />}>
      <Verdict
        failureCount={conditions.filter(({ advice }) => advice).length}
      />
      <ListCard>
        {sortBy(conditions, ({ advice }) => (advice ? 0 : 1)).map(
          (condition) => (
            <ConditionRow key={condition.id} condition={condition} />
          ),
        )}
      </ListCard>
      <SilentModeBanner />
    </ScrollScreen>
  );
}

import { useNavigation } from "@react-navigation/native";

import Banner from "~/components/Banner";
import useAlarmConditions from "~/hooks/useAlarmConditions";
import useAppStore from "~/hooks/useAppStore";

/** Shows the most serious condition that keeps an alarm from being heard, if any. */
export default function ConditionBanner({ style }) {
  const navigation = useNavigation();
  const hasSchedulingFailed = useAppStore((state) => state.hasSchedulingFailed);
  const failingConditions = useAlarmConditions().filter(
    ({ id, advice }) => advice && id !== "location",
  );
  const schedulingAdvice = {
    title: "Your phone refused an alarm",
    message:
      "Earlybloom keeps trying. Until it works, bedside mode makes sure that alarms ring.",
    action: {
      label: "Start bedside mode",
      onPress: () => navigation.navigate("Bedside"),
    },
  };
  const advice = hasSchedulingFailed
    ? schedulingAdvice
    : failingConditions[0]?.advice;
  if (!advice) {
    return null;
  }
  const seeAllAction = {
    label: `See all ${failingConditions.length}`,
    onPress: () => navigation.navigate("Diagnostics"),
  };
  const actions =
    failingConditions.length > 1
      ? [advice.action, seeAllAction]
      : [advice.action];
  return (
    <Banner
      title={advice.title}
      message={advice.message}
      actions={actions}
      style={style}
    />
  );
}

import { useState } from "react";
import { ActivityIndicator } from "react-native-paper";

import Banner from "~/components/Banner";
import ScrollScreen from "~/components/ScrollScreen";
import SegmentedControl from "~/components/SegmentedControl";
import TASK_TYPES from "~/domain/tasks/taskTypes";
import useCurrentTime from "~/hooks/useCurrentTime";
import { getLocalDate, getMonth } from "~/lib/time";
import useThemedStyles from "~/theme/useThemedStyles";

import CoinHistoryCard from "./CoinHistoryCard";
import MorningsCard from "./MorningsCard";
import SkillsCard from "./SkillsCard";
import StreakSummary from "./StreakSummary";
import TrendCard from "./TrendCard";
import useHistory from "./useHistory";

const SECTION_OPTIONS = [
  { value: "mornings", label: "Mornings" },
  { value: "skills", label: "Skills" },
  { value: "coins", label: "Coins" },
];

export default function Statistics() {
  const styles = useThemedStyles(buildStyles);
  const now = useCurrentTime();
  const currentMonth = getMonth(getLocalDate(now));
  const [section, setSection] = useState("mornings");
  const [month, setMonth] = useState(currentMonth);
  const { history, hasFailed, reloadHistory } = useHistory(
    section === "skills" ? currentMonth : month,
  );

  function renderSection() {
    if (section === "skills") {
      return (
        <>
          <SkillsCard />
          {Object.keys(TASK_TYPES).map((taskType) => (
            <TrendCard
              key={taskType}
              taskType={taskType}
              alarmRuns={history.alarmRuns}
              now={now}
            />
          ))}
        </>
      );
    }
    const monthProps = {
      month,
      minMonth: history.firstMonth ?? currentMonth,
      maxMonth: currentMonth,
      onMonthChange: setMonth,
    };
    return section === "coins" ? (
      <CoinHistoryCard
        coinTxns={history.coinTxns}
        monthProps={monthProps}
        now={now}
      />
    ) : (
      <MorningsCard alarmRuns={history.alarmRuns} monthProps={monthProps} />
    );
  }

  return (
    <ScrollScreen>
      <StreakSummary />
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        style={styles.sections}
        onChange={setSection}
      />
      {hasFailed && (
        <Banner
          title="Some history couldn’t be opened"
          message="Your streak, coins and plants aren’t affected."
          actions={[{ label: "Try again", onPress: reloadHistory }]}
        />
      )}
      {history && renderSection()}
      {!history && !hasFailed && (
        <ActivityIndicator
          aria-label="Loading your history"
          style={styles.loading}
        />
      )}
    </ScrollScreen>
  );
}

const buildStyles = ({ colors }) => ({
  sections: { backgroundColor: colors.surface },
  loading: { marginTop: 64 },
});

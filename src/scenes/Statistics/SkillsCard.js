import { StyleSheet, View } from "react-native";

import Badge from "~/components/Badge";
import Card from "~/components/Card";
import ProgressBar from "~/components/ProgressBar";
import Row from "~/components/Row";
import Text from "~/components/Text";
import { rankSkills } from "~/domain/tasks/skillStatistics";
import useAppStore from "~/hooks/useAppStore";
import { formatPercentage } from "~/lib/format";

export default function SkillsCard() {
  const skills = rankSkills(useAppStore(({ data }) => data.skillStatistics));
  const isRanked =
    skills.length > 1 && skills[0].mastery > skills.at(-1).mastery;

  function renderSkill({ name, mastery }, index) {
    const isWeakest = isRanked && index === skills.length - 1;
    return (
      <View key={name} accessible testID="skill-row" style={styles.skill}>
        <Row>
          <Text variant="labelLarge">{name}</Text>
          {isRanked && index === 0 && (
            <Badge label="Strongest" tone="success" />
          )}
          {isWeakest && <Badge label="Weakest" tone="warning" />}
          <Text color="onSurfaceVariant" style={styles.percentage}>
            {formatPercentage(mastery)}
          </Text>
        </Row>
        <ProgressBar progress={mastery} color={isWeakest ? "gold" : "growth"} />
      </View>
    );
  }

  return (
    <Card title="Math skills">
      {skills.map(renderSkill)}
      <Text color="onSurfaceVariant">
        {skills.length > 0
          ? "Scored by speed and accuracy. Weaker skills come up more often."
          : "Solve or practice a few problems to see your strongest and weakest skills."}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  skill: { gap: 5 },
  percentage: { flexShrink: 0, marginLeft: "auto" },
});

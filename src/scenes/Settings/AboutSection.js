import { useState } from "react";
import { View } from "react-native";

import Dialog from "~/components/Dialog";
import ListCard from "~/components/ListCard";
import ListRow from "~/components/ListRow";
import SectionTitle from "~/components/SectionTitle";
import useServices from "~/hooks/useServices";

import ABOUT_TOPICS from "./aboutTopics";

export default function AboutSection() {
  const { device } = useServices();
  const [openTopic, setOpenTopic] = useState(null);
  const closeDialog = () => setOpenTopic(null);
  return (
    <>
      <SectionTitle>About</SectionTitle>
      <ListCard>
        {ABOUT_TOPICS.map((topic) => (
          <ListRow
            key={topic.title}
            icon={topic.icon}
            title={topic.title}
            onPress={() => setOpenTopic(topic)}
          />
        ))}
        <ListRow
          accessible
          icon="flower-outline"
          title="Earlybloom"
          value={`Version ${device.appVersion}`}
          description="No account and no server. Your data stays with you."
        />
      </ListCard>
      {openTopic && (
        <Dialog
          title={openTopic.title}
          actions={[{ label: "Close", onPress: closeDialog }]}
          onDismiss={closeDialog}
        >
          <View>
            {openTopic.rows.map((row) => (
              <ListRow
                key={row.title}
                accessible
                iconColor="primary"
                {...row}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

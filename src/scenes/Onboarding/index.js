import { useState } from "react";
import { View } from "react-native";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import GradientScreen from "~/components/GradientScreen";
import Row from "~/components/Row";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";
import useBackPress from "~/hooks/useBackPress";
import useThemedStyles from "~/theme/useThemedStyles";

import ONBOARDING_PAGES from "./pages";

export default function Onboarding() {
  const styles = useThemedStyles(buildStyles);
  const { requestNotificationPermission, updateSettings } = useActions();
  const { isGranted, canAskAgain } = useAppStore(
    (state) => state.notificationPermission,
  );
  const [pageIndex, setPageIndex] = useState(0);
  const page = ONBOARDING_PAGES[pageIndex];
  const isLastPage = pageIndex === ONBOARDING_PAGES.length - 1;
  const willRequestPermission = isLastPage && !isGranted && canAskAgain;
  const finishOnboarding = () => updateSettings({ onboardingDone: true });
  useAnnouncement(page.title);
  useBackPress(() => setPageIndex(pageIndex - 1), pageIndex > 0);

  async function handleStartPress() {
    if (willRequestPermission) {
      await requestNotificationPermission();
    }
    finishOnboarding();
  }

  return (
    <GradientScreen
      gradient="rewardGradient"
      footer={
        isLastPage ? (
          <Button label="Get started" onPress={handleStartPress} />
        ) : (
          <Button label="Next" onPress={() => setPageIndex(pageIndex + 1)} />
        )
      }
    >
      <Row isSpread style={styles.header}>
        <Text variant="titleLarge">Earlybloom</Text>
        <Button
          variant="text"
          label="Skip"
          isSmall
          onPress={finishOnboarding}
        />
      </Row>
      <EmptyState {...page} isProminent />
      {willRequestPermission && (
        <Text color="onSurfaceVariant" isCentered>
          Next, allow notifications so that alarms ring while the app is closed.
        </Text>
      )}
      <Row
        accessible
        aria-label={`Page ${pageIndex + 1} of ${ONBOARDING_PAGES.length}`}
        style={styles.dots}
      >
        {ONBOARDING_PAGES.map(({ title }, index) => (
          <View
            key={title}
            style={[styles.dot, index === pageIndex && styles.currentDot]}
          />
        ))}
      </Row>
    </GradientScreen>
  );
}

const buildStyles = ({ colors }) => ({
  header: { marginLeft: 4 },
  dots: { alignSelf: "center", marginBottom: 12 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.primary,
    opacity: 0.3,
  },
  currentDot: { width: 24, opacity: 1 },
});

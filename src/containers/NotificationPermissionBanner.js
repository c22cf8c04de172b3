import Banner from "~/components/Banner";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";

export default function NotificationPermissionBanner() {
  const { isGranted, canAskAgain } = useAppStore(
    (state) => state.notificationPermission,
  );
  const { requestNotificationPermission } = useActions();
  if (isGranted) {
    return null;
  }
  const label = canAskAgain ? "Allow notifications" : "Open settings";
  return (
    <Banner
      icon="bell-off-outline"
      title="Notifications are off"
      message="Without them, alarms ring only while Earlybloom is open on screen."
      actions={[{ label, onPress: requestNotificationPermission }]}
    />
  );
}

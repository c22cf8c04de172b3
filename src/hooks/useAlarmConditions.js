import useActions from "./useActions";
import useAppStore from "./useAppStore";
import useLocationAdvice from "./useLocationAdvice";

// Keyed by the condition IDs of the diagnostics service.
const DEVICE_CONDITION_TEXTS = {
  notificationSound: {
    name: "Notification sound",
    status: "On",
    title: "Alarm notifications are silent",
    message: "You won’t hear an alarm while Earlybloom is closed.",
    actionLabel: "Turn on sound",
  },
  exactAlarms: {
    name: "Exact alarms",
    status: "Allowed",
    title: "Alarms may ring late",
    message:
      "Without “Alarms & reminders”, your phone can delay an alarm by many minutes.",
    actionLabel: "Allow exact alarms",
  },
  fullScreen: {
    name: "Full-screen alerts",
    status: "Allowed",
    title: "Alarms can’t light up the screen",
    message: "They still ring, but are easier to overlook.",
    actionLabel: "Allow full screen",
  },
  batteryOptimization: {
    name: "Battery use",
    status: "Unrestricted",
    title: "Battery saving may stop alarms",
    message:
      "Some phones close optimized apps overnight. Set Earlybloom to unrestricted.",
    actionLabel: "Open battery settings",
  },
  alarmVolume: {
    name: "Alarm volume",
    status: "Loud enough",
    title: "Alarm volume is very low",
    message: "You may sleep through it.",
    actionLabel: "Turn it up",
  },
};

/**
 * Returns every condition that can stop an alarm on this phone, as { id, name, status, advice }.
 * advice is null while the condition is satisfied, and { title, message, action } otherwise.
 */
export default function useAlarmConditions() {
  const { isGranted, canAskAgain } = useAppStore(
    (state) => state.notificationPermission,
  );
  const deviceConditions = useAppStore((state) => state.deviceConditions);
  const { fixDeviceCondition, requestNotificationPermission } = useActions();
  const locationAdvice = useLocationAdvice();
  const notificationAdvice = {
    title: "Notifications are off",
    message:
      "Without them, alarms ring only while Earlybloom is open on screen.",
    action: {
      label: canAskAgain ? "Allow notifications" : "Open settings",
      onPress: requestNotificationPermission,
    },
  };

  function createDeviceCondition([id, isSatisfied]) {
    const { name, status, title, message, actionLabel } =
      DEVICE_CONDITION_TEXTS[id];
    const action = {
      label: actionLabel,
      onPress: () => fixDeviceCondition(id),
    };
    return {
      id,
      name,
      status,
      advice: isSatisfied ? null : { title, message, action },
    };
  }

  return [
    {
      id: "notifications",
      name: "Notifications",
      status: "Allowed",
      advice: isGranted ? null : notificationAdvice,
    },
    ...Object.entries(deviceConditions).map(createDeviceCondition),
    {
      id: "location",
      name: "Location",
      status: "Always",
      advice: locationAdvice,
    },
  ];
}

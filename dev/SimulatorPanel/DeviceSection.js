import { View } from "react-native";

import Card from "~/components/Card";

import CommandButtons from "./CommandButtons";
import SettingSwitch from "./SettingSwitch";

const CONDITION_LABELS = {
  notificationSound: "Notification sound",
  exactAlarms: "Exact alarms",
  fullScreen: "Full-screen alerts",
  batteryOptimization: "Unrestricted battery",
  alarmVolume: "Audible alarm volume",
};
const LOCATION_STATUS_LABELS = {
  isServiceEnabled: "Location service",
  isPrecise: "Precise location",
};

export default function DeviceSection({ simulator, snapshot }) {
  const { device, storage } = simulator.services;
  const {
    conditions,
    isAppActive,
    isOnline,
    locationPermission,
    notificationPermission,
    storageFailures,
  } = snapshot;
  return (
    <Card title={`Device (${device.platform})`}>
      <CommandButtons
        commands={{
          Foreground: !isAppActive && simulator.launchApp,
          Background:
            isAppActive && (() => simulator.setAppState("background")),
          "Kill app": simulator.killApp,
        }}
      />
      <View>
        <SettingSwitch
          label="Notification permission"
          value={notificationPermission.isGranted}
          onChange={(isGranted) =>
            simulator.setPermissions({
              notifications: isGranted ? "granted" : "denied",
            })
          }
        />
        {Object.entries(conditions).map(([id, isSatisfied]) => (
          <SettingSwitch
            key={id}
            label={CONDITION_LABELS[id]}
            value={isSatisfied}
            onChange={(value) => simulator.setConditions({ [id]: value })}
          />
        ))}
        {Object.entries(LOCATION_STATUS_LABELS).map(([key, label]) => (
          <SettingSwitch
            key={key}
            label={label}
            value={locationPermission[key]}
            onChange={(value) => simulator.setLocationStatus({ [key]: value })}
          />
        ))}
        <SettingSwitch
          label="Online"
          value={isOnline}
          onChange={simulator.setOnline}
        />
        {storageFailures && (
          <SettingSwitch
            label="Disk full"
            value={storageFailures.write}
            onChange={(write) => storage.controls.setFailures({ write })}
          />
        )}
      </View>
    </Card>
  );
}

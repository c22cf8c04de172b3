import { View } from "react-native";

import Card from "~/components/Card";

import CommandButtons from "./CommandButtons";
import SettingSwitch from "./SettingSwitch";

export default function DeviceSection({ simulator, snapshot }) {
  const { device, storage } = simulator.services;
  const { isAppActive, notificationPermission, storageFailures } = snapshot;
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

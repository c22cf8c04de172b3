import { getPermissionsAsync } from "expo-notifications";
import { Linking } from "react-native";

export default function createIosDiagnostics() {
  return {
    isMutedOnVibrate: true,
    async getConditions() {
      const { ios } = await getPermissionsAsync();
      // allowsSound is null until the user has answered the permission request.
      return { notificationSound: ios.allowsSound !== false };
    },
    fixCondition: () => Linking.openSettings(),
  };
}

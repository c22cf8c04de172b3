import GradientScreen from "./GradientScreen";
import PlantEmptyState from "./PlantEmptyState";

export default function CrashScreen({ resetError }) {
  return (
    <GradientScreen gradient="rewardGradient">
      <PlantEmptyState
        plant={{ seedId: "tulip", potId: "teacup", stage: "withered" }}
        title="Something went wrong"
        message="This screen couldn’t be shown. Your alarms are still set, and your plants are safe."
        action={{ label: "Try again", icon: "refresh", onPress: resetError }}
      />
    </GradientScreen>
  );
}

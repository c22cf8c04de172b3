import { getPlantStage } from "~/domain/goals/goalModel";

import PlantImage from "./PlantImage";

export default function GoalPlantImage({ goal, now, height }) {
  return (
    <PlantImage
      seedId={goal.seedId}
      potId={goal.potId}
      stage={getPlantStage(goal, now)}
      height={height}
      isCropped
    />
  );
}

import PlaceThumbnail from "~/components/PlaceThumbnail";
import PlantImage from "~/components/PlantImage";

const ONBOARDING_PAGES = [
  {
    title: "Wake up for real",
    message:
      "An alarm stops only when you solve a short task. Each one sharpens your mind and earns you coins.",
    renderArtwork: (size) => (
      <PlantImage
        seedId="sunflower"
        potId="alarm-clock"
        height={size * 0.86}
        isCropped
      />
    ),
  },
  {
    title: "Never miss your stop",
    message:
      "Drop a pin, then doze off. Earlybloom rings just before you get there.",
    renderArtwork: (size) => (
      <PlaceThumbnail radiusM={500} size={size} isRound />
    ),
  },
  {
    title: "Grow your goals",
    message:
      "Every goal is a plant. Complete it, and it blooms in your greenhouse for good.",
    renderArtwork: (size) => (
      <PlantImage
        seedId="cherry-bonsai"
        potId="ocean-wave"
        height={size * 0.8}
        isCropped
      />
    ),
  },
];

export default ONBOARDING_PAGES;

import TONES from "~/components/tones";

const RARITIES = {
  common: { name: "Common", ...TONES.success },
  rare: { name: "Rare", ...TONES.primary },
  epic: { name: "Epic", ...TONES.tertiary },
};

export default RARITIES;

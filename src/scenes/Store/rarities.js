const RARITIES = {
  common: {
    name: "Common",
    containerColor: "successContainer",
    contentColor: "success",
  },
  rare: {
    name: "Rare",
    containerColor: "primaryContainer",
    contentColor: "primary",
  },
  epic: {
    name: "Epic",
    containerColor: "tertiaryContainer",
    contentColor: "tertiary",
  },
};

export default RARITIES;

/** In ascending order. */
const DIFFICULTIES = {
  easy: { name: "Easy" },
  medium: { name: "Medium" },
  hard: { name: "Hard" },
};

export default DIFFICULTIES;

import DIFFICULTIES from "~/domain/tasks/difficulties";

const REQUIRED_FLAWLESS_RUN_COUNT = 5;

/** Returns the next difficulty after every five runs without a mistake, and otherwise null. */
export default function getSuggestedDifficulty({
  difficulty,
  flawlessRunCount,
}) {
  const difficulties = Object.keys(DIFFICULTIES);
  const isSuggestionDue =
    flawlessRunCount > 0 &&
    flawlessRunCount % REQUIRED_FLAWLESS_RUN_COUNT === 0;
  return isSuggestionDue
    ? (difficulties[difficulties.indexOf(difficulty) + 1] ?? null)
    : null;
}

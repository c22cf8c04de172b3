import sentences from "~/assets/typingSentences.json";
import { pickElement } from "~/lib/random";
import { MINUTE_MS } from "~/lib/time";

import createGoalSentences from "./createGoalSentences";

const GOAL_SENTENCE_PROBABILITY = 0.3;
const CHARACTERS_PER_WORD = 5;

const WORD_COUNT_RANGES = {
  easy: [6, 7],
  medium: [8, 9],
  hard: [10, 12],
};

export function matchesDifficulty(sentence, difficulty) {
  const [minWordCount, maxWordCount] = WORD_COUNT_RANGES[difficulty];
  const wordCount = sentence.split(" ").length;
  return wordCount >= minWordCount && wordCount <= maxWordCount;
}

// Keyboards insert typographic quotes and no-break spaces without the user's choice.
function normalizeText(text) {
  return text
    .trim()
    .replace(/[‘’‚‛ʼ]/g, "'")
    .replace(/[“”„‟]/g, '"')
    .replace(/\u00a0/g, " ");
}

function createItem({ difficulty, getRandom, previousItem, goalTitles = [] }) {
  const isCandidate = (sentence) =>
    matchesDifficulty(sentence, difficulty) &&
    sentence !== previousItem?.sentence;
  const goalSentences = goalTitles
    .map(normalizeText)
    .flatMap(createGoalSentences)
    .filter(isCandidate);
  const usesGoal =
    goalSentences.length > 0 && getRandom() < GOAL_SENTENCE_PROBABILITY;
  const candidates = usesGoal ? goalSentences : sentences.filter(isCandidate);
  return { sentence: pickElement(getRandom, candidates) };
}

const typingTask = {
  name: "Typing",
  icon: "keyboard-outline",
  itemCount: 1,
  createItem,
  isAnswerCorrect: (item, text) =>
    normalizeText(text) === normalizeText(item.sentence),
  getItemSize: (item) => item.sentence.length,
  metricName: "words per minute",
  measureRun: (run) =>
    run.solvedItemSize /
    CHARACTERS_PER_WORD /
    (run.solveDurationMs / MINUTE_MS),
};

export default typingTask;

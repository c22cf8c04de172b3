import sentences from "~/assets/typingSentences.json";
import { pickElement } from "~/lib/random";

export const WORD_COUNT_RANGES = {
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

function createItem({ difficulty, getRandom, previousItem }) {
  const candidates = sentences.filter(
    (sentence) =>
      matchesDifficulty(sentence, difficulty) &&
      sentence !== previousItem?.sentence,
  );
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
};

export default typingTask;

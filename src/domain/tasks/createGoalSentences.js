const KEYBOARD_TEXT_PATTERN = /^[A-Za-z0-9][A-Za-z0-9 ,.'-]*$/;

// Their lengths differ, so that a title of any usual length fits each difficulty.
const SENTENCE_PREFIXES = [
  "My goal:",
  "My goal is clear:",
  "I got up for this:",
  "Today I move closer to my goal:",
  "I am awake and ready to work on this:",
];

/** Returns sentences about the goal title, or none if a basic keyboard cannot type it. */
export default function createGoalSentences(title) {
  const text = title.replace(/\s+/g, " ").replace(/[.!? ]+$/, "");
  // Smart punctuation turns two hyphens into a dash and three periods into an ellipsis.
  const canBeTyped = KEYBOARD_TEXT_PATTERN.test(text) && !/--|\.\./.test(text);
  return canBeTyped
    ? SENTENCE_PREFIXES.map((prefix) => `${prefix} ${text}.`)
    : [];
}

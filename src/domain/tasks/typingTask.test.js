import sentences from "~/assets/typingSentences.json";

import typingTask, { matchesDifficulty } from "./typingTask";

test.each([
  ["I’m up ", true],
  [" I'm\u00a0up\n", true],
  ["i'm up", false],
  ["Im up", false],
  ["", false],
])("%j for the sentence I'm up is accepted: %s", (text, expected) => {
  expect(typingTask.isAnswerCorrect({ sentence: "I'm up" }, text)).toBe(
    expected,
  );
});

test.each(["easy", "medium", "hard"])(
  "at least 30 sentences are %s",
  (difficulty) => {
    const matchingSentences = new Set(
      sentences.filter((sentence) => matchesDifficulty(sentence, difficulty)),
    );

    expect(matchingSentences.size).toBeGreaterThanOrEqual(30);
  },
);

test("every sentence uses only basic keyboard characters", () => {
  expect(
    sentences.filter((sentence) => !/^[A-Z][A-Za-z ,']+\.$/.test(sentence)),
  ).toEqual([]);
});

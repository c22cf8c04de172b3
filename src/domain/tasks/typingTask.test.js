import sentences from "~/assets/typingSentences.json";
import { createRange } from "~/lib/collections";
import createFakeRandom from "~test/fakes/random";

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

describe("with an active goal", () => {
  function sampleGoalSentences(title, difficulty) {
    const { getRandom } = createFakeRandom();
    return createRange(100)
      .map(
        () =>
          typingTask.createItem({ difficulty, getRandom, goalTitles: [title] })
            .sentence,
      )
      .filter((sentence) => !sentences.includes(sentence));
  }

  test("some sentences are about the goal, with plain quotes", () => {
    const goalSentences = sampleGoalSentences("Fix Dad’s  old bike!", "easy");

    expect(new Set(goalSentences)).toEqual(
      new Set(["My goal: Fix Dad's old bike."]),
    );
    expect(goalSentences.length).toBeLessThan(50);
  });

  test.each([
    "Visit Zürich",
    "Run 🏃",
    "Wait -- then go",
    "One two three four five six seven eight nine ten eleven",
  ])("the title %j is not used", (title) => {
    expect(sampleGoalSentences(title, "hard")).toEqual([]);
  });
});

import { createRange } from "~/lib/collections";
import createFakeRandom from "~test/fakes/random";
import solveMathProblem from "~test/solveMathProblem";

import mathTask from "./mathTask";

test.each(["easy", "medium", "hard"])(
  "10,000 %s problems accept the solution of their displayed text",
  (difficulty) => {
    const { getRandom } = createFakeRandom();
    const rejectedItems = createRange(10_000)
      .map(() => mathTask.createItem({ difficulty, getRandom }))
      .filter(
        (item) =>
          !mathTask.isAnswerCorrect(item, String(solveMathProblem(item.text))),
      );

    expect(rejectedItems).toEqual([]);
  },
);

test("an empty answer does not count as 0", () => {
  expect(mathTask.isAnswerCorrect({ solution: 0 }, "")).toBe(false);
});

import { createRange } from "~/lib/collections";
import createFakeRandom from "~test/fakes/random";

import memoryTask from "./memoryTask";

test.each([
  ["easy", [5]],
  ["medium", [6, 7]],
  ["hard", [8]],
])("%s sequences have the lengths %j", (difficulty, expected) => {
  const { getRandom } = createFakeRandom();
  const lengths = createRange(100).map(
    () => memoryTask.createItem({ difficulty, getRandom }).sequence.length,
  );

  expect(new Set(lengths)).toEqual(new Set(expected));
});

import { createRange } from "~/lib/collections";
import { buildData } from "~test/builders";
import createFakeRandom from "~test/fakes/random";

import mathTask from "./mathTask";
import { recordSkillAttempt } from "./skillStatistics";

function repeatAttempt(data, skillId, result) {
  const input = {
    difficulty: "easy",
    attempt: { item: { skillId }, ...result },
  };
  return createRange(5).reduce(
    (current) => recordSkillAttempt(current, input),
    data,
  );
}

test.each([
  ["wrong", { isCorrect: false, durationMs: 3000 }],
  ["slow", { isCorrect: true, durationMs: 30_000 }],
])(
  "a skill with %s answers comes up at least twice as often as a mastered one",
  (_, weakResult) => {
    const masteredData = repeatAttempt(buildData(), "carrying", {
      isCorrect: true,
      durationMs: 3000,
    });
    const { skillStatistics } = repeatAttempt(
      masteredData,
      "division",
      weakResult,
    );
    const { getRandom } = createFakeRandom();
    const skillIds = createRange(2000).map(
      () =>
        mathTask.createItem({ difficulty: "easy", getRandom, skillStatistics })
          .skillId,
    );
    const countSkill = (skillId) =>
      skillIds.filter((id) => id === skillId).length;

    expect(countSkill("division")).toBeGreaterThanOrEqual(
      2 * countSkill("carrying"),
    );
  },
);

import fc from "fast-check";

import solveMathProblem from "~test/solveMathProblem";

import createCalculation from "./createCalculation";
import MATH_SKILLS from "./mathSkills";

const skillCases = Object.values(MATH_SKILLS).flatMap((skill) =>
  Object.keys(skill.ranges).map((difficulty) => ({ ...skill, difficulty })),
);

describe.each(skillCases)(
  "$name at $difficulty",
  ({
    ranges,
    difficulty,
    operator,
    isSuitable,
    getOperands,
    getShortcutSteps,
  }) => {
    const operandsArbitrary = fc
      .tuple(
        ...ranges[difficulty].map(([min, max]) => fc.integer({ min, max })),
      )
      .filter((numbers) => isSuitable?.(...numbers) ?? true)
      .map((numbers) => getOperands?.(...numbers) ?? numbers);
    const assertForAllOperands = (assertion) =>
      fc.assert(fc.property(operandsArbitrary, assertion), {
        seed: 1,
        numRuns: 200,
      });

    test("the shortcut ends at the solution of the problem", () => {
      assertForAllOperands(([left, right]) => {
        expect(getShortcutSteps(left, right).at(-1).solution).toBe(
          solveMathProblem(createCalculation(left, operator, right).text),
        );
      });
    });

    test("every step is a true equation of non-negative integers", () => {
      assertForAllOperands((operands) => {
        for (const { text, solution } of getShortcutSteps(...operands)) {
          expect(String(solution)).toMatch(/^\d+$/);
          expect(solution).toBe(solveMathProblem(text));
        }
      });
    });
  },
);

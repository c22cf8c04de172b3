import { pickInteger, pickWeighted } from "~/lib/random";
import { SECOND_MS } from "~/lib/time";

import createCalculation from "./createCalculation";
import MATH_SKILLS from "./mathSkills";
import { getSkillWeight } from "./skillStatistics";

function pickOperands(skill, difficulty, getRandom) {
  const numbers = skill.ranges[difficulty].map(([min, max]) =>
    pickInteger(getRandom, min, max),
  );
  if (skill.isSuitable && !skill.isSuitable(...numbers)) {
    return pickOperands(skill, difficulty, getRandom);
  }
  return skill.getOperands?.(...numbers) ?? numbers;
}

function createItem(options) {
  const { difficulty, getRandom, previousItem, skillStatistics = {} } = options;
  const skillIds = Object.keys(MATH_SKILLS).filter(
    (id) => MATH_SKILLS[id].ranges[difficulty],
  );
  const skillId = pickWeighted(getRandom, skillIds, (id) =>
    getSkillWeight(skillStatistics, id),
  );
  const [left, right] = pickOperands(
    MATH_SKILLS[skillId],
    difficulty,
    getRandom,
  );
  const item = {
    skillId,
    left,
    right,
    ...createCalculation(left, MATH_SKILLS[skillId].operator, right),
  };
  return item.text === previousItem?.text ? createItem(options) : item;
}

/** Returns { tip, steps } worked with the numbers of item, or null if it is not a math item. */
export function getShortcut(item) {
  const skill = MATH_SKILLS[item?.skillId];
  return skill
    ? { tip: skill.tip, steps: skill.getShortcutSteps(item.left, item.right) }
    : null;
}

const mathTask = {
  name: "Math",
  icon: "calculator-variant-outline",
  itemCount: 3,
  createItem,
  isAnswerCorrect: (item, digits) =>
    /^\d+$/.test(digits) && Number(digits) === item.solution,
  getItemSize: () => 1,
  metricName: "seconds per problem",
  measureRun: (run) => run.solveDurationMs / SECOND_MS / run.solvedItemSize,
};

export default mathTask;

import { pickElement, pickInteger } from "~/lib/random";

function createSum(left, right) {
  return { text: `${left} + ${right}`, solution: left + right };
}

function createDifference(solution, right) {
  return { text: `${solution + right} − ${right}`, solution };
}

function createProduct(left, right) {
  return { text: `${left} × ${right}`, solution: left * right };
}

const PROBLEM_TEMPLATES = {
  easy: [
    {
      createProblem: createSum,
      ranges: [
        [12, 49],
        [12, 49],
      ],
    },
    {
      createProblem: createDifference,
      ranges: [
        [11, 49],
        [6, 39],
      ],
    },
    {
      createProblem: createProduct,
      ranges: [
        [3, 9],
        [3, 9],
      ],
    },
  ],
  medium: [
    {
      createProblem: createSum,
      ranges: [
        [112, 499],
        [23, 99],
      ],
    },
    {
      createProblem: createDifference,
      ranges: [
        [101, 399],
        [23, 99],
      ],
    },
    {
      createProblem: createProduct,
      ranges: [
        [12, 39],
        [3, 9],
      ],
    },
  ],
  hard: [
    {
      createProblem: createSum,
      ranges: [
        [256, 899],
        [156, 899],
      ],
    },
    {
      createProblem: createDifference,
      ranges: [
        [156, 499],
        [156, 499],
      ],
    },
    {
      createProblem: createProduct,
      ranges: [
        [13, 49],
        [12, 19],
      ],
    },
  ],
};

function createItem(options) {
  const { difficulty, getRandom, previousItem } = options;
  const { createProblem, ranges } = pickElement(
    getRandom,
    PROBLEM_TEMPLATES[difficulty],
  );
  const item = createProblem(
    ...ranges.map(([min, max]) => pickInteger(getRandom, min, max)),
  );
  return item.text === previousItem?.text ? createItem(options) : item;
}

const mathTask = {
  name: "Math",
  icon: "calculator-variant-outline",
  itemCount: 3,
  createItem,
  isAnswerCorrect: (item, digits) =>
    /^\d+$/.test(digits) && Number(digits) === item.solution,
  getItemSize: () => 1,
};

export default mathTask;

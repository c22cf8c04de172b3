import {
  addByRounding,
  divideByChunks,
  multiplyByEleven,
  multiplyBySplitting,
  scalePercentage,
  squareByDifference,
  subtractByRounding,
} from "./mathShortcuts";

const hasCarry = (first, second) => (first % 10) + (second % 10) >= 10;
const isNotRound = (first) => first % 10 !== 0;

/**
 * For each difficulty that has a skill, ranges gives [min, max] per random number.
 * isSuitable filters those numbers, and getOperands turns them into the displayed operands.
 */
const MATH_SKILLS = {
  carrying: {
    name: "Carrying",
    operator: "+",
    ranges: {
      easy: [
        [12, 49],
        [12, 49],
      ],
      medium: [
        [112, 499],
        [23, 99],
      ],
      hard: [
        [256, 899],
        [156, 899],
      ],
    },
    isSuitable: hasCarry,
    tip: "Add a round number, then take the extra back.",
    getShortcutSteps: addByRounding,
  },
  borrowing: {
    name: "Borrowing",
    operator: "−",
    ranges: {
      easy: [
        [12, 49],
        [6, 39],
      ],
      medium: [
        [101, 399],
        [23, 99],
      ],
      hard: [
        [156, 499],
        [156, 499],
      ],
    },
    isSuitable: hasCarry,
    getOperands: (difference, subtrahend) => [
      difference + subtrahend,
      subtrahend,
    ],
    tip: "Take away a round number, then give the extra back.",
    getShortcutSteps: subtractByRounding,
  },
  timesTables: {
    name: "Times tables",
    operator: "×",
    ranges: {
      easy: [
        [6, 9],
        [3, 9],
      ],
    },
    tip: "Start from five times, then add the rest.",
    getShortcutSteps: multiplyBySplitting,
  },
  longMultiplication: {
    name: "Larger products",
    operator: "×",
    ranges: {
      medium: [
        [13, 39],
        [3, 9],
      ],
      hard: [
        [13, 29],
        [12, 19],
      ],
    },
    isSuitable: isNotRound,
    tip: "Multiply the tens and the ones apart, then add.",
    getShortcutSteps: multiplyBySplitting,
  },
  timesEleven: {
    name: "Multiplying by 11",
    operator: "×",
    ranges: { medium: [[12, 59]], hard: [[64, 199]] },
    isSuitable: isNotRound,
    getOperands: (number) => [number, 11],
    tip: "Multiply by ten, then add the number once more.",
    getShortcutSteps: multiplyByEleven,
  },
  squares: {
    name: "Squares",
    operator: "×",
    ranges: { medium: [[12, 19]], hard: [[21, 49]] },
    isSuitable: isNotRound,
    getOperands: (number) => [number, number],
    tip: "Step to the nearest ten and as far the other way. Multiply, then add the step squared.",
    getShortcutSteps: squareByDifference,
  },
  division: {
    name: "Division",
    operator: "÷",
    ranges: {
      easy: [
        [6, 9],
        [3, 9],
      ],
      medium: [
        [12, 24],
        [3, 8],
      ],
      hard: [
        [23, 69],
        [6, 12],
      ],
    },
    isSuitable: isNotRound,
    getOperands: (quotient, divisor) => [quotient * divisor, divisor],
    tip: "Divide an easy chunk first, then what is left.",
    getShortcutSteps: divideByChunks,
  },
  percentages: {
    name: "Percentages",
    operator: "%",
    ranges: {
      medium: [
        [3, 8],
        [2, 10],
      ],
      hard: [
        [7, 19],
        [6, 24],
      ],
    },
    getOperands: (first, second) => [5 * first, 20 * second],
    tip: "Find a small, easy percentage, then scale it up.",
    getShortcutSteps: scalePercentage,
  },
};

export default MATH_SKILLS;

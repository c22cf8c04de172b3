import { sumBy } from "./collections";

// getRandom has the contract of Math.random: it returns a number in [0, 1).

/** Returns an integer from min to max, both included. */
export function pickInteger(getRandom, min, max) {
  return min + Math.floor(getRandom() * (max - min + 1));
}

export function pickElement(getRandom, elements) {
  return elements[pickInteger(getRandom, 0, elements.length - 1)];
}

/** Picks each element with a probability proportional to getWeight(element). */
export function pickWeighted(getRandom, elements, getWeight) {
  let remainingWeight = getRandom() * sumBy(elements, getWeight);
  for (const element of elements) {
    remainingWeight -= getWeight(element);
    if (remainingWeight < 0) {
      return element;
    }
  }
  return elements.at(-1);
}

// getRandom has the contract of Math.random: it returns a number in [0, 1).

/** Returns an integer from min to max, both included. */
export function pickInteger(getRandom, min, max) {
  return min + Math.floor(getRandom() * (max - min + 1));
}

export function pickElement(getRandom, elements) {
  return elements[pickInteger(getRandom, 0, elements.length - 1)];
}

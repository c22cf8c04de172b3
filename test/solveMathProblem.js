const OPERATIONS = {
  "+": (left, right) => left + right,
  "−": (left, right) => left - right,
  "×": (left, right) => left * right,
  "÷": (left, right) => left / right,
  "% of": (left, right) => (left * right) / 100,
};

/** Solves a problem from its displayed text, independently of the code that created it. */
module.exports = function solveMathProblem(text) {
  const [, left, operator, right] = text.match(/^(\d+) ?(\D+) (\d+)$/);
  return OPERATIONS[operator](Number(left), Number(right));
};

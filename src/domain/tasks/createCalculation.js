const OPERATIONS = {
  "+": (left, right) => left + right,
  "−": (left, right) => left - right,
  "×": (left, right) => left * right,
  "÷": (left, right) => left / right,
  "%": (left, right) => (left * right) / 100,
};

/** Returns the displayed text and the solution of one operation. */
export default function createCalculation(left, operator, right) {
  return {
    text:
      operator === "%"
        ? `${left}% of ${right}`
        : `${left} ${operator} ${right}`,
    solution: OPERATIONS[operator](left, right),
  };
}

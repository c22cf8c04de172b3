import createCalculation from "./createCalculation";

// Each function returns the calculations that solve a problem in the head, in order.

const roundUpToTen = (number) => Math.ceil(number / 10) * 10;

/** Splits 7 into 5 and 2, and 34 into 30 and 4. */
function splitNumber(number) {
  const roundPart = number < 10 ? 5 : number - (number % 10);
  return [roundPart, number - roundPart];
}

function appendSum([first, second]) {
  return [
    first,
    second,
    createCalculation(first.solution, "+", second.solution),
  ];
}

export function addByRounding(left, right) {
  const roundedSum = createCalculation(left, "+", roundUpToTen(right));
  return [
    roundedSum,
    createCalculation(roundedSum.solution, "−", roundUpToTen(right) - right),
  ];
}

export function subtractByRounding(left, right) {
  const roundedDifference = createCalculation(left, "−", roundUpToTen(right));
  return [
    roundedDifference,
    createCalculation(
      roundedDifference.solution,
      "+",
      roundUpToTen(right) - right,
    ),
  ];
}

export function multiplyBySplitting(left, right) {
  return appendSum(
    splitNumber(left).map((part) => createCalculation(part, "×", right)),
  );
}

export function multiplyByEleven(left) {
  const timesTen = createCalculation(left, "×", 10);
  return [timesTen, createCalculation(timesTen.solution, "+", left)];
}

export function squareByDifference(number) {
  const distance = Math.abs(number - Math.round(number / 10) * 10);
  return appendSum([
    createCalculation(number - distance, "×", number + distance),
    createCalculation(distance, "×", distance),
  ]);
}

export function divideByChunks(dividend, divisor) {
  return appendSum(
    splitNumber(dividend / divisor).map((part) =>
      createCalculation(part * divisor, "÷", divisor),
    ),
  );
}

export function scalePercentage(percentage, base) {
  const unitPercentage = percentage % 10 === 0 ? 10 : 5;
  const unit = createCalculation(unitPercentage, "%", base);
  return [
    unit,
    createCalculation(unit.solution, "×", percentage / unitPercentage),
  ];
}

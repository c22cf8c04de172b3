// Predicates for recordTypes.js. Forms use yup; stored data uses these because a backup
// holds tens of thousands of records (docs/performance.md).

const LOCAL_DATE = String.raw`\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`([01]\d|2[0-3]):[0-5]\d`;

function matchesPattern(source) {
  const pattern = new RegExp(`^${source}$`);
  return (value) => typeof value === "string" && pattern.test(value);
}

export const isString = (value) => typeof value === "string";
export const isBoolean = (value) => typeof value === "boolean";
export const isObject = (value) =>
  typeof value === "object" && value !== null && !Array.isArray(value);
export const isCount = (value) => Number.isSafeInteger(value) && value >= 0;
export const isTime = matchesPattern(TIME);
export const isLocalDate = matchesPattern(LOCAL_DATE);
export const isLocalDateTime = matchesPattern(`${LOCAL_DATE}T${TIME}`);
export const isInstant = matchesPattern(
  String.raw`${LOCAL_DATE}T${TIME}:[0-5]\d(\.\d{3})?Z`,
);

export const isOneOf = (allowedValues) => (value) =>
  allowedValues.includes(value);
export const isNullOr = (isValid) => (value) =>
  value === null || isValid(value);
export const isArrayOf = (isValid) => (value) =>
  Array.isArray(value) && value.every(isValid);
export const isNumberBetween = (min, max) => (value) =>
  typeof value === "number" && value >= min && value <= max;
export const isIntegerBetween = (min, max) => (value) =>
  Number.isInteger(value) && value >= min && value <= max;

/** Returns the name of the first field of record that fails its predicate in recordType. */
export function findInvalidField(record, recordType) {
  for (const fieldName in recordType) {
    if (!recordType[fieldName](record?.[fieldName])) {
      return fieldName;
    }
  }
  return null;
}

export const isRecordOf = (recordType) => (value) =>
  findInvalidField(value, recordType) === null;

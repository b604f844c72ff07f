// Responses are checked with plain predicates instead of Yup, which costs too much per value on an
// engine without a JIT: every poll carries up to 64 points or 200 events.

export const isString = (value) => typeof value === 'string';
export const isBoolean = (value) => typeof value === 'boolean';
export const isNumber = Number.isFinite;
export const isInteger = Number.isSafeInteger;
export const isPositiveInteger = (value) => isInteger(value) && value > 0;
export const isNonNegativeInteger = (value) => isInteger(value) && value >= 0;
export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const allowNull = (isValid) => (value) => value === null || isValid(value);
export const matchOneOf = (allowedValues) => (value) => allowedValues.includes(value);
export const matchPattern = (pattern) => (value) => isString(value) && pattern.test(value);
export const matchArray = (isItem) => (value) => Array.isArray(value) && value.every(isItem);

/** Matches an object whose keys all satisfy `isKey` and whose values all satisfy `isValue`. */
export function matchRecord(isKey, isValue) {
  return (record) =>
    isObject(record) && Object.keys(record).every((key) => isKey(key) && isValue(record[key]));
}

/** Matches an object by one predicate per property. Other properties are ignored. */
export function matchShape(predicates) {
  const keys = Object.keys(predicates);
  return (value) => isObject(value) && keys.every((key) => predicates[key](value[key]));
}

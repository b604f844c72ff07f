import { object } from 'yup';
import { parseDecimal } from './numbers';
import { calculateCoefficients, convertToRawValue } from './scaling';
import { createTextSchema, decimalSchema, findDecimalError } from './validation';

const MAX_LABEL_LENGTH = 32;
const MAX_UNIT_LENGTH = 8;
const MAX_MAGNITUDE = 1_000_000;
const MIN_COEFFICIENT_MAGNITUDE = 0.000_001;

/** Adds a rule on the parsed number. Text that is no number keeps the message of decimalSchema. */
function addNumberRule(schema, message, isValid) {
  return schema.test({
    message,
    test: (text = '', { parent }) =>
      findDecimalError(text) !== null || isValid(parseDecimal(text), parent),
  });
}

function isUsableCoefficient(coefA) {
  return Math.abs(coefA) >= MIN_COEFFICIENT_MAGNITUDE;
}

const boundedSchema = addNumberRule(
  decimalSchema,
  'points:validation.tooLarge',
  (value) => Math.abs(value) <= MAX_MAGNITUDE,
);

export const pointFormSchema = object({
  label: createTextSchema(MAX_LABEL_LENGTH),
  unit: createTextSchema(MAX_UNIT_LENGTH),
  coefA: addNumberRule(boundedSchema, 'points:validation.zeroCoefficient', isUsableCoefficient),
  coefB: boundedSchema,
});

/** The fields of the point form `values` that are valid, as changes to a point. */
export function parsePointForm(values, errors) {
  const changes = {};
  if (!errors.label) changes.label = values.label.trim();
  if (!errors.unit) changes.unit = values.unit.trim();
  // One coefficient without the other would give a plausible but wrong value.
  if (!errors.coefA && !errors.coefB) {
    changes.coefA = parseDecimal(values.coefA);
    changes.coefB = parseDecimal(values.coefB);
  }
  return changes;
}

export function createSensorRangeSchema(point) {
  function differsFromStart(valueAtMax, { valueAtMin: startText = '' }) {
    const valueAtMin = parseDecimal(startText);
    return (
      valueAtMin === null ||
      isUsableCoefficient(calculateCoefficients(point, valueAtMin, valueAtMax).coefA)
    );
  }
  return object({
    valueAtMin: boundedSchema,
    valueAtMax: addNumberRule(boundedSchema, 'points:validation.emptyRange', differsFromStart),
  });
}

/** `rangeText` names the valid range in the point's unit. */
export function createForceValueSchema(point, rangeText) {
  const message = { key: 'forcing:outOfRange', values: { range: rangeText } };
  return object({
    value: addNumberRule(
      decimalSchema,
      message,
      (value) => convertToRawValue(point, value) !== null,
    ),
  });
}

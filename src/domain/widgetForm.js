import { object } from 'yup';
import { createRuleSchema } from './createRuleSchema';
import { parseDecimal } from './numbers';
import { createTextSchema, findDecimalError } from './validation';
import { supportsRange } from './widgets';

export const MAX_TITLE_LENGTH = 40;
const MAX_LIMIT_MAGNITUDE = 1e9;

const isBlank = (text = '') => text.trim() === '';

/** Returns the message for the range limit `text`, or null when it is valid. */
function findLimitError(text, { type, min, max }) {
  if (!supportsRange(type)) return null;
  if (isBlank(text)) {
    if (type === 'gauge') return 'dashboard:validation.gaugeRange';
    return isBlank(min) && isBlank(max) ? null : 'dashboard:validation.bothLimits';
  }
  const isTooLarge = Math.abs(parseDecimal(text)) > MAX_LIMIT_MAGNITUDE;
  return findDecimalError(text) ?? (isTooLarge ? 'dashboard:validation.limitTooLarge' : null);
}

function findOrderError({ type, min = '', max = '' }) {
  const limits = [min, max].map(parseDecimal);
  const isValid = !supportsRange(type) || limits.includes(null) || limits[0] < limits[1];
  return isValid ? null : 'dashboard:validation.rangeOrder';
}

export const widgetFormSchema = object({
  title: createTextSchema(MAX_TITLE_LENGTH).required('common:validation.required'),
  min: createRuleSchema((values) => findLimitError(values.min, values)),
  max: createRuleSchema((values) => findLimitError(values.max, values) ?? findOrderError(values)),
});

/** Returns the widget, without its id, that the form values describe. */
export function parseWidgetForm({ type, title, min, max }, variable) {
  const parseLimit = (text) => (supportsRange(type) ? parseDecimal(text) : null);
  return { type, title: title.trim(), min: parseLimit(min), max: parseLimit(max), variable };
}

import { parseWidgetForm, widgetFormSchema } from '@domain/widgetForm';
import { listFormErrors } from '@tests/support/listFormErrors';

const GAUGE_VALUES = { type: 'gauge', title: 'Flow', min: '0', max: '90' };

const listErrors = (changes) => listFormErrors(widgetFormSchema, { ...GAUGE_VALUES, ...changes });

test('a decimal comma and stray spaces give clean values', () => {
  const values = { type: 'gauge', title: ' Flow ', min: ' −1,5', max: '2,5 ' };

  expect(parseWidgetForm(values)).toMatchObject({ title: 'Flow', min: -1.5, max: 2.5 });
});

test('a trend needs no range', () => {
  expect(listErrors({ type: 'trend', min: '', max: ' ' })).toEqual({});
});

test.each([
  [{ title: '  ' }, { title: 'common:validation.required' }],
  [{ min: '' }, { min: 'dashboard:validation.gaugeRange' }],
  [{ type: 'value', max: '' }, { max: 'dashboard:validation.bothLimits' }],
  [{ min: 'low' }, { min: 'common:validation.decimal' }],
  [{ min: '90' }, { max: 'dashboard:validation.rangeOrder' }],
  [{ max: '9'.repeat(30) }, { max: 'dashboard:validation.limitTooLarge' }],
])('%j is refused with %j', (changes, expectedErrors) => {
  expect(listErrors(changes)).toEqual(expectedErrors);
});

import * as fc from 'fast-check';
import {
  calculateCoefficients,
  convertToRawValue,
  getFractionDigits,
  getScaledRange,
  scaleRawValue,
} from '@domain/scaling';

const VOLTAGE_RANGE = { rawMin: 0, rawMax: 1000 };
const CURRENT_RANGE = { rawMin: 400, rawMax: 2000 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

const thousandths = fc.integer({ min: -1_000_000, max: 1_000_000 }).map((value) => value / 1000);
const points = fc
  .record({ coefA: thousandths.filter((value) => value !== 0), coefB: thousandths })
  .map((scaling) => ({ ...CURRENT_RANGE, ...scaling }));
const rawValues = fc.integer({ min: CURRENT_RANGE.rawMin, max: CURRENT_RANGE.rawMax });

test('a scaled value has no floating-point residue', () => {
  expect(scaleRawValue({ coefA: 0.1, coefB: -5 }, 503)).toBe(45.3);
});

test('a scaled value converts back to its raw value', () => {
  fc.assert(
    fc.property(points, rawValues, (point, rawValue) => {
      expect(convertToRawValue(point, scaleRawValue(point, rawValue))).toBe(rawValue);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the displayed value converts back to its raw value', () => {
  fc.assert(
    fc.property(points, rawValues, (point, rawValue) => {
      const displayedValue = Number(
        scaleRawValue(point, rawValue).toFixed(getFractionDigits(point)),
      );
      expect(convertToRawValue(point, displayedValue)).toBe(rawValue);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([-0.1, 100.1, NaN])('value %d is outside a 0 to 100 output', (value) => {
  expect(convertToRawValue({ ...VOLTAGE_RANGE, coefA: 0.1, coefB: 0 }, value)).toBeNull();
});

test('a negative coefficient gives a range with the lowest value first', () => {
  expect(getScaledRange({ ...VOLTAGE_RANGE, coefA: -0.1, coefB: 100 })).toEqual({
    min: 0,
    max: 100,
  });
});

test('4–20 mA for 0 to 100 gives a = 0.0625 and b = −25', () => {
  expect(calculateCoefficients(CURRENT_RANGE, 0, 100)).toEqual({ coefA: 0.0625, coefB: -25 });
});

test.each([
  [1, 0, 0],
  [0.1, -5, 1],
  [2.5, 0, 1],
  [1, 0.25, 2],
  [0.0625, -25, 2],
  [0.001, 0, 3],
  [1 / 3, 0, 2],
])('a = %d and b = %d show %d fraction digits', (coefA, coefB, expected) => {
  expect(getFractionDigits({ coefA, coefB })).toBe(expected);
});

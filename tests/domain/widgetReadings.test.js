import {
  appendReadings,
  fitAxisRange,
  getDisplayDigits,
  getRangeFraction,
  getReadingStatus,
  TREND_WINDOW_MS,
} from '@domain/widgetReadings';

const RANGE = { min: 0, max: 90 };

function listTimes(readTimes) {
  const samplesByRef = readTimes.reduce(
    (samples, time) => appendReadings(samples, { FLOW: 1 }, time),
    new Map(),
  );
  return samplesByRef.get('FLOW').map(({ time }) => time);
}

test('samples older than the trend window are dropped', () => {
  expect(listTimes([0, 5_000, TREND_WINDOW_MS + 5_000])).toEqual([5_000, TREND_WINDOW_MS + 5_000]);
});

test('later samples are dropped when the clock is set back', () => {
  expect(listTimes([1_000, 9_000, 4_000])).toEqual([1_000, 4_000]);
});

test.each([
  [0, 'live'],
  [90, 'live'],
  [-0.1, 'belowRange'],
  [90.1, 'aboveRange'],
  [null, 'missing'],
])('a current value of %p is %s', (value, expectedStatus) => {
  expect(getReadingStatus(RANGE, { value }, false)).toBe(expectedStatus);
});

test('an old value is stale even when it is out of range', () => {
  expect(getReadingStatus(RANGE, { value: 120 }, true)).toBe('stale');
});

test.each([
  [0, '0.0'],
  [0.004, '0.0040'],
  [0.94, '0.94'],
  [-4.24, '-4.2'],
  [184_000.4, '184000'],
])('%p is shown as %s', (value, expectedText) => {
  expect(value.toFixed(getDisplayDigits(value))).toBe(expectedText);
});

test.each([
  [-10, 0],
  [45, 0.5],
  [200, 1],
])('%p fills %p of a gauge', (value, expectedFraction) => {
  expect(getRangeFraction(value, RANGE)).toBe(expectedFraction);
});

test.each([
  ['rounds outward', [52.4, 87.3], { min: 52, max: 88 }],
  ['does not magnify noise', [50, 50.01], { min: 49.5, max: 50.6 }],
  ['has a span when every value is zero', [0, 0], { min: 0, max: 1 }],
  ['does not exist without a value', [null], null],
])('a fitted axis %s', (name, values, expectedRange) => {
  expect(fitAxisRange(values.map((value) => ({ value })))).toEqual(expectedRange);
});

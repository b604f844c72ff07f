import { appendSample, splitAtGaps, widenRange } from '@domain/trend';

function createSamples(...pairs) {
  return pairs.map(([time, value]) => ({ time, value }));
}

test('samples older than the window are dropped', () => {
  expect(appendSample(createSamples([0, 1], [50, 2]), { time: 70, value: 3 }, 60)).toEqual(
    createSamples([50, 2], [70, 3]),
  );
});

test('a missing value ends a run', () => {
  expect(splitAtGaps(createSamples([0, 1], [1, null], [2, 3]), 5)).toEqual([
    createSamples([0, 1]),
    createSamples([2, 3]),
  ]);
});

test('a pause longer than maxGapMs ends a run', () => {
  expect(splitAtGaps(createSamples([0, 1], [5, 2], [11, 3]), 5)).toEqual([
    createSamples([0, 1], [5, 2]),
    createSamples([11, 3]),
  ]);
});

test('a narrow range is widened around its center', () => {
  expect(widenRange({ min: 9, max: 11 }, 10)).toEqual({ min: 5, max: 15 });
});

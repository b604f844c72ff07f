/** Returns `samples` plus `sample`, without those older than `windowMs`. A sample is `{ time, value }`. */
export function appendSample(samples, sample, windowMs) {
  return [...samples.filter(({ time }) => sample.time - time <= windowMs), sample];
}

/** Splits `samples` into continuous runs: a null value or a pause over `maxGapMs` ends a run. */
export function splitAtGaps(samples, maxGapMs) {
  const runs = [];
  let previousSample = null;
  for (const sample of samples) {
    if (sample.value === null) {
      previousSample = null;
      continue;
    }
    if (!previousSample || sample.time - previousSample.time > maxGapMs) runs.push([]);
    runs.at(-1).push(sample);
    previousSample = sample;
  }
  return runs;
}

/** Returns `{ min, max }` of the sample values, or null when there is none. */
export function getValueRange(samples) {
  const values = samples.map(({ value }) => value).filter((value) => value !== null);
  return values.length === 0 ? null : { min: Math.min(...values), max: Math.max(...values) };
}

/** Widens a range around its center to span at least `minSpan`. */
export function widenRange({ min, max }, minSpan) {
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  return { min: min - margin, max: max + margin };
}

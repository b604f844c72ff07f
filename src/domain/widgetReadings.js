import { roundResidue } from './numbers';
import { appendSample, getValueRange } from './trend';
import { getRange } from './widgets';

export const REFRESH_INTERVAL_MS = 5_000;
export const TREND_WINDOW_MS = 600_000;
/** One missed refresh is a gap; a late one is not. */
export const TREND_MAX_GAP_MS = 1.8 * REFRESH_INTERVAL_MS;

const MAX_FRACTION_DIGITS = 6;
const MIN_RELATIVE_AXIS_SPAN = 0.02;

/** Returns the Map `samplesByRef` plus one sample at `time` for each entry of `valuesByRef`. */
export function appendReadings(samplesByRef, valuesByRef, time) {
  const nextSamplesByRef = new Map(samplesByRef);
  for (const [ref, value] of Object.entries(valuesByRef)) {
    // A later sample exists only when the phone's clock was set back.
    const earlierSamples = (samplesByRef.get(ref) ?? []).filter((sample) => sample.time < time);
    nextSamplesByRef.set(ref, appendSample(earlierSamples, { time, value }, TREND_WINDOW_MS));
  }
  return nextSamplesByRef;
}

/** Returns 'unread', 'stale', 'missing', 'belowRange', 'aboveRange' or 'live'. */
export function getReadingStatus(widget, sample, isStale) {
  if (!sample) return 'unread';
  if (isStale) return 'stale';
  if (sample.value === null) return 'missing';
  const range = getRange(widget);
  if (range && sample.value < range.min) return 'belowRange';
  if (range && sample.value > range.max) return 'aboveRange';
  return 'live';
}

/** No decimal from 1,000, one from 1, and two significant digits below, so 0.004 is not shown as 0. */
export function getDisplayDigits(value) {
  const magnitude = Math.abs(value);
  if (magnitude >= 1_000) return 0;
  if (magnitude >= 1 || magnitude === 0) return 1;
  return Math.min(MAX_FRACTION_DIGITS, 1 - Math.floor(Math.log10(magnitude)));
}

/**
 * Returns round axis limits around `samples`, or null when they hold no value. The axis spans at
 * least 2% of the values, so that sensor noise does not look like a swing.
 */
export function fitAxisRange(samples) {
  const range = getValueRange(samples);
  if (!range) return null;
  if (range.min === 0 && range.max === 0) return { min: 0, max: 1 };
  const center = (range.min + range.max) / 2;
  const span = Math.max(range.max - range.min, Math.abs(center) * MIN_RELATIVE_AXIS_SPAN);
  const step = 10 ** Math.floor(Math.log10(span / 4));
  const countSteps = (limit) => roundResidue(limit / step);
  return {
    min: roundResidue(Math.floor(countSteps(center - span / 2)) * step),
    max: roundResidue(Math.ceil(countSteps(center + span / 2)) * step),
  };
}

/** The position of `value` in `range`, limited to 0 to 1. */
export function getRangeFraction(value, { min, max }) {
  return Math.min(1, Math.max(0, (value - min) / (max - min)));
}

import { useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@context/RuntimeContext';
import { STALE_AFTER_MS } from '@domain/points';
import { getReadingStatus, REFRESH_INTERVAL_MS } from '@domain/widgetReadings';
import { useNow } from './useNow';
import { usePhoneStatus } from './usePhoneStatus';

const TICK_INTERVAL_MS = 1_000;
const NO_SAMPLES = [];

/** `isPaused` holds from a move to the background until `now` has caught up after the return. */
function useClock() {
  const now = useNow(TICK_INTERVAL_MS);
  const isForeground = usePhoneStatus((phone) => phone.isForeground);
  const [pausedAt, setPausedAt] = useState(null);
  if (!isForeground && pausedAt !== now) setPausedAt(now);
  return { now, isPaused: pausedAt === now };
}

/**
 * Returns `now` and `getReading(widget)`, which gives `{ samples, status, endTime }`. `endTime` is
 * the right edge of a trend; it changes once per refresh interval, so most ticks redraw nothing.
 */
export function useWidgetReadings(deviceId) {
  const { sampleStore } = useRuntime().repositories.widgets;
  const samplesByRef = useStore(sampleStore, (samples) => samples[deviceId]);
  const { now, isPaused } = useClock();

  function isStale({ time }) {
    // `now` is up to one tick old, and lies before `time` when the phone's clock was set back.
    return isPaused || Math.abs(now - time) + TICK_INTERVAL_MS > STALE_AFTER_MS;
  }

  function getReading(widget) {
    const samples = samplesByRef?.get(widget.variable.ref) ?? NO_SAMPLES;
    const sample = samples.at(-1);
    const isCurrent = sample !== undefined && !isStale(sample);
    return {
      samples,
      status: getReadingStatus(widget, sample, !isCurrent),
      endTime: isCurrent ? sample.time : now - (now % REFRESH_INTERVAL_MS),
    };
  }

  return { now, getReading };
}

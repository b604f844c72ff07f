import { STALE_AFTER_MS } from '@domain/points';

/** Keeps the last reading of each channel in the session state, and flags it when it turns stale. */
export function createReadingTracker({ deviceId, slice, repository }) {
  let staleTimer = null;
  let hasUnsavedReadings = false;

  function publishReadings(readings) {
    clearTimeout(staleTimer);
    const now = Date.now();
    const nextReadings = {};
    let oldestLiveTime = Infinity;
    for (const [channel, reading] of Object.entries(readings)) {
      const ageMs = now - reading.readAt;
      // A negative age means that the phone's clock was set back.
      const isStale = reading.isStale || ageMs >= STALE_AFTER_MS || ageMs < 0;
      nextReadings[channel] = isStale === reading.isStale ? reading : { ...reading, isStale };
      if (!isStale) oldestLiveTime = Math.min(oldestLiveTime, reading.readAt);
    }
    slice.setState({ readings: nextReadings });
    if (oldestLiveTime < Infinity) {
      staleTimer = setTimeout(refreshStaleness, oldestLiveTime + STALE_AFTER_MS - now);
    }
  }

  function refreshStaleness() {
    publishReadings(slice.getState().readings);
  }

  /** `readAt` is when the request was made: a response can wait while the app is suspended. */
  function recordReadings(linkReadings, readAt) {
    const readings = { ...slice.getState().readings };
    for (const { channel, rawValue, fault } of linkReadings) {
      readings[channel] = { rawValue, fault, readAt, isStale: false };
    }
    hasUnsavedReadings = true;
    publishReadings(readings);
  }

  async function loadReadings() {
    const storedEntries = Object.entries(await repository.loadRecord(deviceId));
    const staleEntries = storedEntries.map(([channel, reading]) => [
      channel,
      { ...reading, isStale: true },
    ]);
    publishReadings({ ...Object.fromEntries(staleEntries), ...slice.getState().readings });
  }

  async function saveReadings() {
    if (!hasUnsavedReadings) return;
    hasUnsavedReadings = false;
    const entries = Object.entries(slice.getState().readings).map(
      ([channel, { isStale, ...reading }]) => [channel, reading],
    );
    await repository.updateCache(deviceId, (storedReadings) => ({
      ...storedReadings,
      ...Object.fromEntries(entries),
    }));
  }

  return {
    recordReadings,
    refreshStaleness,
    loadReadings,
    saveReadings,
    stopStaleTimer: () => clearTimeout(staleTimer),
  };
}

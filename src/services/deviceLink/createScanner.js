import { shallow } from 'zustand/vanilla/shallow';
import { startSystemScan } from './startSystemScan';

const UPDATE_INTERVAL_MS = 500;
const FIND_TIMEOUT_MS = 8_000;

/** Shares the one scan that the system allows. It runs while there is at least one watcher. */
export function createScanner({ bleManager }) {
  const watcherTimers = new Set();
  let scan;

  /**
   * Calls `listener({ status, devices })` now, then after a change, at most twice a second.
   * Returns the function that stops watching; call it before connecting.
   */
  function watchDevices(listener) {
    scan ??= startSystemScan(bleManager);
    let lastSnapshot;

    function reportChange() {
      const snapshot = scan.getSnapshot();
      if (shallow(snapshot, lastSnapshot)) return;
      lastSnapshot = snapshot;
      listener(snapshot);
    }

    const timer = setInterval(reportChange, UPDATE_INTERVAL_MS);
    watcherTimers.add(timer);
    reportChange();

    return function stopWatching() {
      clearInterval(timer);
      if (!watcherTimers.delete(timer) || watcherTimers.size > 0) return;
      scan.stopScan();
      scan = undefined;
    };
  }

  /** Resolves to the bleId that advertises `serial`, or to null after FIND_TIMEOUT_MS. */
  async function findBleId(serial) {
    let timer;
    let stopWatching;
    const bleId = await new Promise((resolve) => {
      timer = setTimeout(() => resolve(null), FIND_TIMEOUT_MS);
      stopWatching = watchDevices(({ devices }) => {
        const match = devices.find((device) => device.serial === serial);
        if (match) resolve(match.bleId);
      });
    });
    clearTimeout(timer);
    stopWatching();
    return bleId;
  }

  return { watchDevices, findBleId };
}

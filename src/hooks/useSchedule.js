import { useCallback } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { readControllerClock, readSchedule } from '@operations/syncSchedule';
import { useIpPolling } from './useIpPolling';
import { useRecord } from './useRecord';

const READ_INTERVAL_MS = 15_000;

/**
 * The stored `channels` (undefined while they load, null if never read), refreshed while the
 * screen is visible, and the last comparison of the controller's `clock` with the phone's.
 */
export function useSchedule(deviceId) {
  const runtime = useRuntime();
  const channels = useRecord(runtime.repositories.schedules, deviceId);
  const readController = useCallback(async () => {
    await readSchedule(runtime, deviceId);
    return readControllerClock(runtime, deviceId);
  }, [runtime, deviceId]);
  const { isOnline, isCurrent, result } = useIpPolling(deviceId, readController, READ_INTERVAL_MS);
  return { channels, clock: result, isOnline, isCurrent };
}

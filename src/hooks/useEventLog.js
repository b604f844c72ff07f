import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { syncEvents } from '@operations/syncEvents';
import { useIpPolling } from './useIpPolling';
import { useRecord } from './useRecord';

const SYNC_INTERVAL_MS = 5_000;

/** The stored `log` (undefined while it loads), synchronized while the screen is visible. */
export function useEventLog(deviceId) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const log = useRecord(runtime.repositories.eventLogs, deviceId);
  const syncLog = useCallback(
    () => syncEvents(runtime, deviceId, { shouldContinue: () => navigation.isFocused() }),
    [runtime, deviceId, navigation],
  );
  const { isOnline, isCurrent, result } = useIpPolling(deviceId, syncLog, SYNC_INTERVAL_MS);
  return { log, isOnline, isUpToDate: isCurrent && result };
}

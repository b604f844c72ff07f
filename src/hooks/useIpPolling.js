import { useCallback, useState } from 'react';
import { useDeviceSession, usePolling, useSessionState } from './useDeviceSession';
import { useDevice } from './useDevices';
import { useSameNetworkProblem } from './useSameNetworkProblem';

/**
 * usePolling for a `task` that needs IP: it never runs in a Bluetooth session. `isOnline` tells
 * whether the device can be reached over IP, and `isCurrent` whether `task` has also completed on
 * the present connection. `result` is what it last resolved to.
 */
export function useIpPolling(deviceId, task, intervalMs) {
  const session = useDeviceSession(deviceId);
  const { transport } = useDevice(deviceId);
  const connectedAt = useSessionState(deviceId, (state) => state.connectedAt);
  const networkProblem = useSameNetworkProblem(deviceId, { requiresIp: true });
  const [completedConnectedAt, setCompletedConnectedAt] = useState(null);
  const [result, setResult] = useState(null);

  const runTask = useCallback(async () => {
    if (transport !== 'ip') return;
    const startState = session.getState();
    setResult(await task());
    setCompletedConnectedAt(startState.connectedAt);
  }, [session, task, transport]);
  usePolling(deviceId, runTask, intervalMs);

  const isOnline = connectedAt !== null && networkProblem === null;
  return { isOnline, isCurrent: isOnline && completedConnectedAt === connectedAt, result };
}

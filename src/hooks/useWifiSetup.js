import { useCallback, useState } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { JOIN_TIMEOUT_MS } from '@domain/wifi';
import { checkWifiJoin, scanWifi, sendWifiSettings } from '@operations/setUpWifi';
import { usePolling, useSessionState } from './useDeviceSession';
import { useNow } from './useNow';

const SCAN_INTERVAL_MS = 10_000;
const JOIN_INTERVAL_MS = 1_000;
const IDLE_JOIN = { phase: 'idle' };

/** The latest result of scanWifi; null until the first one. */
export function useWifiScan(deviceId) {
  const runtime = useRuntime();
  const [scan, setScan] = useState(null);
  const task = useCallback(
    async () => setScan(await scanWifi(runtime, deviceId)),
    [runtime, deviceId],
  );
  usePolling(deviceId, task, SCAN_INTERVAL_MS);
  return scan;
}

/**
 * Sends Wi-Fi settings and follows the join. `join.phase` is idle, sending, notSent (with
 * `error`), joining, joined (with `ip`), failed (with `reason`) or unknown.
 *
 * Polling pauses in the background and while Bluetooth is lost, and the controller keeps the
 * outcome, so the first read afterwards delivers it. Until then, an overdue join is unknown.
 */
export function useWifiJoin(deviceId) {
  const runtime = useRuntime();
  const [join, setJoin] = useState(IDLE_JOIN);
  const isConnected = useSessionState(deviceId, ({ state }) => state === 'connected');
  const now = useNow(JOIN_INTERVAL_MS);

  const checkJoin = useCallback(async () => {
    if (join.phase !== 'joining') return;
    const outcome = await checkWifiJoin(runtime, deviceId, join);
    if (outcome) setJoin((current) => (current === join ? { ...join, ...outcome } : current));
  }, [runtime, deviceId, join]);
  usePolling(deviceId, checkJoin, JOIN_INTERVAL_MS);

  async function startJoin(settings) {
    setJoin({ phase: 'sending', ssid: settings.ssid });
    try {
      setJoin({ phase: 'joining', ...(await sendWifiSettings(runtime, deviceId, settings)) });
    } catch (error) {
      setJoin({ phase: 'notSent', error });
    }
  }

  const isOverdue = join.phase === 'joining' && now - join.acceptedAt >= JOIN_TIMEOUT_MS;
  return {
    join: isOverdue && !isConnected ? { ...join, phase: 'unknown' } : join,
    startJoin,
    resetJoin: () => setJoin(IDLE_JOIN),
  };
}

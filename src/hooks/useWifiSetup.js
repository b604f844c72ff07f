import { useCallback, useState } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { JOIN_TIMEOUT_MS } from '@domain/wifi';
import { followWifiJoin, saveWifiAddress, scanWifi, sendWifiSettings } from '@operations/setUpWifi';
import { usePolling, useSessionState } from './useDeviceSession';
import { useNow } from './useNow';

const SCAN_INTERVAL_MS = 10_000;
const TICK_INTERVAL_MS = 1_000;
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
  const now = useNow(TICK_INTERVAL_MS);

  async function startJoin(settings) {
    setJoin({ phase: 'sending', ssid: settings.ssid });
    try {
      const sentJoin = {
        phase: 'joining',
        ...(await sendWifiSettings(runtime, deviceId, settings)),
      };
      setJoin(sentJoin);
      followWifiJoin(runtime, deviceId, sentJoin, (outcome) =>
        setJoin((current) => (current === sentJoin ? { ...sentJoin, ...outcome } : current)),
      );
    } catch (error) {
      setJoin({ phase: 'notSent', error });
    }
  }

  /** Accepts a join that the controller completed earlier, as its Wi-Fi status reports it. */
  async function adoptJoin({ ssid, ip }) {
    await saveWifiAddress(runtime, deviceId, ip);
    setJoin({ phase: 'joined', ssid, ip });
  }

  const isOverdue = join.phase === 'joining' && now - join.acceptedAt >= JOIN_TIMEOUT_MS;
  return {
    join: isOverdue && !isConnected ? { ...join, phase: 'unknown' } : join,
    startJoin,
    adoptJoin,
    resetJoin: () => setJoin(IDLE_JOIN),
  };
}

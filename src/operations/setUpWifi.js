import { DEFAULT_PORT } from '@domain/devices';
import { getJoinOutcome, listDistinctNetworks } from '@domain/wifi';

const JOIN_INTERVAL_MS = 1_000;

/** Resolves to the `networks` that the controller sees, and its current Wi-Fi `status`. */
export function scanWifi({ sessions }, deviceId) {
  return sessions.getSession(deviceId).sendRequest(async (link) => ({
    networks: listDistinctNetworks(await link.listWifiNetworks()),
    status: await link.getWifiStatus(),
  }));
}

/**
 * Pairs, then sends `settings`. Resolves to the `{ ssid, acceptedAt }` that followWifiJoin needs.
 * After a rejection the controller's status can still describe an earlier join, even of the same
 * network, so there is nothing to follow.
 */
export async function sendWifiSettings({ sessions }, deviceId, settings) {
  await sessions.getSession(deviceId).sendRequest((link) => link.setWifi(settings));
  return { ssid: settings.ssid, acceptedAt: Date.now() };
}

/** Makes the Wi-Fi address `ip` the one that an IP session of the controller uses. */
export function saveWifiAddress({ repositories }, deviceId, ip) {
  return repositories.devices.updateCache(deviceId, (device) => ({
    ...device,
    ip,
    port: DEFAULT_PORT,
  }));
}

/**
 * Reads the join until it has a getJoinOutcome, stores the address on success, and calls
 * `onOutcome`. It outlives the screen, so that leaving during a join loses no address.
 */
export function followWifiJoin(runtime, deviceId, { ssid, acceptedAt }, onOutcome) {
  const session = runtime.sessions.getSession(deviceId);
  const stopPolling = session.startPolling(checkJoin, JOIN_INTERVAL_MS);

  async function checkJoin() {
    // getWifiStatus is not available over IP.
    if (runtime.repositories.devices.getRecord(deviceId)?.transport !== 'ble') {
      stopPolling();
      return;
    }
    const elapsedMs = Date.now() - acceptedAt;
    const status = await session.sendRequest((link) => link.getWifiStatus());
    const outcome = getJoinOutcome(status, ssid, elapsedMs);
    if (!outcome) return;
    stopPolling();
    if (outcome.phase === 'joined') await saveWifiAddress(runtime, deviceId, outcome.ip);
    onOutcome(outcome);
  }
}

import { DEFAULT_PORT } from '@domain/devices';
import { getJoinOutcome, listDistinctNetworks } from '@domain/wifi';

/** Resolves to the `networks` that the controller sees, and its current Wi-Fi `status`. */
export function scanWifi({ sessions }, deviceId) {
  return sessions.getSession(deviceId).request(async (link) => ({
    networks: listDistinctNetworks(await link.listWifiNetworks()),
    status: await link.getWifiStatus(),
  }));
}

/**
 * Pairs, then sends `settings`. Resolves to the `{ ssid, acceptedAt }` that checkWifiJoin needs.
 * After a rejection the controller's status can still describe an earlier join, even of the same
 * network, so there is nothing to follow.
 */
export async function sendWifiSettings({ sessions }, deviceId, settings) {
  await sessions.getSession(deviceId).request((link) => link.setWifi(settings));
  return { ssid: settings.ssid, acceptedAt: Date.now() };
}

/** Reads the join once and stores the address on success. Resolves to its getJoinOutcome. */
export async function checkWifiJoin({ repositories, sessions }, deviceId, { ssid, acceptedAt }) {
  const elapsedMs = Date.now() - acceptedAt;
  const status = await sessions.getSession(deviceId).request((link) => link.getWifiStatus());
  const outcome = getJoinOutcome(status, ssid, elapsedMs);
  if (outcome?.phase === 'joined') {
    await repositories.devices.updateCache(deviceId, (device) => ({
      ...device,
      ip: outcome.ip,
      port: DEFAULT_PORT,
    }));
  }
  return outcome;
}

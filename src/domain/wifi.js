export const JOIN_TIMEOUT_MS = 45_000;

/** One entry per name and security, strongest first. A hidden network's empty name is left out. */
export function listDistinctNetworks(networks) {
  const isSameNetwork = (first, second) =>
    first.ssid === second.ssid && first.security === second.security;
  return networks
    .filter(({ ssid }) => ssid !== '')
    .sort((first, second) => second.rssi - first.rssi)
    .filter(
      (network, index, sortedNetworks) =>
        sortedNetworks.findIndex((other) => isSameNetwork(network, other)) === index,
    );
}

/** Such a space is part of the name, although it cannot be seen. */
export function hasOuterSpace(ssid) {
  return ssid !== ssid.trim();
}

/** Returns 1 to 4. */
export function countWifiBars(rssi) {
  return 1 + [-75, -67, -55].filter((threshold) => rssi >= threshold).length;
}

export function hasJoined({ state, ip }) {
  return state === 'joined' && ip !== null;
}

/**
 * Returns the outcome of the join of `ssid` from a `status` requested `elapsedMs` after the
 * controller accepted it: `{ phase: 'joined', ip }`, `{ phase: 'failed', reason }`, or null while
 * it is still open. The status of another network is never this join's outcome.
 */
export function getJoinOutcome(status, ssid, elapsedMs) {
  if (status.ssid === ssid) {
    if (hasJoined(status)) return { phase: 'joined', ip: status.ip };
    if (status.state === 'failed') {
      return { phase: 'failed', reason: status.failureReason ?? 'other' };
    }
  }
  return elapsedMs >= JOIN_TIMEOUT_MS ? { phase: 'failed', reason: 'timeout' } : null;
}

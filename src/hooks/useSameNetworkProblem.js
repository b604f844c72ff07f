import { useSessionState } from './useDeviceSession';
import { useDevice } from './useDevices';
import { usePhoneStatus } from './usePhoneStatus';

/**
 * Why the device cannot be reached over IP: 'bluetoothSession' (only with `requiresIp`),
 * 'offWifi', 'noResponse', or null.
 */
export function useSameNetworkProblem(deviceId, { requiresIp = false } = {}) {
  const { transport } = useDevice(deviceId);
  const isOnLocalNetwork = usePhoneStatus((phone) => phone.isOnLocalNetwork);
  const networkChangedAt = usePhoneStatus((phone) => phone.networkChangedAt);

  return useSessionState(deviceId, ({ state, error, lastSeenAt }) => {
    if (transport === 'ble') return requiresIp ? 'bluetoothSession' : null;
    if (state === 'failed') return null;
    // A phone that hosts a hotspot reports mobile data, so a response overrules the network type.
    const hasResponded = state === 'connected' && lastSeenAt > networkChangedAt;
    if (!isOnLocalNetwork && !hasResponded) return 'offWifi';
    return state === 'lost' && error.code !== 'invalidResponse' ? 'noResponse' : null;
  });
}

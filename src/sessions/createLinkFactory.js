import {
  createBleTransport,
  createDeviceLink,
  createHttpTransport,
  createScanner,
  DeviceLinkError,
} from '@services/deviceLink';

/** Builds links on the phone's `services`. Bluetooth is not touched until it is needed. */
export function createLinkFactory(services) {
  let scanner;

  function getScanner() {
    scanner ??= createScanner({ bleManager: services.getBleManager() });
    return scanner;
  }

  /** Can open a system dialog, so call it only for a user's action. */
  async function requirePermission({ transport }) {
    if (transport === 'ble' && !(await services.requestBluetoothPermission())) {
      throw new DeviceLinkError('unreachable', 'Bluetooth permission denied', {
        reason: 'bluetoothUnauthorized',
      });
    }
  }

  /**
   * Returns an unconnected `link` and its `listeners`, an object on which the owner of the link
   * sets `onSessionOpen` and `onDisconnect`.
   */
  function createLink({ transport, bleId, ip, port }, options) {
    const listeners = {};
    const link = createDeviceLink({
      ...options,
      transport:
        transport === 'ble'
          ? createBleTransport({ bleManager: services.getBleManager(), bleId })
          : createHttpTransport({ fetch: services.fetch, ip, port }),
      onSessionOpen: (sessionId) => listeners.onSessionOpen?.(sessionId),
      onDisconnect: (error) => listeners.onDisconnect?.(error),
    });
    return { link, listeners };
  }

  return { getScanner, requirePermission, createLink };
}

import { SERVICES } from '@manufacturer/models';
import { BLE_ERROR_CODES, createAdapterStateError } from './bleErrors';
import { DeviceLinkError } from './DeviceLinkError';
import { CHARACTERISTIC_UUIDS, DEFAULT_MTU, MAX_MTU, SETUP_TIMEOUT_MS } from './protocol';

const TRANSIENT_STATES = ['Unknown', 'Resetting'];
const MAX_CONNECT_ATTEMPT_COUNT = 3;
const HIGH_CONNECTION_PRIORITY = 1;

/** Android's GATT status 133 arrives as deviceDisconnected and usually passes on a retry. */
const RETRIED_ERROR_CODES = [
  BLE_ERROR_CODES.deviceDisconnected,
  BLE_ERROR_CODES.deviceConnectionFailed,
  BLE_ERROR_CODES.deviceAlreadyConnected,
];

/** Android reports a connect timeout as operationCancelled. */
const TIMEOUT_ERROR_CODES = [BLE_ERROR_CODES.operationCancelled, BLE_ERROR_CODES.operationTimedOut];

/** After a cold start the adapter's state is Unknown for a moment, and a connect would fail. */
export function waitForBluetoothReady(bleManager, signal) {
  return new Promise((resolve, reject) => {
    const subscription = bleManager.onStateChange((state) => {
      if (state === 'PoweredOn') resolve();
      else if (!TRANSIENT_STATES.includes(state)) reject(createAdapterStateError(state));
    }, true);
    signal.addEventListener('abort', () => subscription.remove());
  });
}

export async function connectPeripheral({ bleManager, bleId, claim, call }) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    call.assertActive();
    try {
      await bleManager.connectToDevice(bleId, { timeout: SETUP_TIMEOUT_MS });
      // A cancel that precedes the native connect has no effect, so it has to be repeated.
      if (call.signal.aborted) claim.cancelConnection();
      return;
    } catch (error) {
      if (TIMEOUT_ERROR_CODES.includes(error.errorCode)) {
        throw new DeviceLinkError('timeout', `bleId=${bleId} did not accept the connection`);
      }
      const isRetried = RETRIED_ERROR_CODES.includes(error.errorCode);
      if (!isRetried || attemptCount === MAX_CONNECT_ATTEMPT_COUNT) throw error;
      await claim.cancelConnection();
    }
  }
}

const listUuids = (attributes) => attributes.map(({ uuid }) => uuid.toLowerCase());

/** Returns the UUID of the manufacturer's service, which must have all its characteristics. */
export async function discoverService(bleManager, bleId) {
  await bleManager.discoverAllServicesAndCharacteristicsForDevice(bleId);
  const serviceUuids = listUuids(await bleManager.servicesForDevice(bleId));
  const service = SERVICES.find(({ uuid }) => serviceUuids.includes(uuid));
  if (service) {
    const uuids = listUuids(await bleManager.characteristicsForDevice(bleId, service.uuid));
    if (Object.values(CHARACTERISTIC_UUIDS).every((uuid) => uuids.includes(uuid))) {
      return service.uuid;
    }
  }
  throw new DeviceLinkError('foreignDevice', `bleId=${bleId} lacks the GATT service`, {
    reason: 'serviceMissing',
  });
}

export async function negotiateMtu(bleManager, bleId) {
  try {
    const { mtu } = await bleManager.requestMTUForDevice(bleId, MAX_MTU);
    return mtu > DEFAULT_MTU ? mtu : DEFAULT_MTU;
  } catch {
    return DEFAULT_MTU;
  }
}

/**
 * Asks Android for its shortest connection interval; every write and notification waits for one.
 * iOS has no such request. Never rejects: the link also works at the default interval.
 */
export async function requestHighPriority(bleManager, bleId) {
  try {
    await bleManager.requestConnectionPriorityForDevice(bleId, HIGH_CONNECTION_PRIORITY);
  } catch {
    // A disconnect, the other cause of a rejection, has its own listener.
  }
}

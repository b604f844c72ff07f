import { createGattServer } from '@dev/simulator/createGattServer';
import { getResponseDelayMs } from '@dev/simulator/getResponseDelayMs';
import { getMaxFragmentBytes } from '@services/deviceLink/fragments';
import { CHARACTERISTIC_UUIDS, DEFAULT_MTU } from '@services/deviceLink/protocol';
import { fromByteArray, toByteArray } from 'base64-js';
import { createBleError } from './createBleError';

export const INTERVALS_PER_ROUND_TRIP = 2;
const NOTIFICATIONS_PER_INTERVAL = 4;
const PAIRING_DIALOG_MS = 300;

/**
 * One simulated radio connection. A write or a read takes two connection intervals. Notifications
 * leave four per interval, starting in the interval that acknowledges the last write.
 */
export function createFakeBleConnection({ device, connectionIntervalMs }) {
  const roundTripMs = INTERVALS_PER_ROUND_TRIP * connectionIntervalMs;
  const gattServer = createGattServer(device);
  const timers = new Set();
  const rejectCallbacks = new Set();
  const monitors = new Set();
  const settings = { mtu: DEFAULT_MTU, isEncrypted: false };
  let isDiscovered = false;

  function scheduleAction(delayMs, action) {
    const timer = setTimeout(() => {
      timers.delete(timer);
      action();
    }, delayMs);
    timers.add(timer);
  }

  /** Rejects when the connection closes first, which is the only end of an infinite delay. */
  function waitForRadio(delayMs = roundTripMs) {
    return new Promise((resolve, reject) => {
      rejectCallbacks.add(reject);
      if (delayMs === Infinity) return;
      scheduleAction(delayMs, () => {
        rejectCallbacks.delete(reject);
        resolve();
      });
    });
  }

  function getGattTable() {
    if (!isDiscovered) throw createBleError('servicesNotDiscovered');
    return device.gattTable;
  }

  function listCharacteristics(serviceUuid) {
    const uuids = getGattTable()[serviceUuid.toLowerCase()];
    if (!uuids) throw createBleError('serviceNotFound');
    return uuids;
  }

  function assertCharacteristic(serviceUuid, uuid, expectedUuid) {
    if (uuid !== expectedUuid || !listCharacteristics(serviceUuid).includes(uuid)) {
      throw createBleError('characteristicNotFound');
    }
  }

  async function discoverServices() {
    await waitForRadio();
    isDiscovered = true;
  }

  async function requestMtu(requestedMtu) {
    await waitForRadio();
    if (device.mtu === null) throw createBleError('deviceMtuChangeFailed');
    settings.mtu = Math.min(requestedMtu, device.mtu);
    return settings.mtu;
  }

  function notifyFragments(fragments) {
    const firstDelayMs = roundTripMs + getResponseDelayMs(device);
    fragments.forEach((fragment, index) => {
      const intervalIndex = Math.floor(index / NOTIFICATIONS_PER_INTERVAL);
      scheduleAction(firstDelayMs + intervalIndex * connectionIntervalMs, () => {
        [...monitors].forEach((listener) => listener(null, { value: fromByteArray(fragment) }));
      });
    });
  }

  /** The device receives the value at once, so a disconnect before the acknowledgment cannot undo it. */
  async function writeValue(serviceUuid, uuid, base64Value) {
    assertCharacteristic(serviceUuid, uuid, CHARACTERISTIC_UUIDS.request);
    const fragment = toByteArray(base64Value);
    if (fragment.length > getMaxFragmentBytes(settings.mtu)) {
      throw createBleError('characteristicWriteFailed');
    }
    const responseFragments = gattServer.handleWrite(fragment, settings);
    const acknowledgment = waitForRadio();
    notifyFragments(responseFragments);
    await acknowledgment;
  }

  async function readValue(serviceUuid, uuid) {
    assertCharacteristic(serviceUuid, uuid, CHARACTERISTIC_UUIDS.pairing);
    if (!settings.isEncrypted) {
      await waitForRadio(device.pairingResponse === 'ignore' ? Infinity : PAIRING_DIALOG_MS);
      if (device.pairingResponse === 'refuse') throw createBleError('characteristicReadFailed');
      settings.isEncrypted = true;
    }
    await waitForRadio();
    return fromByteArray(Uint8Array.of(1));
  }

  function endMonitor(listener, error) {
    if (monitors.delete(listener)) Promise.resolve().then(() => listener(error, null));
  }

  function monitorValue(serviceUuid, uuid, listener) {
    assertCharacteristic(serviceUuid, uuid, CHARACTERISTIC_UUIDS.response);
    monitors.add(listener);
    return { remove: () => endMonitor(listener, createBleError('operationCancelled')) };
  }

  function closeConnection(error) {
    timers.forEach((timer) => clearTimeout(timer));
    rejectCallbacks.forEach((reject) => reject(error));
    [...monitors].forEach((listener) => endMonitor(listener, error));
  }

  return {
    waitForRadio,
    discoverServices,
    listServices: () => Object.keys(getGattTable()),
    listCharacteristics,
    requestMtu,
    writeValue,
    readValue,
    monitorValue,
    closeConnection,
    getMonitorCount: () => monitors.size,
  };
}

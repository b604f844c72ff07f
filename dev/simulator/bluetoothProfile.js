import { hexToBytes } from '@noble/hashes/utils.js';
import { CHARACTERISTIC_UUIDS } from '@services/deviceLink/protocol';
import { fromByteArray } from 'base64-js';

const formatHex = (value, digitCount) => value.toString(16).padStart(digitCount, '0');

export function encodeAdvertisement({ serviceUuid, protocolVersion, modelId, serial }) {
  const bytes = hexToBytes(formatHex(protocolVersion, 2) + formatHex(modelId, 4) + serial);
  return { serviceUUIDs: [serviceUuid], serviceData: { [serviceUuid]: fromByteArray(bytes) } };
}

/** Returns a GATT table: characteristic UUIDs by service UUID. */
export function createGattTable(serviceUuid) {
  return { [serviceUuid]: Object.values(CHARACTERISTIC_UUIDS) };
}

/** Derives a stable address in Android's format. */
export function createBleId(serial) {
  return `D43A${serial}`.match(/../g).join(':');
}

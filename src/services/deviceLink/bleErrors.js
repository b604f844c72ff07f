import { DeviceLinkError } from './DeviceLinkError';

/** Values of react-native-ble-plx's BleErrorCode, which this directory must not import. */
export const BLE_ERROR_CODES = {
  operationCancelled: 2,
  operationTimedOut: 3,
  invalidIdentifiers: 5,
  bluetoothUnsupported: 100,
  bluetoothUnauthorized: 101,
  bluetoothPoweredOff: 102,
  deviceConnectionFailed: 200,
  deviceDisconnected: 201,
  deviceAlreadyConnected: 203,
  deviceNotFound: 204,
  deviceNotConnected: 205,
  deviceMtuChangeFailed: 206,
  serviceNotFound: 302,
  servicesNotDiscovered: 303,
  characteristicWriteFailed: 401,
  characteristicReadFailed: 402,
  characteristicNotFound: 404,
  scanStartFailed: 600,
  locationServicesDisabled: 601,
};

const REASON_BY_ERROR_CODE = {
  [BLE_ERROR_CODES.bluetoothPoweredOff]: 'bluetoothOff',
  [BLE_ERROR_CODES.bluetoothUnauthorized]: 'bluetoothUnauthorized',
  [BLE_ERROR_CODES.deviceNotFound]: 'deviceNotFound',
  [BLE_ERROR_CODES.invalidIdentifiers]: 'deviceNotFound',
};

const REASON_BY_STATE = { PoweredOff: 'bluetoothOff', Unauthorized: 'bluetoothUnauthorized' };

function createUnreachableError(message, reason) {
  return new DeviceLinkError('unreachable', message, reason ? { reason } : {});
}

/** `error` is null when the peripheral ends the connection in an orderly way. */
export function convertBleError(error) {
  if (error instanceof DeviceLinkError) return error;
  const errorCode = error?.errorCode ?? BLE_ERROR_CODES.deviceDisconnected;
  const message = `Bluetooth failed with errorCode=${errorCode}`;
  return createUnreachableError(message, REASON_BY_ERROR_CODE[errorCode]);
}

export function createAdapterStateError(state) {
  return createUnreachableError(`The Bluetooth adapter has state=${state}`, REASON_BY_STATE[state]);
}

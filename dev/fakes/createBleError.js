import { BLE_ERROR_CODES } from '@services/deviceLink/bleErrors';

/** An error shaped like react-native-ble-plx's BleError. `codeName` is a key of BLE_ERROR_CODES. */
export function createBleError(codeName) {
  return Object.assign(new Error(codeName), {
    name: 'BleError',
    errorCode: BLE_ERROR_CODES[codeName],
  });
}

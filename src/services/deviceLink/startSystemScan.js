import { SERVICES } from '@manufacturer/models';
import { BLE_ERROR_CODES } from './bleErrors';
import { createAdvertiserList } from './createAdvertiserList';

const SERVICE_UUIDS = SERVICES.map(({ uuid }) => uuid);
const LOW_LATENCY_SCAN_MODE = 2;
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE };

/** Android refuses a sixth scan start within 30 s. */
const RETRY_DELAY_MS = 7_000;

const STATUS_BY_STATE = {
  PoweredOff: 'bluetoothOff',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
};

const STATUS_BY_ERROR_CODE = {
  [BLE_ERROR_CODES.bluetoothPoweredOff]: 'bluetoothOff',
  [BLE_ERROR_CODES.bluetoothUnauthorized]: 'unauthorized',
  [BLE_ERROR_CODES.bluetoothUnsupported]: 'unsupported',
  [BLE_ERROR_CODES.locationServicesDisabled]: 'locationOff',
};

/** Scans for the manufacturer's services whenever the adapter is on, until `stopScan`. */
export function startSystemScan(bleManager) {
  const advertiserList = createAdvertiserList();
  let status = 'starting';
  let activeAttempt;
  let retryTimer;

  function endAttempt() {
    clearTimeout(retryTimer);
    advertiserList.clearDevices();
    if (!activeAttempt) return;
    activeAttempt = undefined;
    // The library rejects only when there is no scan left to stop.
    bleManager.stopDeviceScan().catch(() => {});
  }

  function startAttempt() {
    const attempt = {};
    activeAttempt = attempt;
    status = 'scanning';

    // No event announces a granted permission or enabled location services on Android: retry.
    function handleError(error) {
      if (activeAttempt !== attempt) return;
      endAttempt();
      status = STATUS_BY_ERROR_CODE[error.errorCode] ?? 'failed';
      retryTimer = setTimeout(startAttempt, RETRY_DELAY_MS);
    }

    bleManager
      .startDeviceScan(SERVICE_UUIDS, SCAN_OPTIONS, (error, scanResult) => {
        if (error) handleError(error);
        else advertiserList.addScanResult(scanResult);
      })
      .catch(handleError);
  }

  const stateSubscription = bleManager.onStateChange((state) => {
    if (state === 'PoweredOn' && activeAttempt) return;
    endAttempt();
    if (state === 'PoweredOn') startAttempt();
    else status = STATUS_BY_STATE[state] ?? 'starting';
  }, true);

  function stopScan() {
    stateSubscription.remove();
    endAttempt();
  }

  return { getSnapshot: () => ({ status, devices: advertiserList.listDevices() }), stopScan };
}

import { appendToLog } from '@dev/simulator/appendToLog';
import { createDrift } from '@dev/simulator/valueSources';
import { createBleError } from './createBleError';

/** The scanning half of the fake BleManager. `getAdapterError` returns undefined while it is on. */
export function createFakeBleScan({ site, getAdapterError, advertisingIntervalMs }) {
  const scanLog = [];
  let timer;

  async function stopDeviceScan() {
    clearInterval(timer);
    timer = undefined;
  }

  async function startDeviceScan(serviceUUIDs, options, listener) {
    appendToLog(scanLog, { serviceUUIDs, options });
    const error = getAdapterError() ?? (timer && createBleError('scanStartFailed'));
    if (error) {
      await Promise.resolve();
      listener(error, null);
      return;
    }

    const resultCounts = new Map();
    const passesFilter = ({ advertisement }) =>
      !serviceUUIDs || advertisement.serviceUUIDs.some((uuid) => serviceUUIDs.includes(uuid));

    function reportDevice(device) {
      const resultCount = resultCounts.get(device) ?? 0;
      if (resultCount >= 2 && !options?.allowDuplicates) return;
      resultCounts.set(device, resultCount + 1);
      listener(null, {
        id: device.bleId,
        name: device.name,
        rssi: Math.round(createDrift(device.rssi, 2, 20)()),
        serviceUUIDs: device.advertisement.serviceUUIDs,
        // As on iOS, the first result lacks the scan response.
        serviceData: resultCount === 0 ? null : device.advertisement.serviceData,
      });
    }

    timer = setInterval(() => {
      site
        .listPeripherals()
        .filter((device) => device.getMode() !== 'unreachable' && passesFilter(device))
        .forEach(reportDevice);
    }, advertisingIntervalMs);
  }

  return { scanLog, startDeviceScan, stopDeviceScan, isScanning: () => timer !== undefined };
}

import { createBleError } from '@dev/fakes/createBleError';
import { SERVICES } from '@manufacturer/models';
import { createScanner } from '@services/deviceLink';
import { setUpLinkHarness, waitForResult } from './linkHarness';

const harness = setUpLinkHarness();

describe('scanner', () => {
  let scanner;
  let snapshots;
  let stopWatching;

  const getLatest = () => snapshots.at(-1);
  const listSerials = () => getLatest().devices.map(({ serial }) => serial);
  const findDevice = (serial) => getLatest().devices.find((device) => device.serial === serial);

  async function startWatching(durationMs = 1_000) {
    stopWatching = scanner.watchDevices((snapshot) => snapshots.push(snapshot));
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  /** Replaces the radio, and returns a function that reports the air handler with `changes`. */
  function takeOverScan() {
    const scanSpy = jest.spyOn(harness.bleManager, 'startDeviceScan').mockResolvedValue();
    const scanResult = { id: 'a', rssi: -50, ...harness.airHandler.advertisement };
    return (changes) => scanSpy.mock.lastCall[2](null, { ...scanResult, ...changes });
  }

  beforeEach(() => {
    scanner = createScanner({ bleManager: harness.bleManager });
    snapshots = [];
    stopWatching = undefined;
  });

  afterEach(() => stopWatching?.());

  test('check 1: the system scan is filtered by the service UUIDs', async () => {
    await startWatching();
    const serviceUUIDs = SERVICES.map(({ uuid }) => uuid);
    expect(harness.bleManager.scanLog).toMatchObject([{ serviceUUIDs }]);
  });

  test('check 2: foreign devices never appear, even if the system ignores the filter', async () => {
    const { startDeviceScan } = harness.bleManager;
    harness.bleManager.startDeviceScan = (_, ...parameters) => startDeviceScan(null, ...parameters);
    await startWatching();
    expect(listSerials()).toContain(harness.airHandler.serial);
    expect(listSerials()).not.toContain(harness.site.getImpostor('foreignAdvertiser').serial);
    expect(listSerials()).not.toContain(harness.site.getImpostor('wrongService').serial);
  });

  test.each(['unknownModel', 'newerProtocol'])('check 2: %s is unsupported', async (reason) => {
    await startWatching();
    const { serial } = harness.site.getImpostor(reason);
    expect(findDevice(serial)).toMatchObject({ supportStatus: 'unsupported', reason });
  });

  test('a device is appended when its scan response arrives, whatever its signal', async () => {
    const report = takeOverScan();
    await startWatching();
    report({ id: 'late', rssi: -30, serviceData: null });
    report({ id: 'early' });
    await jest.advanceTimersByTimeAsync(500);
    report({ id: 'late', rssi: -30, serviceUUIDs: null });
    await jest.advanceTimersByTimeAsync(500);
    expect(getLatest().devices.map(({ bleId }) => bleId)).toEqual(['early', 'late']);
  });

  test('an unchanged entry keeps its identity', async () => {
    const report = takeOverScan();
    await startWatching();
    report();
    await jest.advanceTimersByTimeAsync(500);
    const [entry] = getLatest().devices;
    report();
    report({ id: 'b' });
    await jest.advanceTimersByTimeAsync(500);
    expect(getLatest().devices).toHaveLength(2);
    expect(getLatest().devices[0]).toBe(entry);
  });

  test('the listener is not called while nothing changes', async () => {
    takeOverScan();
    await startWatching(5_000);
    expect(snapshots.map(({ status }) => status)).toEqual(['starting', 'scanning']);
  });

  test('the listener is called at most twice a second', async () => {
    await startWatching(9_999);
    expect(snapshots.length).toBeLessThanOrEqual(20);
  });

  test('a device is dropped after 10 s without an advertisement', async () => {
    await startWatching();
    harness.airHandler.setMode('unreachable');
    await jest.advanceTimersByTimeAsync(9_000);
    expect(listSerials()).toContain(harness.airHandler.serial);
    await jest.advanceTimersByTimeAsync(1_500);
    expect(listSerials()).not.toContain(harness.airHandler.serial);
  });

  test('follows Bluetooth off and on', async () => {
    await startWatching();
    harness.phone.setState({ isBluetoothOn: false });
    await jest.advanceTimersByTimeAsync(500);
    expect(getLatest()).toEqual({ status: 'bluetoothOff', devices: [] });
    harness.phone.setState({ isBluetoothOn: true });
    await jest.advanceTimersByTimeAsync(500);
    expect(listSerials()).toContain(harness.airHandler.serial);
  });

  test('no scan starts without the permission', async () => {
    harness.phone.setState({ hasBluetoothPermission: false });
    await startWatching();
    expect([getLatest().status, harness.bleManager.scanLog]).toEqual(['unauthorized', []]);
  });

  test.each([
    ['locationServicesDisabled', 'locationOff'],
    ['scanStartFailed', 'failed'],
  ])('%s shows as %s until a retry succeeds', async (codeName, status) => {
    jest
      .spyOn(harness.bleManager, 'startDeviceScan')
      .mockImplementationOnce(async (uuids, options, listener) =>
        listener(createBleError(codeName)),
      );
    await startWatching();
    expect(getLatest().status).toBe(status);
    await jest.advanceTimersByTimeAsync(7_000);
    expect(getLatest().status).toBe('scanning');
  });

  test('findBleId shares the scan of a watcher and leaves it running', async () => {
    await startWatching();
    const { serial, bleId } = harness.chillers;
    expect(await waitForResult(scanner.findBleId(serial))).toBe(bleId);
    expect(harness.bleManager.scanLog).toHaveLength(1);
    expect(harness.bleManager.isScanning()).toBe(true);
  });

  test('findBleId resolves to null and stops the scan when the serial is absent', async () => {
    expect(await waitForResult(scanner.findBleId('00000000'))).toBeNull();
    expect(harness.bleManager.isScanning()).toBe(false);
  });
});

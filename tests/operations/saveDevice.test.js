import { SAMPLE_PASSWORD } from '@dev/simulator/createSampleSite';
import { saveDevice } from '@operations/saveDevice';
import { selectDevices } from '@repositories/createDeviceRepository';
import { interceptRequests } from '@tests/support/interceptRequests';
import {
  advanceTime,
  countRequests,
  listMethods,
  setUpRuntimeHarness,
  waitForRejection,
  waitForResult,
} from '@tests/support/runtimeHarness';

const harness = setUpRuntimeHarness();
const listDevices = () => selectDevices(harness.repositories.devices.store.getState());
const getState = (device) => harness.getSession(device).getState().state;

function saveEndpoint(device, transport, options) {
  const { bleId, ip, port } = device;
  const endpoint = transport === 'ble' ? { transport, bleId } : { transport, ip, port };
  return saveDevice(harness.runtime, { endpoint, ...options });
}

async function saveAndConnect(device, transport, options) {
  const deviceId = await waitForResult(saveEndpoint(device, transport, options));
  await advanceTime(1000);
  return deviceId;
}

describe('a new device', () => {
  test('is saved under its model and serial', async () => {
    await saveAndConnect(harness.boilerRoom, 'ip');
    expect(listDevices()).toMatchObject([
      { name: 'FC-300 00C42A17', serial: '00C42A17', transport: 'ip', ip: '192.168.1.50' },
    ]);
  });

  test.each(['ble', 'ip'])('has live values after four requests on %s', async (transport) => {
    await saveAndConnect(harness.chillers, transport);
    expect(harness.getSession(harness.chillers).getState().readings[57].isStale).toBe(false);
    expect(harness.chillers.requestLog).toHaveLength(4);
  });

  test('has its password in secure storage only', async () => {
    const id = await saveAndConnect(harness.protectedModule, 'ble', { password: SAMPLE_PASSWORD });
    const keys = await harness.disk.getAllKeys();
    const texts = await Promise.all(keys.map(harness.disk.getItem));
    expect(keys.filter((key, index) => texts[index].includes(SAMPLE_PASSWORD))).toEqual([
      `keychain/password.${id}`,
    ]);
  });

  test('is saved idle at the session limit', async () => {
    for (const key of ['protectedModule', 'chillers', 'boilerRoom', 'meter']) {
      await harness.connectDevice(harness[key]);
    }
    await saveAndConnect(harness.airHandler, 'ble');
    expect(getState(harness.airHandler)).toBe('idle');
    expect(harness.bleManager.listConnectedIds()).not.toContain(harness.airHandler.bleId);
  });
});

describe('nothing is saved', () => {
  async function expectFailure(saving, code) {
    expect((await waitForRejection(saving))?.code).toBe(code);
    expect(await harness.disk.getAllKeys()).toEqual([]);
  }

  test('for a wrong password', () =>
    expectFailure(saveEndpoint(harness.protectedModule, 'ble', { password: 'x' }), 'unauthorized'));

  test("for another vendor's host", () => {
    const impostor = harness.site.impostors.find(({ ip }) => ip);
    return expectFailure(saveEndpoint(impostor, 'ip'), 'foreignDevice');
  });

  test('for an unexpected serial', () => {
    const saving = saveEndpoint(harness.chillers, 'ip', { expectedSerial: '1A2B7799' });
    return expectFailure(saving, 'serialMismatch');
  });

  test('on a full disk', () => {
    harness.phone.setState({ isDiskFull: true });
    return expectFailure(saveEndpoint(harness.airHandler, 'ble'), 'storageFailed');
  });

  test('after an abort during the connection test', () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 20);
    const saving = saveEndpoint(harness.airHandler, 'ble', { signal: controller.signal });
    return expectFailure(saving, 'unreachable');
  });

  test('after an abort during the permission request', () => {
    const controller = new AbortController();
    const saving = saveEndpoint(harness.airHandler, 'ble', { signal: controller.signal });
    controller.abort();
    return expectFailure(saving, 'unreachable');
  });
});

test('a test that the local-network prompt interrupted is repeated after it', async () => {
  interceptRequests(harness.boilerRoom).interceptNext('openSession', () => {
    harness.phone.setState({ appState: 'inactive' });
  });
  const saving = saveEndpoint(harness.boilerRoom, 'ip');
  await advanceTime(20_000);
  expect(listMethods(harness.boilerRoom)).toEqual([]);
  harness.phone.setState({ appState: 'active' });
  await waitForResult(saving);
  expect(listDevices()).toHaveLength(1);
});

describe('a saved serial', () => {
  test.each([
    ['ble', 'ip'],
    ['ip', 'ble'],
  ])('found on %s, then on %s, has one record with its points', async (first, second) => {
    const { chillers, repositories } = harness;
    const id = await saveAndConnect(chillers, first, { name: 'Chillers' });
    await repositories.points.savePoint(id, 1, { label: 'Flow switch' });
    await saveAndConnect(chillers, second);
    expect(listDevices()).toMatchObject([
      { id, name: 'Chillers', transport: second, bleId: chillers.bleId, ip: chillers.ip },
    ]);
    expect(repositories.points.getRecord(id)[0].label).toBe('Flow switch');
  });

  test("keeps this phone's force at its new address", async () => {
    const session = await harness.connectDevice(harness.chillers);
    await waitForResult(session.forceOutput(25, 1, null));
    harness.site.reassignIp(harness.chillers.ip);
    await saveAndConnect(harness.chillers, 'ip', { expectedSerial: harness.chillers.serial });
    expect(session.getState().forces).toMatchObject([{ state: 'confirmed', isOwn: true }]);
  });

  test('is tested with the stored password when none is given', async () => {
    const { wiredController } = harness;
    await harness.addDevice(wiredController);
    await saveAndConnect(wiredController, 'ip', { expectedSerial: wiredController.serial });
    expect(getState(wiredController)).toBe('connected');
  });

  test('connects again with its changed password', async () => {
    const device = harness.protectedModule;
    await harness.connectDevice(device);
    device.setPassword('changed');
    await advanceTime(16_000);
    await saveAndConnect(device, 'ble', { expectedSerial: device.serial, password: 'changed' });
    expect(getState(device)).toBe('connected');
  });

  test('gets its Bluetooth session back after a failed test', async () => {
    const device = harness.protectedModule;
    await harness.connectDevice(device);
    const options = { expectedSerial: device.serial, password: 'mistyped' };
    await waitForRejection(saveEndpoint(device, 'ble', options));
    await advanceTime(1000);
    expect([getState(device), countRequests(device, 'readPoints')]).toEqual(['connected', 2]);
  });
});

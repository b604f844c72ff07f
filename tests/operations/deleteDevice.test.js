import { deleteDevice } from '@operations/deleteDevice';
import { getReportDirectory } from '@repositories/createReportRepository';
import {
  advanceTime,
  listMethods,
  setUpRuntimeHarness,
  waitForRejection,
  waitForResult,
} from '@tests/support/runtimeHarness';

const harness = setUpRuntimeHarness();
let device;
let deviceId;
let session;

const deleteModule = () => deleteDevice(harness.runtime, deviceId);

async function listKeys(id) {
  return (await harness.disk.getAllKeys()).filter((key) => key.includes(id));
}

beforeEach(async () => {
  device = harness.protectedModule;
  session = await harness.addDevice(device);
  deviceId = harness.getId(device);
});

test('the records, the password and the report files are removed', async () => {
  await waitForResult(session.connectDevice());
  await waitForResult(session.forceOutput(3, 1, null));
  await harness.services.files.writeText(`${getReportDirectory(deviceId)}/report.csv`, 'DO 1');
  await waitForResult(deleteModule());
  expect(await listKeys(deviceId)).toEqual([]);
});

test('the session and its forces leave the session store', async () => {
  await waitForResult(session.connectDevice());
  await waitForResult(session.forceOutput(3, 1, null));
  await waitForResult(deleteModule());
  expect(harness.runtime.sessions.store.getState()).toEqual({});
  expect(harness.bleManager.listConnectedIds()).toEqual([]);
});

test('another device keeps its records and its session', async () => {
  const otherSession = await harness.connectDevice(harness.wiredController);
  const otherId = harness.getId(harness.wiredController);
  await waitForResult(deleteModule());
  expect(await listKeys(otherId)).toHaveLength(2);
  expect(otherSession.getState().state).toBe('connected');
});

test.each([0, 10, 50, 90, 130, 170])(
  'a deletion %i ms into a connect leaves no record and no connection',
  async (delayMs) => {
    harness.delayDiskWrites(30);
    session.connectDevice().catch(() => {});
    await advanceTime(delayMs);
    await waitForResult(deleteModule());
    await advanceTime(20_000);
    expect(await listKeys(deviceId)).toEqual([]);
    expect(harness.runtime.sessions.store.getState()).toEqual({});
    expect(harness.bleManager.listConnectedIds()).toEqual([]);
  },
);

test('a closing screen can neither connect nor store anything', async () => {
  await waitForResult(deleteModule());
  const error = await waitForRejection(session.connectDevice());
  await harness.repositories.readings.updateCache(deviceId, () => ({}));
  expect([error.code, listMethods(device), await listKeys(deviceId)]).toEqual([
    'unreachable',
    [],
    [],
  ]);
});

describe('a deletion that fails at the device record', () => {
  beforeEach(async () => {
    device = harness.chillers;
    session = await harness.connectDevice(device);
    deviceId = harness.getId(device);
    await waitForResult(session.forceOutput(25, 1, null));
    harness.failDisk('removeItem', ':device:');
    await waitForRejection(deleteModule());
    harness.repairDisk();
  });

  test('keeps earlier forces and still stores new ones', async () => {
    await waitForResult(session.connectDevice());
    await waitForResult(session.forceOutput(26, 1, null));
    await harness.restartApp();
    expect(harness.getSession(device).getState().forces).toMatchObject([
      { channel: 25, isOwn: true },
      { channel: 26, isOwn: true },
    ]);
  });

  test('can be repeated', async () => {
    await waitForResult(deleteModule());
    expect(await listKeys(deviceId)).toEqual([]);
  });
});

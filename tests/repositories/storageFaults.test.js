import { SAMPLE_PASSWORD } from '@dev/simulator/createSampleSite';
import { findByChannel } from '@domain/points';
import { deleteDevice } from '@operations/deleteDevice';
import { saveDevice } from '@operations/saveDevice';
import { advanceTime, setUpRuntimeHarness, waitForResult } from '@tests/support/runtimeHarness';

const harness = setUpRuntimeHarness();
let moduleId;

async function loadLabel(deviceId, channel) {
  return findByChannel(await harness.repositories.points.loadRecord(deviceId), channel)?.label;
}

beforeEach(async () => {
  const session = await harness.connectDevice(harness.airHandler);
  await harness.addDevice(harness.boilerRoom);
  moduleId = harness.getId(harness.airHandler);
  await harness.repositories.points.savePoint(moduleId, 7, { label: 'Supply fan' });
  await harness.repositories.settings.saveSettings({ initials: 'AB' });
  await waitForResult(session.forceOutput(7, 1, null));
  await session.disconnectDevice();
});

async function summarizeRecords() {
  const { devices, settings } = harness.repositories;
  return {
    hasController: Boolean(devices.findBySerial(harness.boilerRoom.serial)),
    initials: settings.getSettings().initials,
    label: await loadLabel(moduleId, 7),
    forceCount: harness.getSession(harness.airHandler).getState().forces.length,
  };
}

const INTACT_RECORDS = { hasController: true, initials: 'AB', label: 'Supply fan', forceCount: 1 };

test('start-up reads no points and no readings', async () => {
  const readKeys = [];
  harness.waitForDisk = (method, key) => method === 'getItem' && readKeys.push(key);
  await harness.restartApp();
  expect(new Set(readKeys.map((key) => key.split(':')[1]))).toEqual(
    new Set(['settings', 'device', 'forces']),
  );
});

describe('one corrupt record', () => {
  test.each([
    ['settings', () => 'app', { initials: '' }],
    ['device', () => harness.getId(harness.boilerRoom), { hasController: false }],
    ['points', () => moduleId, { label: undefined }],
    ['forces', () => moduleId, { forceCount: 0 }],
  ])('of type %s is reported, and the rest opens', async (recordType, getId, expectedLoss) => {
    const id = getId();
    await harness.disk.setItem(harness.getDiskKey(recordType, id), '{"formatVer');
    await harness.restartApp();
    expect(await summarizeRecords()).toEqual({ ...INTACT_RECORDS, ...expectedLoss });
    expect(harness.listProblems()).toEqual([{ type: 'unreadable', recordType, id }]);
  });

  test.each([{ earlierForces: null }, { expiresAt: 'never' }, { rawValue: null }])(
    'of forces with %j is kept, and the connect shows the force on the device',
    async (changes) => {
      const key = harness.getDiskKey('forces', moduleId);
      const { value, formatVersion } = JSON.parse(await harness.disk.getItem(key));
      const corruptText = JSON.stringify({ formatVersion, value: [{ ...value[0], ...changes }] });
      await harness.disk.setItem(key, corruptText);
      await harness.restartApp();
      const session = harness.getSession(harness.airHandler);
      await waitForResult(session.connectDevice());
      expect(session.getState().forces).toMatchObject([{ channel: 7, state: 'confirmed' }]);
      expect(await harness.disk.getItem(key)).toBe(corruptText);
    },
  );
});

describe('a full disk', () => {
  test('still shows live points, and reports the failed write', async () => {
    const session = await harness.addDevice(harness.chillers);
    const id = harness.getId(harness.chillers);
    harness.phone.setState({ isDiskFull: true });
    await waitForResult(session.connectDevice());
    expect(harness.repositories.points.getRecord(id)).toHaveLength(64);
    expect(harness.listProblems()).toEqual([{ type: 'writeFailed', recordType: 'points', id }]);
  });

  test('loses nothing that was stored', async () => {
    harness.phone.setState({ isDiskFull: true });
    await waitForResult(harness.getSession(harness.airHandler).connectDevice());
    await harness.repositories.points.savePoint(moduleId, 7, { label: 'Pump' }).catch(() => {});
    await advanceTime(200_000);
    await harness.restartApp();
    expect(await summarizeRecords()).toEqual(INTACT_RECORDS);
  });
});

test('labels survive a connect during which they cannot be read', async () => {
  await harness.restartApp();
  harness.failDisk('getItem', ':points:');
  await waitForResult(harness.getSession(harness.airHandler).connectDevice());
  harness.repairDisk();
  await harness.repositories.points.savePoint(moduleId, 8, { label: 'Return fan' });
  await harness.restartApp();
  expect(await summarizeRecords()).toEqual(INTACT_RECORDS);
});

describe('a kill during a write', () => {
  const MAX_WRITE_COUNT = 16;

  /** Adds a module, edits, forces, saves its readings and deletes it. */
  async function runModuleLifeCycle() {
    const { runtime, protectedModule } = harness;
    const endpoint = { transport: 'ble', bleId: protectedModule.bleId };
    const id = await saveDevice(runtime, { endpoint, password: SAMPLE_PASSWORD });
    const session = runtime.sessions.getSession(id);
    await session.connectDevice();
    await runtime.repositories.points.savePoint(id, 3, { label: 'Pump' });
    await session.forceOutput(3, 1, null);
    await session.disconnectDevice();
    await deleteDevice(runtime, id);
  }

  /** Counts the writes that change the disk, and kills the app before the one of `killIndex`. */
  async function runUntilWrite(killIndex) {
    let writeCount = 0;
    harness.waitForDisk = (method) => {
      if (!['setItem', 'removeItem'].includes(method)) return;
      if (writeCount === killIndex) harness.killProcess();
      writeCount += 1;
    };
    runModuleLifeCycle().catch(() => {});
    await advanceTime(5000);
    harness.repairDisk();
    return writeCount;
  }

  test('the indexes below cover every write of the life cycle', async () => {
    expect(await runUntilWrite(Infinity)).toBeLessThanOrEqual(MAX_WRITE_COUNT);
    expect(harness.protectedModule.getForces()).toHaveProperty('3');
  });

  describe.each([...Array(MAX_WRITE_COUNT).keys()])('with index=%i', (killIndex) => {
    const findModule = () =>
      harness.repositories.devices.findBySerial(harness.protectedModule.serial);

    beforeEach(async () => {
      await runUntilWrite(killIndex);
      await harness.restartApp();
    });

    test('loses no other record', async () => {
      expect([await summarizeRecords(), harness.listProblems()]).toEqual([INTACT_RECORDS, []]);
    });

    test('hides no force of a saved device', () => {
      const isForced = Boolean(findModule()) && 3 in harness.protectedModule.getForces();
      const shownForces = harness.runtime.sessions.store.getState()[findModule()?.id]?.forces ?? [];
      expect(shownForces.length).toBeGreaterThanOrEqual(isForced ? 1 : 0);
    });

    test('leaves no password without its device', async () => {
      const allowedKeys = findModule() ? [`password.${findModule().id}`] : [];
      const passwordKeys = await harness.services.secureStorage.getAllKeys();
      expect(allowedKeys).toEqual(expect.arrayContaining(passwordKeys));
    });
  });
});

import { createMemoryDisk } from '@dev/fakes/createMemoryDisk';
import { saveSampleDevice } from '@dev/samples/saveSampleDevice';
import { createSampleSite, SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { waitForResult } from '@tests/services/deviceLink/linkHarness';
import { createAppProcess } from './createAppProcess';

export { countRequests, listMethods } from '@tests/services/deviceLink/linkHarness';
export { waitForResult };

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Returns what `promise` rejects with, or undefined when it resolves. */
export async function waitForRejection(promise) {
  const [outcome] = await waitForResult(Promise.allSettled([promise]));
  return outcome.reason;
}

/**
 * Gives each test of the file a new runtime on a new sample site under fake timers, with the
 * simulated devices by their key in SAMPLE_SERIALS. After each test it disposes of the runtime and
 * fails on a leftover timer, listener or connection. Jest fails on an unhandled rejection.
 */
export function setUpRuntimeHarness() {
  async function startApp(phone) {
    const { site, disk } = harness;
    const waitForDisk = (method, key) => harness.waitForDisk(method, key);
    const app = await waitForResult(createAppProcess({ site, disk, waitForDisk, phone }));
    Object.assign(harness, app, { repositories: app.runtime.repositories });
  }

  const harness = {
    getId: (device) => harness.repositories.devices.findBySerial(device.serial).id,
    getSession: (device) => harness.runtime.sessions.getSession(harness.getId(device)),
    listProblems: () => Object.values(harness.repositories.problemStore.getState()),
    getDiskKey: (recordType, id) => `records/ferrule:${recordType}:${id}`,

    /** Saves `device`, with `overrides` in its record, and returns its idle session. */
    async addDevice(device, overrides) {
      await saveSampleDevice(harness.repositories, device, overrides);
      return harness.getSession(device);
    },
    async connectDevice(device, overrides) {
      const session = await harness.addDevice(device, overrides);
      await waitForResult(session.connectDevice());
      return session;
    },
    /** Kills the app and starts it again on the same disk. */
    async restartApp(phone) {
      harness.killProcess();
      await startApp(phone);
    },
    /** The clock moves and no timer fires, as in a suspended process. */
    suspendApp(durationMs) {
      harness.phone.setState({ appState: 'background' });
      jest.setSystemTime(Date.now() + durationMs);
      harness.phone.setState({ appState: 'active' });
    },
    /** Makes `method` fail on each key that contains `keyPart`, until `repairDisk()`. */
    failDisk(method, keyPart) {
      harness.waitForDisk = (calledMethod, key) => {
        if (calledMethod === method && key?.includes(keyPart)) throw new Error('I/O error');
      };
    },
    /** Makes each write and each removal take `delayMs`, until `repairDisk()`. */
    delayDiskWrites(delayMs) {
      harness.waitForDisk = (method) =>
        ['setItem', 'removeItem'].includes(method) &&
        new Promise((resolve) => setTimeout(resolve, delayMs));
    },
    repairDisk() {
      harness.waitForDisk = () => {};
    },
  };

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-03-22T09:42:00Z') });
    Object.assign(harness, { site: createSampleSite(), disk: createMemoryDisk() });
    for (const [key, serial] of Object.entries(SAMPLE_SERIALS)) {
      harness[key] = harness.site.getDevice(serial);
    }
    harness.repairDisk();
    await startApp();
  });

  afterEach(async () => {
    await harness.runtime.disposeRuntime();
    await advanceTime(0);
    const leftovers = {
      timerCount: jest.getTimerCount(),
      listenerCount: harness.bleManager.getListenerCount(),
      connectedIds: harness.bleManager.listConnectedIds(),
    };
    jest.useRealTimers();
    expect(leftovers).toEqual({ timerCount: 0, listenerCount: 0, connectedIds: [] });
  });

  return harness;
}

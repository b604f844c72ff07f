import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { createRuntime } from '@operations/createRuntime';

const DISK_METHODS = ['getItem', 'setItem', 'removeItem', 'getAllKeys'];
const BLUETOOTH_METHODS = ['connectToDevice', 'writeCharacteristicWithResponseForDevice'];

/**
 * One run of the app on `site` and `disk`. After `killProcess()`, nothing that it has started or starts
 * later reaches the disk or a device. An operation on the disk takes effect after
 * `waitForDisk(method, key)` resolves, and fails when that rejects.
 */
export async function createAppProcess({ site, disk, waitForDisk = () => {}, phone }) {
  let isKilled = false;
  const runUnlessKilled =
    (action) =>
    (...parameters) =>
      isKilled ? new Promise(() => {}) : action(...parameters);

  const accessDisk = (method) =>
    runUnlessKilled(async (key, value) => {
      await waitForDisk(method, key);
      return runUnlessKilled(disk[method])(key, value);
    });
  const processDisk = Object.fromEntries(DISK_METHODS.map((name) => [name, accessDisk(name)]));
  const environment = createFakeEnvironment({ site, disk: processDisk, phone });
  const { bleManager, services } = environment;
  for (const name of BLUETOOTH_METHODS) bleManager[name] = runUnlessKilled(bleManager[name]);
  const runtime = await createRuntime({ ...services, fetch: runUnlessKilled(services.fetch) });

  /** The disposal only clears the timers that the end of a real process would clear. */
  function killProcess() {
    isKilled = true;
    runtime.disposeRuntime();
  }

  return { ...environment, runtime, killProcess };
}

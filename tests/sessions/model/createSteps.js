import { AppError } from '@domain/AppError';
import { switchTransport } from '@operations/switchTransport';
import { DeviceLinkError } from '@services/deviceLink';
import { advanceTime } from '@tests/support/runtimeHarness';
import { FOREIGN_RAW_VALUE } from './createModuleModel';

const HEALTHY_PHONE = {
  isWifiOn: true,
  isBluetoothOn: true,
  isDiskFull: false,
  appState: 'active',
};
const PHONE_FAULTS = [
  { isWifiOn: false },
  { isBluetoothOn: false },
  { isDiskFull: true },
  { appState: 'background' },
];

/**
 * The steps of the model-based test by name, each as `[weight, run(module, select)]`, where
 * `select(options)` returns a random one. A command is not awaited, so later steps overlap it.
 */
export function createSteps({ harness, modules, restartApp, checkRead }) {
  const getSession = ({ device }) => harness.getSession(device);

  function startCommand(module, command) {
    const result = command(getSession(module))
      .catch((error) => {
        const isExpectedFailure = error instanceof DeviceLinkError || error instanceof AppError;
        if (!isExpectedFailure) throw error;
      })
      .finally(() => module.pendingCommands.delete(result));
    module.pendingCommands.add(result);
  }

  function forceOutput(module, select) {
    const [channel, rawValue] = select([
      [module.digitalChannel, 0],
      [module.digitalChannel, 1],
      [module.analogChannel, 100],
      [module.analogChannel, 200],
    ]);
    const durationSeconds = select([60, 900, null]);
    startCommand(module, (session) => session.forceOutput(channel, rawValue, durationSeconds));
  }

  function releaseOutput(module, select) {
    const channel = select([module.digitalChannel, module.analogChannel]);
    const includeForeign = select([false, true]);
    startCommand(module, (session) => session.releaseOutput(channel, { includeForeign }));
  }

  function changeTransport(module, select) {
    const { bleId, ip } = module.device;
    if (!bleId || !ip) return;
    const transport = select(['ble', 'ip']);
    startCommand(module, async (session) => {
      await switchTransport(harness.runtime, harness.getId(module.device), transport);
      await session.connectDevice();
    });
  }

  function swapAddresses() {
    const [first, second] = modules.filter(({ initialIp }) => initialIp);
    first.device.setIp(second.initialIp);
    second.device.setIp(first.initialIp);
  }

  function clearFaults() {
    harness.phone.setState(HEALTHY_PHONE);
    harness.repairDisk();
    for (const module of modules) {
      module.device.setMode('normal');
      module.device.setIp(module.initialIp);
      module.device.setPassword(module.initialPassword);
      getSession(module)
        .connectDevice()
        .catch(() => {});
    }
    return advanceTime(300);
  }

  return {
    force: [22, forceOutput],
    release: [8, releaseOutput],
    releaseAll: [2, (module) => startCommand(module, (session) => session.releaseAll())],
    read: [8, checkRead],
    disconnect: [1, (module) => startCommand(module, (session) => session.disconnectDevice())],
    changeTransport: [2, changeTransport],

    advanceBriefly: [22, (module, select) => advanceTime(select([1, 10, 25, 60, 200]))],
    advance: [5, (module, select) => advanceTime(select([1000, 3000, 5500, 10_100, 16_000]))],
    suspend: [1, (module, select) => harness.suspendApp(select([8000, 70_000, 600_000]))],
    restart: [2, restartApp],

    setMode: [
      2,
      ({ device }, select) => device.setMode(select(['slow', 'unreachable', 'refusing'])),
    ],
    reboot: [1, ({ device }) => device.reboot()],
    dropBluetooth: [1, ({ device }) => device.dropBluetooth()],
    changePassword: [1, ({ device }) => device.setPassword('changed')],
    swapAddresses: [1, swapAddresses],
    failPhone: [2, (module, select) => harness.phone.setState(select(PHONE_FAULTS))],
    delayDisk: [1, (module, select) => harness.delayDiskWrites(select([15, 400]))],
    failNextWrite: [
      5,
      (module, select) => {
        module.nextWriteFault = select(['delayRequest', 'dropResponse']);
      },
    ],
    deliverDelayedWrite: [4, (module) => module.delayedWrites.shift()?.()],
    forceFromAnotherPhone: [
      2,
      ({ device, analogChannel }, select) =>
        device.setForce(analogChannel, FOREIGN_RAW_VALUE, select([60, null])),
    ],
    clearFaults: [8, clearFaults],
  };
}

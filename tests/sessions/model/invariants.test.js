// After every step: a force of this phone that holds on a device is shown as this phone's, no write
// was executed by another serial, and no value older than 10 s is live. After a read with no
// command pending: the shown forces equal the device's. Set MODEL_SEED to try other sequences.
import * as fc from 'fast-check';
import { advanceTime, setUpRuntimeHarness, waitForRejection } from '@tests/support/runtimeHarness';
import { createModuleModel } from './createModuleModel';
import { createSteps } from './createSteps';

const SEED = Number(process.env.MODEL_SEED ?? 20270322);
const STEP_COUNT = 10_000;
const harness = setUpRuntimeHarness();

function createModules() {
  const { airHandler, protectedModule, chillers, site } = harness;
  site.spareModule.setIp('192.168.1.62');
  return [
    { device: airHandler, digitalChannel: 7, analogChannel: 15, clockChannel: 11 },
    { device: protectedModule, digitalChannel: 3, analogChannel: 7, clockChannel: 5 },
    { device: chillers, digitalChannel: 25, analogChannel: 57, clockChannel: 41 },
    { device: site.spareModule, digitalChannel: 26, analogChannel: 58, clockChannel: 41 },
  ].map(createModuleModel);
}

/** Each item holds the random numbers of one step. */
function sampleRandomNumbers(seed) {
  const numbers = fc.array(fc.nat(), { minLength: 4, maxLength: 4 });
  return fc.sample(numbers, { seed, numRuns: STEP_COUNT, unbiased: true });
}

/** Runs the steps up to the first violation of an invariant. */
async function runRandomSteps(seed) {
  const modules = createModules();
  const result = { violations: [], checkedReadCount: 0, executedWriteCount: 0 };
  const getState = ({ device }) => harness.getSession(device).getState();
  let stepLabel;
  let stopWatching;

  function reportViolations({ device }, messages) {
    result.violations.push(...messages.map((text) => `${stepLabel} ${device.serial}: ${text}`));
  }

  function checkForcesAndWrites() {
    for (const module of modules) {
      reportViolations(module, module.listForceViolations(getState(module)));
      reportViolations(module, module.listWriteViolations());
    }
  }

  async function checkRead(module) {
    const hadPendingCommand = module.pendingCommands.size > 0;
    const error = await waitForRejection(harness.getSession(module.device).readPoints());
    if (error || hadPendingCommand) return;
    result.checkedReadCount += 1;
    reportViolations(module, module.listReadViolations(getState(module)));
  }

  /** Two modules have an open screen, and two have only the status check. */
  function openSessions() {
    const sessions = modules.map(({ device }) => harness.getSession(device));
    sessions.forEach((session) => session.connectDevice().catch(() => {}));
    const stopFunctions = [
      sessions[0].startPolling(() => sessions[0].readPoint(modules[0].analogChannel), 1000),
      sessions[2].startPolling(sessions[2].readPoints, 5000),
      harness.runtime.sessions.store.subscribe(checkForcesAndWrites),
    ];
    stopWatching = () => stopFunctions.forEach((stop) => stop());
  }

  async function restartApp() {
    stopWatching();
    await harness.restartApp(harness.phone.getState());
    modules.forEach(({ pendingCommands }) => pendingCommands.clear());
    openSessions();
  }

  for (const { device } of modules) await harness.addDevice(device);
  openSessions();
  const steps = createSteps({ harness, modules, restartApp, checkRead });
  const weightedNames = Object.keys(steps).flatMap((name) => Array(steps[name][0]).fill(name));

  for (const [stepIndex, numbers] of sampleRandomNumbers(seed).entries()) {
    const selectOption = (options) => options[numbers.pop() % options.length];
    const name = selectOption(weightedNames);
    stepLabel = `step=${stepIndex} (${name})`;
    await steps[name][1](selectOption(modules), selectOption);
    checkForcesAndWrites();
    for (const module of modules) {
      reportViolations(module, module.listAgeViolations(getState(module)));
    }
    if (result.violations.length > 0) break;
  }

  stopWatching();
  harness.repairDisk();
  await advanceTime(20_000);
  result.executedWriteCount = modules.flatMap(({ executedWrites }) => executedWrites).length;
  return result;
}

test('10,000 random steps on four sessions violate no invariant', async () => {
  const result = await runRandomSteps(SEED);
  expect(result.violations).toEqual([]);
  // A run in which the sessions are hardly ever connected would prove nothing.
  expect(result.executedWriteCount).toBeGreaterThan(1000);
  expect(result.checkedReadCount).toBeGreaterThan(200);
});

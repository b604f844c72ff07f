import { screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { SAMPLE_PASSWORD } from '@dev/simulator/createSampleSite';
import { DOCUMENTATION_HOST } from '@manufacturer/documentationHost';
import { DeviceLinkError } from '@services/deviceLink/DeviceLinkError';
import { fillField, launchApp, pressControl } from '@tests/support/renderApp';
import { runInstallerJob, runOperatorJob, runTechnicianJob, WIFI_PASSWORD } from './jobSteps';

const WRONG_PASSWORD = 'not-the-password';
const PASSWORD_PATTERN = new RegExp([SAMPLE_PASSWORD, WRONG_PASSWORD, WIFI_PASSWORD].join('|'));

// Records every link error of the run, also those that the app handles.
jest.mock('@services/deviceLink/DeviceLinkError', () => {
  const actual = jest.requireActual('@services/deviceLink/DeviceLinkError');
  class RecordedError extends actual.DeviceLinkError {
    static instances = [];

    constructor(...errorArguments) {
      super(...errorArguments);
      RecordedError.instances.push(this);
    }
  }
  return { DeviceLinkError: RecordedError };
});

async function addProtectedController() {
  await pressControl('Add by IP');
  await fillField('IP address', '192.168.1.52');
  for (const password of [WRONG_PASSWORD, SAMPLE_PASSWORD]) {
    await fillField('Password (optional)', password);
    await pressControl('Test and save');
  }
  await screen.findByText('FC-200 · 192.168.1.52 · Connected');
  await pressControl('Back');
}

/** Runs every job, and returns all that the app sent, stored, logged and threw. */
async function recordCompleteRun() {
  const environment = createFakeEnvironment();
  const { services, documentationServer } = environment;
  const spies = {
    fetch: jest.spyOn(services, 'fetch'),
    setItem: jest.spyOn(services.storage, 'setItem'),
    logs: ['log', 'info', 'debug', 'warn', 'error'].map((method) => jest.spyOn(console, method)),
  };
  const globalNetwork = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
  Object.assign(globalThis, globalNetwork);

  await launchApp(environment);
  await addProtectedController();
  await runInstallerJob(environment);
  await runTechnicianJob(environment);
  await runOperatorJob();

  return {
    urls: [...spies.fetch.mock.calls.map(([url]) => url), ...documentationServer.requestLog],
    bypassingCalls: Object.values(globalNetwork).flatMap((spy) => spy.mock.calls),
    textsBySink: {
      'HTTP requests': inspect(spies.fetch.mock.calls, { depth: null, maxArrayLength: null }),
      AsyncStorage: JSON.stringify(spies.setItem.mock.calls),
      logs: JSON.stringify(spies.logs.map((spy) => spy.mock.calls)),
      errors: DeviceLinkError.instances.map((error) => inspect(error)).join(),
    },
  };
}

let recordedRun;

/** The run takes seconds, so the tests share it. */
function getCompleteRun() {
  recordedRun ??= recordCompleteRun();
  return recordedRun;
}

test("a complete run contacts only the user's devices and the documentation host", async () => {
  const { urls } = await getCompleteRun();

  expect([...new Set(urls.map((url) => new URL(url).origin))].sort()).toEqual([
    'http://192.168.1.50',
    'http://192.168.1.52',
    'http://192.168.1.87',
    `https://${DOCUMENTATION_HOST}`,
  ]);
});

test('nothing reaches the network except through the services', async () => {
  expect((await getCompleteRun()).bypassingCalls).toEqual([]);
});

test('the run includes a refused password', async () => {
  expect((await getCompleteRun()).textsBySink.errors).toMatch(/passwordWrong/);
});

test.each(['HTTP requests', 'AsyncStorage', 'logs', 'errors'])(
  'no password appears in %s',
  async (sink) => {
    expect(PASSWORD_PATTERN.test((await getCompleteRun()).textsBySink[sink])).toBe(false);
  },
);

import {
  advanceTime,
  setUpRuntimeHarness,
  waitForRejection,
  waitForResult,
} from '@tests/support/runtimeHarness';

const harness = setUpRuntimeHarness();
const getState = (device) => harness.getSession(device).getState().state;
let fifthSession;

async function loseDevice(device) {
  device.setMode('unreachable');
  await advanceTime(16_000);
}

beforeEach(async () => {
  for (const key of ['airHandler', 'protectedModule', 'chillers', 'boilerRoom']) {
    await harness.connectDevice(harness[key]);
  }
  fifthSession = await harness.addDevice(harness.meter);
});

test('a fifth session is refused while four are connected', async () => {
  const error = await waitForRejection(fifthSession.connectDevice());
  expect([error.code, fifthSession.getState().state]).toEqual(['sessionLimit', 'idle']);
});

test('a disconnect frees a slot', async () => {
  await harness.getSession(harness.chillers).disconnectDevice();
  await waitForResult(fifthSession.connectDevice());
  expect(fifthSession.getState().state).toBe('connected');
});

test('a failed session holds no slot', async () => {
  harness.protectedModule.setPassword('changed');
  await advanceTime(16_000);
  expect(harness.runtime.sessions.listActiveIds()).toHaveLength(3);
});

test('a fifth session takes over from the oldest lost session', async () => {
  await loseDevice(harness.chillers);
  await loseDevice(harness.airHandler);
  await waitForResult(fifthSession.connectDevice());
  expect([harness.chillers, harness.airHandler, harness.meter].map(getState)).toEqual([
    'idle',
    'lost',
    'connected',
  ]);
});

test('a lost session with a force keeps its slot', async () => {
  await waitForResult(harness.getSession(harness.chillers).forceOutput(25, 1, null));
  await loseDevice(harness.chillers);
  expect((await waitForRejection(fifthSession.connectDevice())).code).toBe('sessionLimit');
});

test("another phone's force does not keep a lost session in its slot", async () => {
  harness.chillers.setForce(25, 1);
  await advanceTime(16_000);
  await loseDevice(harness.chillers);
  expect(harness.runtime.sessions.hasFreeSlot()).toBe(true);
});

test('two connects at once cannot share the last slot', async () => {
  const sixthSession = await harness.addDevice(harness.inputModule);
  await harness.getSession(harness.chillers).disconnectDevice();
  await waitForResult(
    Promise.allSettled([fifthSession.connectDevice(), sixthSession.connectDevice()]),
  );
  expect([harness.meter, harness.inputModule].map(getState)).toEqual(['connected', 'idle']);
});

test.each([
  ['airHandler', 'slow'],
  ['airHandler', 'unreachable'],
  ['chillers', 'slow'],
  ['chillers', 'unreachable'],
])('a request to the other three does not wait for %s in mode %s', async (key, mode) => {
  const failingId = harness.getId(harness[key]);
  const { sessions } = harness.runtime;
  const otherSessions = sessions
    .listActiveIds()
    .filter((deviceId) => deviceId !== failingId)
    .map(sessions.getSession);
  harness[key].setMode(mode);
  sessions
    .getSession(failingId)
    .readPoints()
    .catch(() => {});

  const getStatus = jest.fn((link) => link.getStatus());
  const handleResponse = jest.fn();
  for (let second = 1; second <= 12; second += 1) {
    otherSessions.forEach((session) => session.sendRequest(getStatus).then(handleResponse));
    await advanceTime(100);
    expect(handleResponse).toHaveBeenCalledTimes(3 * second);
    await advanceTime(900);
  }
});

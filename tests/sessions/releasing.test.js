import { interceptRequests } from '@tests/support/interceptRequests';
import {
  advanceTime,
  countRequests,
  setUpRuntimeHarness,
  waitForRejection,
  waitForResult,
} from '@tests/support/runtimeHarness';

const harness = setUpRuntimeHarness();
let device;
let requests;
let session;

const listForcedChannels = () => Object.keys(device.getForces()).map(Number);

async function connectAndForce(transport, channels) {
  session = await harness.connectDevice(device, { transport });
  for (const channel of channels) {
    const isCurrentOutput = channel >= 63;
    await waitForResult(session.forceOutput(channel, isCurrentOutput ? 400 : 1, null));
  }
}

beforeEach(() => {
  device = harness.chillers;
  requests = interceptRequests(device);
});

describe.each(['ble', 'ip'])('release on transport=%s', (transport) => {
  beforeEach(() => connectAndForce(transport, [25]));

  test('a release ends the force without a notice', async () => {
    await waitForResult(session.releaseOutput(25));
    expect(listForcedChannels()).toEqual([]);
    expect(session.getState()).toMatchObject({ forces: [], endedForces: [] });
  });

  test('a double tap sends one release', async () => {
    await waitForResult(Promise.all([session.releaseOutput(25), session.releaseOutput(25)]));
    expect(countRequests(device, 'releaseOutput')).toBe(1);
  });

  test('an idle session reconnects first', async () => {
    await session.disconnectDevice();
    await waitForResult(session.releaseOutput(25));
    expect(listForcedChannels()).toEqual([]);
  });

  test('a lost session reconnects first', async () => {
    device.setMode('unreachable');
    await advanceTime(30_000);
    device.setMode('normal');
    expect(session.getState().state).toBe('lost');
    await waitForResult(session.releaseOutput(25));
    expect(listForcedChannels()).toEqual([]);
  });

  test('a failed session reconnects first', async () => {
    await waitForRejection(session.forceOutput(57, 5000, null));
    expect(session.getState().state).toBe('failed');
    await waitForResult(session.releaseOutput(25));
    expect(listForcedChannels()).toEqual([]);
  });

  test('a release that waits for a failing force reconnects first', async () => {
    requests.dropNextResponse('forceOutput');
    session.forceOutput(26, 1, null).catch(() => {});
    await waitForResult(session.releaseOutput(26));
    expect(listForcedChannels()).toEqual([25]);
  });

  test('a full disk does not prevent a release', async () => {
    harness.phone.setState({ isDiskFull: true });
    await waitForResult(session.releaseOutput(25));
    expect([listForcedChannels(), session.getState().forces]).toEqual([[], []]);
  });

  test('a release without a response leaves the force unknown', async () => {
    device.setMode('slow');
    await waitForRejection(session.releaseOutput(25));
    expect(session.getState().forces).toMatchObject([{ state: 'unknown', isOwn: true }]);
  });

  test("a release that never arrived leaves the force this phone's", async () => {
    requests.delayNext('releaseOutput');
    await waitForRejection(session.releaseOutput(25));
    await advanceTime(1000);
    expect(session.getState().forces).toMatchObject([{ state: 'confirmed', isOwn: true }]);
  });

  test('a release fails when its response still shows the force', async () => {
    requests.interceptNext('releaseOutput', ({ deliver }) => {
      const { id, result } = JSON.parse(deliver());
      const forces = { 25: { rawValue: 1, remainingSeconds: null } };
      return JSON.stringify({ id, result: { ...result, forces } });
    });
    expect((await waitForRejection(session.releaseOutput(25))).code).toBe('stillForced');
  });

  test("another phone's force that the reconnect finds is not released", async () => {
    await session.disconnectDevice();
    device.setForce(25, 0);
    const error = await waitForRejection(session.releaseOutput(25));
    expect([error?.code, listForcedChannels()]).toEqual(['stillForced', [25]]);
  });

  test("another phone's force is released with includeForeign", async () => {
    device.setForce(26, 1);
    await waitForResult(session.readPoints());
    await waitForResult(session.releaseOutput(26, { includeForeign: true }));
    expect(listForcedChannels()).toEqual([25]);
  });
});

describe.each(['ble', 'ip'])('Release all on transport=%s', (transport) => {
  beforeEach(() => connectAndForce(transport, [25, 26, 27]));

  test("it leaves out another phone's forces", async () => {
    await session.disconnectDevice();
    device.setForce(26, 0);
    device.setForce(30, 1);
    const result = await waitForResult(session.releaseAll());
    expect(result).toEqual({ remainingChannels: [], error: null });
    expect(listForcedChannels()).toEqual([26, 30]);
  });

  test('it names a refused output and releases the others', async () => {
    requests.setHandler(({ method, params, deliver }) => {
      device.setMode(method === 'releaseOutput' && params.channel === 26 ? 'refusing' : 'normal');
      return deliver();
    });
    const result = await waitForResult(session.releaseAll());
    expect(result).toMatchObject({ remainingChannels: [26], error: { code: 'rejected' } });
    expect(listForcedChannels()).toEqual([26]);
  });

  test('it names every output of an unreachable device', async () => {
    device.setMode('unreachable');
    expect(await waitForResult(session.releaseAll())).toMatchObject({
      remainingChannels: [25, 26, 27],
      error: { code: 'unreachable' },
    });
  });

  test('it continues after a lost response', async () => {
    requests.dropNextResponse('releaseOutput');
    const { remainingChannels } = await waitForResult(session.releaseAll());
    expect([remainingChannels, listForcedChannels()]).toEqual([[], []]);
  });

  test('it does not reconnect after a disconnect', async () => {
    const releasing = session.releaseAll();
    await advanceTime(5);
    await session.disconnectDevice();
    const { remainingChannels } = await waitForResult(releasing);
    expect([session.getState().state, remainingChannels]).toEqual(['idle', [25, 26, 27]]);
  });
});

test('Release all releases 24 outputs at MTU 23 in one connection', async () => {
  device.mtu = 23;
  const listChannels = (first, length) => Array.from({ length }, (_, index) => first + index);
  await connectAndForce('ble', [...listChannels(25, 16), ...listChannels(57, 8)]);
  expect(listForcedChannels()).toHaveLength(24);
  expect(await waitForResult(session.releaseAll())).toEqual({ remainingChannels: [], error: null });
  expect([listForcedChannels(), countRequests(device, 'openSession')]).toEqual([[], 1]);
});

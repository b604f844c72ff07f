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

describe('session states', () => {
  test('a session goes from idle through connecting to connected', async () => {
    const session = await harness.addDevice(harness.airHandler);
    const states = [session.getState().state];
    const connecting = session.connectDevice();
    states.push(session.getState().state);
    await waitForResult(connecting);
    expect([...states, session.getState().state]).toEqual(['idle', 'connecting', 'connected']);
  });

  test.each(['ble', 'ip'])('the first live value takes four requests on %s', async (transport) => {
    const session = await harness.connectDevice(harness.chillers, { transport });
    expect(session.getState().readings[57]).toMatchObject({ rawValue: 620, isStale: false });
    expect(harness.chillers.requestLog).toHaveLength(4);
  });

  test('concurrent connects share one link', async () => {
    const session = await harness.addDevice(harness.airHandler);
    await waitForResult(Promise.all([session.connectDevice(), session.connectDevice()]));
    expect(countRequests(harness.airHandler, 'openSession')).toBe(1);
  });

  test('connecting another device closes nothing', async () => {
    const session = await harness.connectDevice(harness.airHandler);
    await harness.connectDevice(harness.boilerRoom);
    expect(session.getState().state).toBe('connected');
  });

  test('a disconnected session stays idle and sends nothing', async () => {
    const session = await harness.connectDevice(harness.airHandler);
    await session.disconnectDevice();
    harness.airHandler.requestLog.length = 0;
    await advanceTime(60_000);
    expect(session.getState().state).toBe('idle');
    expect(listMethods(harness.airHandler)).toEqual([]);
  });

  test('a disconnect cancels the attempt in progress', async () => {
    const session = await harness.addDevice(harness.airHandler);
    const rejection = session.connectDevice().catch((error) => error);
    await advanceTime(20);
    await session.disconnectDevice();
    await advanceTime(10_000);
    expect((await rejection).code).toBe('unreachable');
    expect(session.getState()).toMatchObject({ state: 'idle', error: null });
  });

  test('a timeout makes the session lost after 5 s', async () => {
    const session = await harness.connectDevice(harness.chillers);
    harness.chillers.setMode('slow');
    const startTime = Date.now();
    await waitForRejection(session.readPoints());
    expect(session.getState()).toMatchObject({
      state: 'lost',
      error: { code: 'timeout' },
      lostAt: startTime + 5000,
    });
  });

  test('a Bluetooth drop makes the session lost without a request', async () => {
    const session = await harness.connectDevice(harness.airHandler);
    harness.airHandler.dropBluetooth();
    expect(session.getState().state).toBe('lost');
  });

  test('a Bluetooth drop during the last write of a connect is not missed', async () => {
    const session = await harness.addDevice(harness.airHandler, { firmware: '1.0.0' });
    harness.waitForDisk = (method, key) => {
      if (method === 'setItem' && key.includes(':device:')) harness.airHandler.dropBluetooth();
    };
    expect((await waitForRejection(session.connectDevice()))?.code).toBe('unreachable');
  });

  test('a method that the transport lacks leaves the session connected', async () => {
    const session = await harness.connectDevice(harness.boilerRoom, { transport: 'ble' });
    const error = await waitForRejection(session.sendRequest((link) => link.readSchedule()));
    expect([error.code, session.getState().state]).toEqual(['unsupportedMethod', 'connected']);
  });

  test('a denied Bluetooth permission is named in the session error', async () => {
    const session = await harness.addDevice(harness.airHandler);
    harness.phone.setState({ hasBluetoothPermission: false });
    await waitForRejection(session.connectDevice());
    expect(session.getState().error.details.reason).toBe('bluetoothUnauthorized');
  });

  test('a firmware update is saved on connect', async () => {
    await harness.connectDevice(harness.boilerRoom, { firmware: '3.0.0' });
    const device = harness.repositories.devices.getRecord(harness.getId(harness.boilerRoom));
    expect(device.firmware).toBe('3.2.0');
  });

  test('a disposed runtime does not connect', async () => {
    const session = await harness.addDevice(harness.chillers);
    await harness.runtime.disposeRuntime();
    await waitForRejection(session.connectDevice());
    expect(listMethods(harness.chillers)).toEqual([]);
  });
});

describe('reconnecting', () => {
  const FAILED_FETCH_MS = 20;
  let session;
  let requests;

  beforeEach(async () => {
    session = await harness.connectDevice(harness.chillers);
    requests = interceptRequests(harness.chillers);
  });

  /** Fails every request from now on, and returns the live list of the attempts' times. */
  async function loseConnection() {
    const attemptTimes = [];
    requests.setHandler(({ method }) => {
      if (method === 'openSession') attemptTimes.push(Date.now());
    });
    await waitForRejection(session.readPoints());
    return attemptTimes;
  }

  /** The waits before the attempts, in whole seconds. */
  function listDelaysSeconds(attemptTimes) {
    const failureTimes = [
      session.getState().lostAt,
      ...attemptTimes.map((time) => time + FAILED_FETCH_MS),
    ];
    return attemptTimes.map((time, index) => Math.round((time - failureTimes[index]) / 1000));
  }

  test('a lost session retries after 0, 1, 2, 4, then every 5 s', async () => {
    const attemptTimes = await loseConnection();
    await advanceTime(23_000);
    expect(listDelaysSeconds(attemptTimes)).toEqual([0, 1, 2, 4, 5, 5, 5]);
  });

  test('a lost session connects when its device returns', async () => {
    await loseConnection();
    await advanceTime(60_000);
    requests.setHandler(null);
    await advanceTime(5200);
    expect(session.getState()).toMatchObject({ state: 'connected', error: null, lostAt: null });
  });

  test('the backoff starts again after a stable connection', async () => {
    await loseConnection();
    await advanceTime(20_000);
    requests.setHandler(null);
    await advanceTime(20_000);
    const attemptTimes = await loseConnection();
    await advanceTime(2000);
    expect(listDelaysSeconds(attemptTimes)).toEqual([0, 1]);
  });

  test('nothing is retried in the background', async () => {
    harness.phone.setState({ appState: 'background' });
    const attemptTimes = await loseConnection();
    await advanceTime(60_000);
    expect(attemptTimes).toEqual([]);
  });

  test('a return to the foreground retries at once', async () => {
    harness.phone.setState({ appState: 'background' });
    await loseConnection();
    await advanceTime(60_000);
    requests.setHandler(null);
    harness.phone.setState({ appState: 'active' });
    await advanceTime(100);
    expect(session.getState().state).toBe('connected');
  });

  test('a return to Wi-Fi retries at once', async () => {
    harness.phone.setState({ isWifiOn: false });
    await advanceTime(9000);
    harness.phone.setState({ isWifiOn: true });
    await advanceTime(100);
    expect(session.getState().state).toBe('connected');
  });

  test('a changed password fails the session, which then waits for the user', async () => {
    harness.chillers.setPassword('changed');
    await waitForRejection(session.readPoints());
    await advanceTime(60_000);
    expect(session.getState()).toMatchObject({ state: 'failed', error: { code: 'unauthorized' } });
    expect(countRequests(harness.chillers, 'openSession')).toBe(1);
  });

  test('an expired protocol session is renewed without a change of state', async () => {
    const { connectedAt } = session.getState();
    jest.setSystemTime(Date.now() + 301_000);
    await waitForResult(session.readPoints());
    expect(countRequests(harness.chillers, 'openSession')).toBe(2);
    expect(session.getState()).toMatchObject({ state: 'connected', connectedAt });
  });
});

describe('identity', () => {
  test('another module at the address fails the session with both serials', async () => {
    const session = await harness.connectDevice(harness.chillers);
    harness.site.reassignIp(harness.chillers.ip);
    await waitForRejection(session.readPoints());
    expect(session.getState()).toMatchObject({
      state: 'failed',
      error: {
        code: 'serialMismatch',
        details: { expectedSerial: '1A2B7702', actualSerial: '1A2B7799' },
      },
    });
  });

  test('another module at the address is neither read, forced nor released', async () => {
    const session = await harness.connectDevice(harness.chillers);
    harness.site.reassignIp(harness.chillers.ip);
    await waitForRejection(session.forceOutput(25, 1, 900));
    await waitForResult(session.releaseAll());
    expect(new Set(listMethods(harness.site.spareModule))).toEqual(new Set(['openSession']));
  });

  test('a changed Bluetooth id is found by serial and saved', async () => {
    const session = await harness.addDevice(harness.airHandler, { bleId: 'previous-id' });
    await waitForRejection(session.connectDevice());
    await advanceTime(2000);
    const device = harness.repositories.devices.getRecord(harness.getId(harness.airHandler));
    expect([session.getState().state, device.bleId]).toEqual([
      'connected',
      harness.airHandler.bleId,
    ]);
  });

  test("a changed Bluetooth id is also found on the user's retry", async () => {
    const session = await harness.addDevice(harness.airHandler, { bleId: 'previous-id' });
    await session.connectDevice().catch(() => {});
    await waitForResult(session.connectDevice());
    expect(session.getState().state).toBe('connected');
  });
});

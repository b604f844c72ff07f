import {
  advanceTime,
  countRequests,
  listMethods,
  setUpRuntimeHarness,
  waitForResult,
} from '@tests/support/runtimeHarness';

const harness = setUpRuntimeHarness();
let device;
let session;

beforeEach(async () => {
  device = harness.chillers;
  session = await harness.connectDevice(device);
  device.requestLog.length = 0;
});

async function pollFor(durationMs, task, intervalMs) {
  const stopPolling = session.startPolling(task, intervalMs);
  await advanceTime(durationMs);
  stopPolling();
}

describe('the status check', () => {
  test('a module with no open screen gets getStatus every 15 s', async () => {
    await advanceTime(61_000);
    expect(listMethods(device)).toEqual(Array(4).fill('getStatus'));
  });

  test('a controller with no open screen gets getStatus every 15 s', async () => {
    await harness.connectDevice(harness.boilerRoom);
    harness.boilerRoom.requestLog.length = 0;
    await advanceTime(65_000);
    expect(listMethods(harness.boilerRoom)).toEqual(Array(4).fill('getStatus'));
  });

  test('it finds a lost device', async () => {
    device.setMode('unreachable');
    await advanceTime(15_100);
    expect(session.getState().state).toBe('lost');
  });

  test('polling all points replaces it', async () => {
    await pollFor(59_000, session.readPoints, 5000);
    expect(listMethods(device)).toEqual(Array(12).fill('readPoints'));
  });

  test("polling one point does not hide the module's other forces", async () => {
    device.setForce(26, 1);
    await pollFor(15_500, () => session.readPoint(25), 1000);
    expect(session.getState().forces).toMatchObject([{ channel: 26 }]);
  });

  test('it stops in the background', async () => {
    harness.phone.setState({ appState: 'background' });
    await advanceTime(60_000);
    expect(listMethods(device)).toEqual([]);
  });

  test('it runs at once on a return to the foreground', async () => {
    harness.suspendApp(2000);
    await advanceTime(100);
    expect(listMethods(device)).toEqual(['getStatus']);
  });
});

describe('polling', () => {
  test('a slow task never overlaps itself', async () => {
    const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 3000)));
    await pollFor(8000, task, 1000);
    await advanceTime(3000);
    expect(task).toHaveBeenCalledTimes(3);
  });

  test('a stopped poll sends nothing more', async () => {
    await pollFor(10, session.readPoints, 1000);
    await advanceTime(10_000);
    expect(countRequests(device, 'readPoints')).toBe(1);
  });

  test('it pauses while lost and continues after the reconnect', async () => {
    const task = jest.fn(session.readPoints);
    const stopPolling = session.startPolling(task, 1000);
    device.setMode('unreachable');
    await advanceTime(10_000);
    expect(task).toHaveBeenCalledTimes(1);
    device.setMode('normal');
    await advanceTime(5000);
    stopPolling();
    expect(task.mock.calls.length).toBeGreaterThan(2);
  });

  test('it writes to storage at most once a minute, also with a timed force', async () => {
    await waitForResult(session.forceOutput(25, 1, 3600));
    const writeTimes = [];
    harness.waitForDisk = (method) => method === 'setItem' && writeTimes.push(Date.now());
    await pollFor(600_000, session.readPoints, 5000);
    const intervals = writeTimes.slice(1).map((time, index) => time - writeTimes[index]);
    expect(intervals.length).toBeGreaterThan(0);
    expect(Math.min(...intervals)).toBeGreaterThanOrEqual(60_000);
  });
});

describe('readings', () => {
  test('a reading turns stale after 10 s', async () => {
    await advanceTime(9900);
    expect(session.getState().readings[57].isStale).toBe(false);
    await advanceTime(100);
    expect(session.getState().readings[57].isStale).toBe(true);
  });

  test('a reading is stale on the return from a 10-minute suspension', () => {
    harness.suspendApp(600_000);
    expect(session.getState().readings[57].isStale).toBe(true);
  });

  test('a response that waited through a suspension is not shown as live', async () => {
    session.readPoints().catch(() => {});
    await advanceTime(1);
    device.setMode('unreachable');
    harness.suspendApp(600_000);
    device.setMode('normal');
    await advanceTime(20);
    expect(session.getState().readings[57].isStale).toBe(true);
  });

  test('a reading carries the fault that the device reports', async () => {
    device.setFault(49, 'openLoop');
    await waitForResult(session.readPoint(49));
    expect(session.getState().readings[49].fault).toBe('openLoop');
  });

  test('readings are saved on leaving the foreground, and load as stale', async () => {
    harness.phone.setState({ appState: 'background' });
    await advanceTime(0);
    await harness.restartApp();
    await harness.getSession(device).loadReadings();
    expect(harness.getSession(device).getState().readings[57]).toMatchObject({
      rawValue: 620,
      isStale: true,
    });
  });

  test('a stored reading never replaces a live one', async () => {
    await session.saveReadings();
    device.setInput(57, 100);
    await waitForResult(session.readPoints());
    await session.loadReadings();
    expect(session.getState().readings[57]).toMatchObject({ rawValue: 100, isStale: false });
  });
});

import { isForceOverridden } from '@domain/forces';
import { findByChannel } from '@domain/points';
import { interceptRequests } from '@tests/support/interceptRequests';
import {
  advanceTime,
  countRequests,
  setUpRuntimeHarness,
  waitForRejection,
  waitForResult,
} from '@tests/support/runtimeHarness';

const harness = setUpRuntimeHarness();

describe.each(['ble', 'ip'])('forcing on transport=%s', (transport) => {
  let device;
  let session;
  const getForces = () => session.getState().forces;
  const getPoint = (channel) =>
    findByChannel(harness.repositories.points.getRecord(harness.getId(device)), channel);

  beforeEach(async () => {
    device = harness.chillers;
    session = await harness.connectDevice(device, { transport });
  });

  test('a force is pending, then confirmed by its response', async () => {
    const forcing = session.forceOutput(57, 450, 900);
    expect(getForces()).toMatchObject([{ channel: 57, state: 'pending' }]);
    await waitForResult(forcing);
    expect(getForces()).toMatchObject([{ rawValue: 450, state: 'confirmed', isOwn: true }]);
    expect(device.getForces()).toEqual({ 57: { rawValue: 450, remainingSeconds: 900 } });
  });

  test('a force to 0 is a force', async () => {
    await waitForResult(session.forceOutput(26, 0, null));
    expect(device.getForces()).toEqual({ 26: { rawValue: 0, remainingSeconds: null } });
    expect(getForces()).toMatchObject([{ channel: 26, rawValue: 0, isOwn: true }]);
  });

  test('a force without a duration lasts 15 minutes', async () => {
    await waitForResult(session.forceOutput(25, 1));
    expect(device.getForces()[25].remainingSeconds).toBe(900);
    expect(getForces()).toMatchObject([{ isOwn: true }]);
  });

  test.each([
    [NaN, 900],
    [0.5, 900],
    [1, NaN],
  ])('rawValue=%s with durationSeconds=%s is not recorded', async (rawValue, durationSeconds) => {
    const rejection = waitForRejection(session.forceOutput(25, rawValue, durationSeconds));
    expect(getForces()).toEqual([]);
    expect((await rejection).code).toBe('invalidForce');
  });

  test('a double tap sends one force', async () => {
    await waitForResult(
      Promise.all([session.forceOutput(25, 1, 900), session.forceOutput(25, 1, 900)]),
    );
    expect(countRequests(device, 'forceOutput')).toBe(1);
  });

  test('commands on one output keep their order', async () => {
    await waitForResult(
      Promise.all([
        session.forceOutput(57, 100, null),
        session.releaseOutput(57),
        session.forceOutput(57, 100, null),
      ]),
    );
    expect(device.requestLog.slice(-3).map(({ method }) => method)).toEqual([
      'forceOutput',
      'releaseOutput',
      'forceOutput',
    ]);
  });

  test('a force on a lost session is neither recorded nor sent later', async () => {
    device.setMode('unreachable');
    await advanceTime(16_000);
    await waitForRejection(session.forceOutput(25, 1, null));
    expect(getForces()).toEqual([]);
    device.setMode('normal');
    await advanceTime(6000);
    expect([session.getState().state, device.getForces()]).toEqual(['connected', {}]);
  });

  test('a refused force leaves no record', async () => {
    device.setMode('refusing');
    const error = await waitForRejection(session.forceOutput(25, 1, 900));
    expect([error.code, getForces()]).toEqual(['rejected', []]);
  });

  test('a refused change keeps the earlier force', async () => {
    await waitForResult(session.forceOutput(57, 100, null));
    await waitForRejection(session.forceOutput(57, 5000, null));
    expect(getForces()).toMatchObject([{ rawValue: 100, isOwn: true }]);
  });

  test('a poll in flight does not settle a force', async () => {
    const reading = session.readPoints();
    await advanceTime(1);
    const forcing = session.forceOutput(25, 1, null);
    await waitForResult(reading);
    expect(getForces()).toMatchObject([{ channel: 25, state: 'pending' }]);
    await waitForResult(forcing);
  });

  test('a status check in flight does not settle a force', async () => {
    let forcing;
    interceptRequests(device).interceptNext('getStatus', ({ deliver }) => {
      forcing = session.forceOutput(25, 1, null);
      return deliver();
    });
    await advanceTime(15_500);
    await forcing;
    expect(session.getState()).toMatchObject({ forces: [{ isOwn: true }], endedForces: [] });
  });

  test('the end of a timed force is reported', async () => {
    await waitForResult(session.forceOutput(25, 1, 900));
    await advanceTime(916_000);
    expect(session.getState()).toMatchObject({
      forces: [],
      endedForces: [{ channel: 25, reason: 'expired' }],
    });
  });

  test("the phone's countdown does not end a force", async () => {
    await waitForResult(session.forceOutput(25, 1, 900));
    await session.disconnectDevice();
    await advanceTime(3_600_000);
    expect(getForces()).toMatchObject([{ channel: 25, state: 'unknown' }]);
  });

  test('a reboot is reported as the end of the force', async () => {
    await waitForResult(session.forceOutput(25, 1, null));
    device.reboot();
    await advanceTime(16_000);
    expect(session.getState()).toMatchObject({
      state: 'connected',
      forces: [],
      endedForces: [{ channel: 25, reason: 'cleared' }],
    });
  });

  test("a force is still this phone's after a 10-minute suspension", async () => {
    await waitForResult(session.forceOutput(25, 1, 900));
    harness.suspendApp(600_000);
    await advanceTime(1000);
    expect(getForces()).toMatchObject([{ state: 'confirmed', isOwn: true }]);
  });

  test("another phone's force is shown as such", async () => {
    device.setForce(26, 1, 900);
    await waitForResult(session.readPoints());
    expect(getForces()).toMatchObject([{ channel: 26, state: 'confirmed', isOwn: false }]);
  });

  test("another phone's force in place of this phone's is reported", async () => {
    await waitForResult(session.forceOutput(57, 100, null));
    device.setForce(57, 200);
    await waitForResult(session.readPoints());
    expect(session.getState()).toMatchObject({
      forces: [{ rawValue: 200, isOwn: false }],
      endedForces: [{ channel: 57, reason: 'replaced' }],
    });
  });

  test('an output that does not follow its force is flagged', async () => {
    device.setManualOverride(25, 0);
    await waitForResult(session.forceOutput(25, 1, null));
    expect(isForceOverridden(getForces()[0], session.getState().readings[25])).toBe(true);
  });

  test('a matching read-back verifies the output, also after the release', async () => {
    await waitForResult(session.forceOutput(25, 1, null));
    await waitForResult(session.releaseOutput(25));
    expect(getPoint(25).forceVerifiedAt).toEqual(expect.any(Number));
  });

  test('an overridden output is verified only once it follows', async () => {
    device.setManualOverride(25, 0);
    await waitForResult(session.forceOutput(25, 1, null));
    expect(getPoint(25).forceVerifiedAt).toBeNull();
    device.setManualOverride(25, null);
    await waitForResult(session.readPoint(25));
    expect(getPoint(25).forceVerifiedAt).toEqual(expect.any(Number));
  });

  test('an output with a fault is not verified', async () => {
    device.setFault(57, 'openLoop');
    await waitForResult(session.forceOutput(57, 0, null));
    expect(getPoint(57).forceVerifiedAt).toBeNull();
  });

  test("another phone's force does not verify an output", async () => {
    device.setForce(25, 1);
    await waitForResult(session.readPoints());
    expect(getPoint(25).forceVerifiedAt).toBeNull();
  });
});

import { interceptRequests } from '@tests/support/interceptRequests';
import {
  advanceTime,
  countRequests,
  setUpRuntimeHarness,
  waitForRejection,
  waitForResult,
} from '@tests/support/runtimeHarness';

const harness = setUpRuntimeHarness();

describe.each(['ble', 'ip'])('force recovery on transport=%s', (transport) => {
  let device;
  let requests;
  const getSession = () => harness.getSession(device);
  const getForces = () => getSession().getState().forces;
  const forceOutput = () => getSession().forceOutput(25, 1, null);

  beforeEach(async () => {
    device = harness.chillers;
    requests = interceptRequests(device);
    await harness.connectDevice(device, { transport });
  });

  describe('storing before sending', () => {
    test('a force is not sent until it is stored', async () => {
      harness.delayDiskWrites(1000);
      const forcing = forceOutput();
      await advanceTime(999);
      expect(device.getForces()).toEqual({});
      await waitForResult(forcing);
      expect(device.getForces()).toHaveProperty('25');
    });

    test('a full disk prevents a force', async () => {
      harness.phone.setState({ isDiskFull: true });
      const error = await waitForRejection(forceOutput());
      expect([error.code, getForces(), device.getForces()]).toEqual(['storageFailed', [], {}]);
    });

    test('a full disk prevents a force that follows a failed background write', async () => {
      harness.phone.setState({ isDiskFull: true });
      device.setForce(26, 1);
      await waitForResult(getSession().readPoints());
      getSession().markForcesPrompted();
      await waitForRejection(forceOutput());
      expect(countRequests(device, 'forceOutput')).toBe(0);
    });

    test('a force is not sent in a new session whose id cannot be stored', async () => {
      jest.setSystemTime(Date.now() + 301_000);
      requests.interceptNext('openSession', ({ deliver }) => {
        harness.phone.setState({ isDiskFull: true });
        return deliver();
      });
      await waitForRejection(forceOutput());
      expect(device.getForces()).toEqual({});
    });

    test('a force that a suspension held back is not sent on the return', async () => {
      harness.waitForDisk = () => {
        harness.repairDisk();
        harness.suspendApp(600_000);
      };
      const error = await waitForRejection(forceOutput());
      expect([error?.code, getForces(), device.getForces()]).toEqual(['forceDelayed', [], {}]);
    });
  });

  describe('a lost connection', () => {
    test('a force that times out is unknown', async () => {
      device.setMode('slow');
      const error = await waitForRejection(forceOutput());
      expect(error.code).toBe('timeout');
      expect(getForces()).toMatchObject([{ channel: 25, state: 'unknown', isOwn: true }]);
    });

    test('a confirmed force turns unknown', async () => {
      await waitForResult(forceOutput());
      device.setMode('unreachable');
      await advanceTime(16_000);
      expect(getForces()).toMatchObject([{ state: 'unknown' }]);
    });

    test('the reconnect confirms a force whose response was lost', async () => {
      requests.dropNextResponse('forceOutput');
      await waitForRejection(forceOutput());
      await advanceTime(1000);
      expect(getForces()).toMatchObject([{ state: 'confirmed', isOwn: true }]);
    });

    test('the reconnect reports a force that never arrived, and does not resend it', async () => {
      requests.delayNext('forceOutput');
      await waitForRejection(forceOutput());
      await advanceTime(60_000);
      expect(getSession().getState().endedForces).toEqual([{ channel: 25, reason: 'notApplied' }]);
      expect(countRequests(device, 'forceOutput')).toBe(0);
    });

    test("the earlier force is still this phone's when its change never arrived", async () => {
      await waitForResult(getSession().forceOutput(57, 100, 3600));
      requests.delayNext('forceOutput');
      await waitForRejection(getSession().forceOutput(57, 200, 900));
      await advanceTime(1000);
      expect(getForces()).toMatchObject([{ rawValue: 100, state: 'confirmed', isOwn: true }]);
    });
  });

  describe('an app restart', () => {
    test('a confirmed force is unknown, then confirmed by the reconnect', async () => {
      await waitForResult(forceOutput());
      await harness.restartApp();
      expect(getForces()).toMatchObject([{ channel: 25, state: 'unknown', isOwn: true }]);
      await waitForResult(getSession().connectDevice());
      expect(getForces()).toMatchObject([{ state: 'confirmed', isOwn: true }]);
    });

    test('a force is unknown after a kill at the moment of its execution', async () => {
      requests.interceptNext('forceOutput', ({ deliver }) => {
        queueMicrotask(harness.killProcess);
        return deliver();
      });
      forceOutput().catch(() => {});
      await advanceTime(1000);
      await harness.restartApp();
      expect(device.getForces()).toHaveProperty('25');
      expect(getForces()).toMatchObject([{ channel: 25, state: 'unknown', isOwn: true }]);
    });

    test('a released force does not return', async () => {
      await waitForResult(forceOutput());
      await waitForResult(getSession().releaseOutput(25));
      await harness.restartApp();
      expect(getForces()).toEqual([]);
    });

    test('only a force that is newer than the prompt is prompted for again', async () => {
      await waitForResult(forceOutput());
      await getSession().markForcesPrompted();
      await waitForResult(getSession().forceOutput(26, 1, null));
      await harness.restartApp();
      await waitForResult(getSession().connectDevice());
      expect(getForces().map(({ hasPrompted }) => hasPrompted)).toEqual([true, false]);
    });

    test("forces that could not be read at start-up are still this phone's", async () => {
      await waitForResult(forceOutput());
      harness.failDisk('getItem', ':forces:');
      await harness.restartApp();
      harness.repairDisk();
      await waitForResult(getSession().connectDevice());
      expect(getForces()).toMatchObject([{ channel: 25, isOwn: true }]);
    });
  });

  describe('a force that is delivered late', () => {
    test('has no effect after its release', async () => {
      const deliverForce = requests.delayNext('forceOutput');
      await waitForRejection(forceOutput());
      await waitForResult(getSession().releaseOutput(25));
      deliverForce();
      expect(device.getForces()).toEqual({});
    });

    test.each([
      ['its first session', 0],
      ['a session that was opened for it', 301_000],
    ])('has no effect after a restart and its release, in %s', async (name, idleTimeMs) => {
      jest.setSystemTime(Date.now() + idleTimeMs);
      let expiredCount = idleTimeMs > 0 ? 1 : 0;
      let deliverForce;
      requests.setHandler(({ method, deliver }) => {
        if (method !== 'forceOutput' || expiredCount-- > 0) return deliver();
        deliverForce = deliver;
        queueMicrotask(harness.killProcess);
      });
      forceOutput().catch(() => {});
      await advanceTime(1000);
      await harness.restartApp();
      await waitForResult(getSession().releaseOutput(25));
      deliverForce();
      expect(device.getForces()).toEqual({});
    });

    test("is this phone's when it arrives before the reconnect", async () => {
      harness.phone.setState({ appState: 'background' });
      const deliverForce = requests.delayNext('forceOutput');
      await waitForRejection(getSession().forceOutput(25, 1, 900));
      await advanceTime(200_000);
      deliverForce();
      await waitForResult(getSession().connectDevice());
      expect(getForces()).toMatchObject([{ state: 'confirmed', isOwn: true }]);
    });
  });
});

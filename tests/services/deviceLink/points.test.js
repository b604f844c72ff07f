import { countRequests, setUpLinkHarness, waitForError, waitForResult } from './linkHarness';

const harness = setUpLinkHarness();
const INPUT = 1;
const OUTPUT = 25;
const ANALOG_INPUT = 49;

describe.each(['ble', 'ip'])('points over %s', (transportType) => {
  let device;
  let link;

  beforeEach(async () => {
    device = harness.chillers;
    link = await harness.connectLink(device, transportType);
  });

  test('lists groups that cover every channel', async () => {
    const groups = await waitForResult(link.listPoints());
    expect(groups.reduce((sum, group) => sum + group.channelCount, 0)).toBe(64);
  });

  test('reads all points in channel order with one request', async () => {
    const readings = await waitForResult(link.readPoints());
    expect(readings.map(({ channel }) => channel)).toEqual(
      Array.from({ length: 64 }, (_, index) => index + 1),
    );
    expect(countRequests(device, 'readPoints')).toBe(1);
  });

  test('reads one point', async () => {
    device.setInput(ANALOG_INPUT, 1_234);
    expect(await waitForResult(link.readPoint(ANALOG_INPUT))).toEqual({
      channel: ANALOG_INPUT,
      rawValue: 1_234,
      force: null,
      fault: null,
    });
  });

  test('reports a fault with the reading', async () => {
    device.setFault(ANALOG_INPUT, 'openLoop');
    expect((await waitForResult(link.readPoint(ANALOG_INPUT))).fault).toBe('openLoop');
  });

  test('a force returns the reading after the write', async () => {
    expect(await waitForResult(link.force(OUTPUT, 1, { durationSeconds: 60 }))).toEqual({
      channel: OUTPUT,
      rawValue: 1,
      force: { rawValue: 1, remainingSeconds: 60 },
      fault: null,
    });
  });

  test('a forced output drives the input that is wired to it', async () => {
    await waitForResult(link.force(OUTPUT, 1, { durationSeconds: 60 }));
    expect((await waitForResult(link.readPoint(INPUT))).rawValue).toBe(1);
  });

  test('a force to 0 is a force', async () => {
    await waitForResult(link.force(OUTPUT, 0, { durationSeconds: null }));
    expect(await waitForResult(link.getStatus())).toEqual({
      forces: { [OUTPUT]: { rawValue: 0, remainingSeconds: null } },
    });
  });

  test('a force without a duration lasts 15 minutes', async () => {
    expect((await waitForResult(link.force(OUTPUT, 1))).force.remainingSeconds).toBe(900);
  });

  test('a NaN duration is refused instead of being sent as an endless force', async () => {
    const error = await waitForError(link.force(OUTPUT, 1, { durationSeconds: NaN }));
    expect(error.code).toBe('rejected');
    expect(device.getForces()).toEqual({});
  });

  test('the read-back shows an output that does not follow its force', async () => {
    device.setManualOverride(OUTPUT, 0);
    const reading = await waitForResult(link.force(OUTPUT, 1, { durationSeconds: 60 }));
    expect(reading).toMatchObject({ rawValue: 0, force: { rawValue: 1 } });
  });

  test('a release ends the force', async () => {
    device.setForce(OUTPUT, 1, null);
    expect(await waitForResult(link.release(OUTPUT))).toMatchObject({ rawValue: 0, force: null });
  });

  test('a value outside the range is rejected with the code of the device', async () => {
    const error = await waitForError(link.force(OUTPUT, 2, { durationSeconds: 60 }));
    expect(error).toMatchObject({ code: 'rejected', details: { deviceCode: 'outOfRange' } });
  });

  test('a refusing device rejects a force', async () => {
    device.setMode('refusing');
    const error = await waitForError(link.force(OUTPUT, 1, { durationSeconds: 60 }));
    expect(error).toMatchObject({ code: 'rejected', details: { deviceCode: 'writeRejected' } });
  });
});

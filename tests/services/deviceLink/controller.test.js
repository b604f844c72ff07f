import { createSimulatedDevice } from '@dev/simulator/createSimulatedDevice';
import { createSite } from '@dev/simulator/createSite';
import { overrideResults } from './faultInjection';
import { countRequests, setUpLinkHarness, waitForError, waitForResult } from './linkHarness';

const harness = setUpLinkHarness();
const DHCP = { mode: 'dhcp' };

const connectBoilerRoom = () => harness.connectLink(harness.boilerRoom, 'ip');

async function connectController(type, options) {
  const identity = { model: 'FC-300', serial: '00000001', ip: '192.168.1.2' };
  const device = createSimulatedDevice({ ...identity, ...options });
  harness.replaceSite(createSite({ devices: [device] }));
  return { device, link: await harness.connectLink(device, type) };
}

test('a controller whose clock shows an impossible time connects, and reports 1970', async () => {
  overrideResults(harness.boilerRoom, 'getStatus', { localTime: '0000-00-00T00:00:00' });
  const link = await connectBoilerRoom();
  expect((await waitForResult(link.getStatus())).localTime).toBe('1970-01-01T00:00:00');
});

describe('variables', () => {
  test.each(['ble', 'ip'])('lists every page over %s', async (type) => {
    const { link } = await connectController(type, { variableCount: 450, mtu: 23 });
    const variables = await waitForResult(link.listVariables());
    expect(new Set(variables.map(({ ref }) => ref)).size).toBe(450);
  });

  test('a cursor that loops is an invalid response', async () => {
    overrideResults(harness.boilerRoom, 'listVariables', { nextCursor: '1' });
    const link = await connectBoilerRoom();
    expect((await waitForError(link.listVariables())).code).toBe('invalidResponse');
  });

  test('reads 33 refs in 3 batches', async () => {
    const { device, link } = await connectController('ble', { variableCount: 33 });
    const refs = (await waitForResult(link.listVariables())).map(({ ref }) => ref);
    expect(Object.keys(await waitForResult(link.readVariables(refs)))).toEqual(refs);
    expect(countRequests(device, 'readVariables')).toBe(3);
  });

  test('a failed sensor and an unknown ref read as null', async () => {
    const link = await connectBoilerRoom();
    const values = await waitForResult(link.readVariables(['FLUE_TEMP', 'UNKNOWN', 'PUMP2_RUN']));
    expect(values).toEqual({ FLUE_TEMP: null, UNKNOWN: null, PUMP2_RUN: 0 });
  });
});

describe('schedule', () => {
  const slots = [{ weekday: 1, start: '22:00', end: '24:00' }];
  const exceptions = [{ date: '2027-03-29', mode: 'off' }];
  let link;
  let draft;

  beforeEach(async () => {
    link = await connectBoilerRoom();
    const [{ channel, revision }] = await waitForResult(link.readSchedule());
    draft = { channel, expectedRevision: revision, slots, exceptions };
  });

  test('a write replaces the channel and returns its new revision', async () => {
    const { revision } = await waitForResult(link.writeSchedule(draft));
    expect(revision).not.toBe(draft.expectedRevision);
    expect(harness.boilerRoom.getSchedule(1)).toMatchObject({ revision, slots, exceptions });
  });

  test('a change made elsewhere is a conflict', async () => {
    harness.boilerRoom.setSchedule(1, { slots: [], exceptions: [] });
    expect((await waitForError(link.writeSchedule(draft))).code).toBe('conflict');
  });

  test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-01-00', '0000-00-00'])(
    'an exception on %s is an invalid response',
    async (date) => {
      harness.boilerRoom.setSchedule(1, { exceptions: [{ date, mode: 'off' }] });
      expect((await waitForError(link.readSchedule())).code).toBe('invalidResponse');
    },
  );

  test('an exception on a leap day is read', async () => {
    const leapDay = { date: '2028-02-29', mode: 'off' };
    harness.boilerRoom.setSchedule(1, { exceptions: [leapDay] });
    expect((await waitForResult(link.readSchedule()))[0].exceptions).toEqual([leapDay]);
  });

  test('repeating a write succeeds despite its old revision', async () => {
    const result = await waitForResult(link.writeSchedule(draft));
    expect(await waitForResult(link.writeSchedule(draft))).toEqual(result);
  });
});

describe('events', () => {
  async function readChangedEvent(changes) {
    const link = await connectBoilerRoom();
    const [event] = (await waitForResult(link.readEvents())).events;
    overrideResults(harness.boilerRoom, 'readEvents', { events: [{ ...event, ...changes }] });
    return (await waitForResult(link.readEvents())).events[0];
  }

  test.each([
    ['occurredAt', '0000-00-00T00:00:00Z'],
    ['occurredAt', '2027-02-31T10:00:00Z'],
    ['occurredAt', '2027-03-01T25:00:00Z'],
    ['ackAt', '2027-13-01T10:00:00Z'],
  ])('an event with %s=%s is kept, dated 1970', async (property, time) => {
    expect((await readChangedEvent({ [property]: time }))[property]).toBe('1970-01-01T00:00:00Z');
  });

  test('an event with a message over 200 characters is kept whole', async () => {
    const message = 'é'.repeat(201);
    expect((await readChangedEvent({ message })).message).toBe(message);
  });

  test('pages hold 200 events', async () => {
    const { link } = await connectController('ip', { eventCount: 250 });
    const first = await waitForResult(link.readEvents(null));
    const second = await waitForResult(link.readEvents(first.nextCursor));
    expect([first.events.length, first.hasMore]).toEqual([200, true]);
    expect([second.events.length, second.hasMore]).toEqual([50, false]);
  });

  test('a cursor yields only the events that changed since', async () => {
    const link = await connectBoilerRoom();
    const { nextCursor } = await waitForResult(link.readEvents());
    const clearedEvent = harness.boilerRoom.clearEvent(7);
    expect((await waitForResult(link.readEvents(nextCursor))).events).toEqual([clearedEvent]);
  });

  test('after a reset an old cursor reads the active events of the new log', async () => {
    const link = await connectBoilerRoom();
    const { logId, nextCursor } = await waitForResult(link.readEvents());
    harness.boilerRoom.resetLog();
    const page = await waitForResult(link.readEvents(nextCursor));
    expect(page.logId).not.toBe(logId);
    expect(page.events).toMatchObject([1, 2].map((eventId) => ({ eventId, ackAt: null })));
  });

  test('the first acknowledgment wins', async () => {
    const link = await connectBoilerRoom();
    const remoteId = `${harness.boilerRoom.getLogId()}:7`;
    await waitForResult(link.ack(remoteId, 'AB'));
    expect((await waitForResult(link.ack(remoteId, 'CD'))).ackBy).toBe('AB');
  });

  test('an event of an earlier log cannot be acknowledged', async () => {
    const link = await connectBoilerRoom();
    const remoteId = `${harness.boilerRoom.getLogId()}:1`;
    harness.boilerRoom.resetLog();
    expect((await waitForError(link.ack(remoteId, 'AB'))).code).toBe('rejected');
  });
});

describe('Wi-Fi', () => {
  const settings = { ssid: 'Plant-Room', password: 'boiler-house', addressing: DHCP };
  let device;
  let link;

  async function joinNetwork(changes) {
    await waitForResult(link.setWifi({ ...settings, ...changes }));
    await jest.advanceTimersByTimeAsync(5_000);
    return waitForResult(link.getWifiStatus());
  }

  beforeEach(async () => {
    device = harness.newController;
    device.mtu = 23;
    link = await harness.connectLink(device, 'ble');
  });

  test('lists the visible networks, strongest first, with their exact names', async () => {
    const ssids = (await waitForResult(link.listWifiNetworks())).map(({ ssid }) => ssid);
    expect(ssids).toEqual(['Plant-Room', 'L’Atelier', 'GTB ', 'Visitors', 'BMS-Static']);
  });

  test('a joined controller answers at its new address', async () => {
    const { ip } = await joinNetwork({ ssid: 'L’Atelier', password: 'clé-de-douze' });
    const identity = await waitForResult(harness.createLink({ ip, port: 80 }, 'ip').connect());
    expect([ip, identity.serial]).toEqual(['192.168.1.87', device.serial]);
  });

  test.each([
    ['wrongPassword', { password: 'incorrect' }],
    ['networkNotFound', { ssid: 'GTB' }],
    ['noAddress', { ssid: 'BMS-Static', password: 'static-only' }],
  ])('reports the failure %s', async (failureReason, changes) => {
    expect(await joinNetwork(changes)).toMatchObject({ state: 'failed', failureReason, ip: null });
  });

  test('refused pairing sends no settings', async () => {
    device.pairingResponse = 'refuse';
    expect((await waitForError(link.setWifi(settings))).code).toBe('pairingFailed');
    expect(device.getWifiSettings()).toBeNull();
  });

  test('an unanswered pairing dialog times out after 30 s, and a poll waits for it', async () => {
    device.pairingResponse = 'ignore';
    const startTime = Date.now();
    const wifiPromise = link.setWifi(settings);
    const statusPromise = link.getStatus();
    const error = await waitForError(wifiPromise);
    expect([error.code, Date.now() - startTime]).toEqual(['timeout', 30_000]);
    expect(await waitForResult(statusPromise)).toMatchObject({ activeAlarmCount: 0 });
  });
});

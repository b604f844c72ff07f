import { CHARACTERISTIC_UUIDS } from '@services/deviceLink/protocol';
import { overrideResults } from './faultInjection';
import { listMethods, setUpLinkHarness, waitForError, waitForResult } from './linkHarness';

const harness = setUpLinkHarness();

describe('check 3: the GATT service', () => {
  test('nothing is written to a peripheral without the service', async () => {
    const writeSpy = jest.spyOn(harness.bleManager, 'writeCharacteristicWithResponseForDevice');
    const link = harness.createLink(harness.site.getImpostor('serviceMissing'), 'ble');
    expect(await waitForError(link.connect())).toMatchObject({
      code: 'foreignDevice',
      details: { reason: 'serviceMissing' },
    });
    expect(writeSpy).not.toHaveBeenCalled();
    expect(harness.bleManager.listConnectedIds()).toEqual([]);
  });

  test.each(Object.keys(CHARACTERISTIC_UUIDS))('the %s characteristic is required', async (key) => {
    const [uuids] = Object.values(harness.airHandler.gattTable);
    uuids.splice(uuids.indexOf(CHARACTERISTIC_UUIDS[key]), 1);
    const error = await waitForError(harness.createLink(harness.airHandler, 'ble').connect());
    expect(error.details).toEqual({ reason: 'serviceMissing' });
  });

  test.each([
    ['modelServiceMismatch', 'foreignDevice'],
    ['unknownModel', 'unsupportedDevice'],
    ['newerProtocol', 'unsupportedDevice'],
  ])('%s is %s, and is disconnected after openSession', async (reason, code) => {
    const impostor = harness.site.getImpostor(reason);
    const error = await waitForError(harness.createLink(impostor, 'ble').connect());
    expect(error).toMatchObject({ code, details: { reason } });
    expect(listMethods(impostor)).toEqual(['openSession']);
    expect(harness.bleManager.listConnectedIds()).toEqual([]);
  });
});

describe('check 4: the host at an IP address', () => {
  test.each(['routerPage', 'unauthorizedHost', 'notFoundHost', 'redirectHost', 'otherVendor'])(
    '%s is foreign and receives nothing but openSession',
    async (key) => {
      const impostor = harness.site.getImpostor(key);
      const link = harness.createLink(impostor, 'ip', { password: 'secret' });
      const error = await waitForError(link.connect());
      await waitForError(link.force(25, 1));
      expect(error).toMatchObject({ code: 'foreignDevice', details: { reason: 'notFerrule' } });
      expect(listMethods(impostor)).toEqual(['openSession']);
      expect(harness.fetch.requestLog).toEqual([`http://${impostor.ip}:80/rpc`]);
    },
  );

  test.each([{ model: 'IO-16' }, { serial: 12 }, { sessionId: '1' }, { protocolVersion: '1' }])(
    'an openSession result with %j is foreign',
    async (changes) => {
      overrideResults(harness.chillers, 'openSession', changes);
      const error = await waitForError(harness.createLink(harness.chillers, 'ip').connect());
      expect(error.code).toBe('foreignDevice');
    },
  );
});

describe('check 5: the serial', () => {
  test.each(['ble', 'ip'])('another serial than expectedSerial fails over %s', async (type) => {
    const onSessionOpen = jest.fn();
    const options = { expectedSerial: '00000001', onSessionOpen };
    const error = await waitForError(harness.createLink(harness.chillers, type, options).connect());
    expect(error).toMatchObject({
      code: 'serialMismatch',
      details: { expectedSerial: '00000001', actualSerial: harness.chillers.serial },
    });
    expect(listMethods(harness.chillers)).toEqual(['openSession']);
    expect(onSessionOpen).not.toHaveBeenCalled();
  });

  test('a module that takes over the address executes no queued force or read', async () => {
    const link = await harness.connectLink(harness.chillers, 'ip');
    harness.site.reassignIp(harness.chillers.ip);
    const errors = await Promise.all([link.force(25, 1), link.readPoints()].map(waitForError));
    expect(errors.map(({ code }) => code)).toEqual(['serialMismatch', 'serialMismatch']);
    expect(listMethods(harness.site.spareModule)).toEqual(['openSession']);
  });

  test('a mismatch keeps the session id of the expected device', async () => {
    const link = await harness.connectLink(harness.chillers, 'ip');
    const sessionId = link.getSessionId();
    harness.site.reassignIp(harness.chillers.ip);
    await waitForError(link.connect());
    expect(link.getSessionId()).toBe(sessionId);
  });
});

describe('check 6: capabilities', () => {
  test.each([
    ['boilerRoom', 'ip', 'force', [1, 1]],
    ['chillers', 'ip', 'listVariables', []],
    ['meter', 'ip', 'readSchedule', []],
    ['boilerRoom', 'ble', 'readEvents', []],
    ['boilerRoom', 'ip', 'listWifiNetworks', []],
    ['wiredController', 'ble', 'setWifi', [{ ssid: 'Visitors', addressing: { mode: 'dhcp' } }]],
  ])('%s over %s refuses %s without sending it', async (key, type, method, parameters) => {
    const link = await harness.connectLink(harness[key], type);
    const startTime = Date.now();
    expect((await waitForError(link[method](...parameters))).code).toBe('unsupportedMethod');
    // Any radio or network traffic would have advanced the fake clock.
    expect(Date.now()).toBe(startTime);
    await waitForResult(link.getStatus());
  });
});

import { createSimulatedDevice } from '@dev/simulator/createSimulatedDevice';

const BLE = { transport: 'ble', isEncrypted: true };
const IP = { transport: 'ip' };
const FORCE = { channel: 25, rawValue: 1, durationSeconds: 60 };
const WIFI = { ssid: 'Plant-Room', password: 'boiler-house', addressing: { mode: 'dhcp' } };

/** Talks to a new device without the link, so that requests can break the rules. */
function openSession(model, connection = IP) {
  const device = createSimulatedDevice({ model, serial: '00000001' });
  const exchangeMessage = (request) =>
    JSON.parse(device.handleMessage(JSON.stringify(request), connection));
  const { sessionId } = exchangeMessage({ id: 1, method: 'openSession', params: {} }).result;
  return {
    device,
    send: (id, method, params = {}) => exchangeMessage({ id, sessionId, method, params }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a lower id is stale', () => {
  const { send } = openSession('IO-64E');
  send(3, 'getStatus');
  expect(send(2, 'forceOutput', FORCE).error.code).toBe('staleRequest');
});

test('an equal id repeats the previous response', () => {
  const { send } = openSession('IO-64E');
  const response = send(2, 'forceOutput', FORCE);
  jest.advanceTimersByTime(10_000);
  expect(send(2, 'forceOutput', FORCE)).toEqual(response);
});

test('the device ends a timed force by its clock', () => {
  const { device, send } = openSession('IO-64E');
  send(2, 'forceOutput', FORCE);
  jest.advanceTimersByTime(59_999);
  expect(device.getForces()).toEqual({ 25: { rawValue: 1, remainingSeconds: 1 } });
  jest.advanceTimersByTime(1);
  expect(device.getForces()).toEqual({});
});

test.each([
  [{ channel: 1 }, 'invalidParams'],
  [{ channel: 65 }, 'invalidParams'],
  [{ rawValue: '1' }, 'invalidParams'],
  [{ durationSeconds: undefined }, 'invalidParams'],
  [{ durationSeconds: 86_401 }, 'outOfRange'],
])('a force with %j is %s', (changes, code) => {
  const { send } = openSession('IO-64E');
  expect(send(2, 'forceOutput', { ...FORCE, ...changes }).error.code).toBe(code);
});

test('overlapping slots are refused', () => {
  const slots = [
    { weekday: 1, start: '11:00', end: '14:00' },
    { weekday: 1, start: '08:00', end: '12:00' },
  ];
  const params = { channel: 1, expectedRevision: 1, slots, exceptions: [] };
  expect(openSession('FC-300').send(2, 'writeSchedule', params).error.code).toBe('invalidParams');
});

test.each([
  ['over IP', IP, WIFI, 'unknownMethod'],
  ['without encryption', { transport: 'ble' }, WIFI, 'writeRejected'],
  ['with an SSID of 34 bytes', BLE, { ...WIFI, ssid: 'é'.repeat(17) }, 'outOfRange'],
])('setWifi is refused %s', (_, connection, params, code) => {
  expect(openSession('FC-100', connection).send(2, 'setWifi', params).error.code).toBe(code);
});

test('the request log is bounded', () => {
  const { device, send } = openSession('IO-8', BLE);
  for (let id = 2; id < 1_500; id += 1) send(id, 'getStatus');
  expect(device.requestLog).toHaveLength(1_000);
});

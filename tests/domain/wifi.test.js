import { getJoinOutcome, JOIN_TIMEOUT_MS, listDistinctNetworks } from '@domain/wifi';

const JOINED_STATUS = { state: 'joined', ssid: 'GTB', ip: '192.168.1.87', failureReason: null };

test('a network with several access points is listed once, at its strongest', () => {
  const networks = [-80, -50].map((rssi) => ({ ssid: 'GTB', security: 'wpa', rssi }));

  expect(listDistinctNetworks(networks)).toEqual([{ ssid: 'GTB', security: 'wpa', rssi: -50 }]);
});

test('a network without a name is not listed', () => {
  expect(listDistinctNetworks([{ ssid: '', security: 'wpa', rssi: -40 }])).toEqual([]);
});

test('the status of another network is not an outcome', () => {
  expect(getJoinOutcome(JOINED_STATUS, 'GTB ', 1_000)).toBeNull();
});

test('a join without an address is not a success', () => {
  expect(getJoinOutcome({ ...JOINED_STATUS, ip: null }, 'GTB', 1_000)).toBeNull();
});

test('a join that is still open at the deadline times out', () => {
  const status = { ...JOINED_STATUS, state: 'joining', ip: null };

  expect(getJoinOutcome(status, 'GTB', JOIN_TIMEOUT_MS).reason).toBe('timeout');
});

test('a success that is read after the deadline still counts', () => {
  expect(getJoinOutcome(JOINED_STATUS, 'GTB', 2 * JOIN_TIMEOUT_MS).phase).toBe('joined');
});

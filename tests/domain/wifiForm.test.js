import { INITIAL_WIFI_VALUES, parseWifiForm, wifiFormSchema } from '@domain/wifiForm';
import { listFormErrors } from '@tests/support/listFormErrors';

const VALID_VALUES = {
  ...INITIAL_WIFI_VALUES,
  ssid: 'Plant-Room',
  password: 'boiler-house',
  mode: 'static',
  ip: '192.168.1.90',
  gateway: '192.168.1.1',
};

const listErrors = (changes) => listFormErrors(wifiFormSchema, { ...VALID_VALUES, ...changes });
const parseChanges = (changes) => parseWifiForm({ ...VALID_VALUES, ...changes });

test.each([
  { ssid: ' ' },
  { ssid: 'é'.repeat(16) },
  { password: 'x'.repeat(8) },
  { password: 'é'.repeat(63) },
  { security: 'open', password: '' },
  { mode: 'dhcp', ip: 'none', mask: '', gateway: '' },
  { ip: '10.0.1.255', mask: '255.255.0.0', gateway: '10.0.200.1' },
  { ip: '192.168.1.2', mask: '255.255.255.252' },
])('%j is accepted', (changes) => {
  expect(listErrors(changes)).toEqual({});
});

test('the SSID limit counts bytes', () => {
  expect(listErrors({ ssid: 'é'.repeat(17) }).ssid.values).toEqual({ byteCount: 34 });
});

test.each([
  ['ssid', '', 'common:validation.required'],
  ['password', 'x'.repeat(7), 'wifi:validation.passwordLength'],
  ['password', 'x'.repeat(64), 'wifi:validation.passwordLength'],
  ['ip', '300.1.1.1', 'common:validation.ipAddress'],
  ['ip', '192.168.1.0', 'wifi:validation.reservedAddress'],
  ['ip', '192.168.1.255', 'wifi:validation.reservedAddress'],
  ['ip', '224.0.0.5', 'wifi:validation.reservedAddress'],
  ['mask', '255.0.255.0', 'wifi:validation.mask'],
  ['mask', '0.0.0.0', 'wifi:validation.mask'],
  ['mask', '255.255.255.254', 'wifi:validation.mask'],
  ['gateway', '192.168.2.1', 'wifi:validation.gatewaySubnet'],
  ['gateway', '192.168.1.90', 'wifi:validation.gatewayEqualsIp'],
  ['gateway', '192.168.1.255', 'wifi:validation.reservedAddress'],
])('%s %p is refused with %s', (name, text, expectedMessage) => {
  expect(listErrors({ [name]: text })[name]).toBe(expectedMessage);
});

test('the SSID and the password keep their spaces', () => {
  const credentials = { ssid: 'GTB ', password: ' pass word ' };

  expect(parseChanges(credentials)).toMatchObject(credentials);
});

test('a password typed earlier is not sent for an open network', () => {
  expect(parseChanges({ security: 'open' }).password).toBe('');
});

test('addresses are sent in canonical form', () => {
  expect(parseChanges({ ip: ' 192,168,001,090 ' }).addressing).toEqual({
    mode: 'static',
    ip: '192.168.1.90',
    mask: '255.255.255.0',
    gateway: '192.168.1.1',
  });
});

import { object } from 'yup';
import { createRuleSchema } from './createRuleSchema';
import { parseIpv4 } from './ipv4';
import { isHostAddress, isSameSubnet, isUsableMask } from './subnet';

const MAX_SSID_BYTES = 32;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 63;
const INVALID_ADDRESS_MESSAGE = 'common:validation.ipAddress';

export const INITIAL_WIFI_VALUES = {
  ssid: '',
  isHidden: false,
  security: 'wpa',
  password: '',
  mode: 'dhcp',
  ip: '',
  mask: '255.255.255.0',
  gateway: '',
};

// Each `find…Error` takes the form values and returns a message for its field, or null.

function findSsidError({ ssid = '' }) {
  if (ssid === '') return 'common:validation.required';
  const byteCount = new TextEncoder().encode(ssid).length;
  if (byteCount <= MAX_SSID_BYTES) return null;
  return { key: 'wifi:validation.ssidLength', values: { byteCount } };
}

function findPasswordError({ security, password = '' }) {
  const { length } = [...password];
  const isValid = length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
  return security === 'open' || isValid ? null : 'wifi:validation.passwordLength';
}

/** An address is null when its text is invalid, so that only its own field reports it. */
function parseAddresses({ ip = '', mask = '', gateway = '' }) {
  const parsedMask = parseIpv4(mask);
  return {
    ip: parseIpv4(ip),
    mask: parsedMask && isUsableMask(parsedMask) ? parsedMask : null,
    gateway: parseIpv4(gateway),
  };
}

function findHostError(address, mask) {
  if (!address) return INVALID_ADDRESS_MESSAGE;
  return mask && !isHostAddress(address, mask) ? 'wifi:validation.reservedAddress' : null;
}

function findIpError(values) {
  const { ip, mask } = parseAddresses(values);
  return findHostError(ip, mask);
}

function findMaskError(values) {
  return parseAddresses(values).mask ? null : 'wifi:validation.mask';
}

function findGatewayError(values) {
  const { ip, mask, gateway } = parseAddresses(values);
  if (ip && mask && gateway) {
    if (gateway === ip) return 'wifi:validation.gatewayEqualsIp';
    if (!isSameSubnet(ip, gateway, mask)) return 'wifi:validation.gatewaySubnet';
  }
  return findHostError(gateway, mask);
}

function createStaticFieldSchema(findError) {
  return createRuleSchema((values) => (values.mode === 'static' ? findError(values) : null));
}

export const wifiFormSchema = object({
  ssid: createRuleSchema(findSsidError),
  password: createRuleSchema(findPasswordError),
  ip: createStaticFieldSchema(findIpError),
  mask: createStaticFieldSchema(findMaskError),
  gateway: createStaticFieldSchema(findGatewayError),
});

/** Returns the parameters of `link.setWifi`. The SSID and the password stay exactly as typed. */
export function parseWifiForm(values) {
  const { ssid, security, password, mode } = values;
  return {
    ssid,
    password: security === 'open' ? '' : password,
    addressing: mode === 'static' ? { mode, ...parseAddresses(values) } : { mode },
  };
}

export function hasTypedInput({ ssid, isHidden, password, ip, gateway }) {
  return (isHidden && ssid !== '') || [password, ip, gateway].some((text) => text !== '');
}

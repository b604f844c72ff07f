import { encodeUtf8 } from '@services/deviceLink/messages';
import { isString } from '@services/deviceLink/predicates';
import { isIpv4 } from '@services/deviceLink/resultShapes';
import { fitItems } from './fitItems';
import { assertParams, assertRange, ProtocolError } from './ProtocolError';

function validateSettings({ ssid, password, addressing }) {
  assertParams(isString(ssid) && isString(password), 'ssid or password is not a string');
  assertRange('ssidByteCount', encodeUtf8(ssid).length, 1, 32);
  if (password !== '') assertRange('passwordLength', [...password].length, 8, 63);
  const { mode, ip, mask, gateway } = addressing ?? {};
  const isStatic = mode === 'static' && [ip, mask, gateway].every(isIpv4);
  assertParams(mode === 'dhcp' || isStatic, 'addressing is malformed');
}

/**
 * A controller's Wi-Fi interface. `wifiNetworks` is
 * `[{ ssid, rssi, security, password, isHidden, hasDhcp }]`, and DHCP assigns `dhcpIp`.
 */
export function createWifi({ wifiNetworks = [], dhcpIp = '192.168.1.87', joinDurationMs = 4_000 }) {
  let settings = null;
  let joinEndsAt;

  function findFailureReason() {
    const network = wifiNetworks.find(({ ssid }) => ssid === settings.ssid);
    if (!network) return 'networkNotFound';
    if (network.password !== settings.password) return 'wrongPassword';
    return settings.addressing.mode === 'dhcp' && !network.hasDhcp ? 'noAddress' : null;
  }

  function getWifiStatus() {
    const status = { ssid: settings?.ssid ?? null, ip: null, failureReason: null };
    if (!settings) return { state: 'idle', ...status };
    if (Date.now() < joinEndsAt) return { state: 'joining', ...status };
    const failureReason = findFailureReason();
    if (failureReason) return { state: 'failed', ...status, failureReason };
    const { mode, ip } = settings.addressing;
    return { state: 'joined', ...status, ip: mode === 'static' ? ip : dhcpIp };
  }

  function listWifiNetworks(params, { transport }) {
    const networks = wifiNetworks
      .filter(({ isHidden }) => !isHidden)
      .map(({ ssid, rssi, security }) => ({ ssid, rssi, security }))
      .sort((first, second) => second.rssi - first.rssi);
    return { networks: fitItems(networks, transport) };
  }

  function setWifi({ ssid, password, addressing }, { isEncrypted }) {
    if (!isEncrypted) throw new ProtocolError('writeRejected', 'The connection is not encrypted');
    validateSettings({ ssid, password, addressing });
    settings = { ssid, password, addressing };
    joinEndsAt = Date.now() + joinDurationMs;
    return {};
  }

  return {
    methods: { listWifiNetworks, setWifi, getWifiStatus },
    controls: { getWifiSettings: () => settings, getWifiStatus },
  };
}

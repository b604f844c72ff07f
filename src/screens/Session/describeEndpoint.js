import { formatAddress } from '@domain/devices';

/** The IP address of `device`, or the word Bluetooth, depending on the transport in use. */
export function describeEndpoint(t, device) {
  return device.transport === 'ip' ? formatAddress(device) : t('connection:transports.ble');
}

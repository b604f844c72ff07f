import { AppError } from '@domain/AppError';

async function findBleId({ linkFactory }, { serial }) {
  await linkFactory.requirePermission({ transport: 'ble' });
  const bleId = await linkFactory.getScanner().findBleId(serial);
  if (!bleId) {
    throw new AppError('notAdvertising', `No advertisement from serial=${serial}`, {
      details: { serial },
    });
  }
  return bleId;
}

/**
 * Makes `transport` the one in use and leaves the session idle, ready to connect. Scans for the
 * serial when the Bluetooth id is unknown; for IP, the address must be stored already.
 */
export async function switchTransport(runtime, deviceId, transport) {
  const { devices } = runtime.repositories;
  const device = devices.getRecord(deviceId);
  const bleId =
    transport === 'ble' && !device.bleId ? await findBleId(runtime, device) : device.bleId;
  await devices.saveDevice(deviceId, { transport, bleId });
  await runtime.sessions.getSession(deviceId).disconnectDevice();
}

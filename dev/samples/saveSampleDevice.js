import { getDefaultDeviceName } from '@domain/devices';
import { findModel } from '@manufacturer/models';

/** Stores the record of `simulatedDevice` as a first connection would. Resolves to its id. */
export async function saveSampleDevice(repositories, simulatedDevice, overrides = {}) {
  const { model, serial, bleId, ip, port, password } = simulatedDevice;
  const id = `sample-${serial}`;
  await repositories.devices.saveDevice(id, {
    id,
    name: getDefaultDeviceName(simulatedDevice),
    kind: findModel(model).kind,
    model,
    serial,
    transport: ip ? 'ip' : 'ble',
    bleId: bleId ?? null,
    ip: ip ?? null,
    port: port ?? 80,
    passwordSet: Boolean(password),
    firmware: '1.4.2',
    lastSeenAt: Date.now(),
    createdAt: Date.now(),
    ...overrides,
  });
  if (password) await repositories.passwords.savePassword(id, password);
  return id;
}

import { createTable } from './createTable';
import { hasShape } from './recordShapes';

const DEVICE_SHAPE = {
  id: 'string',
  name: 'string',
  kind: 'string',
  model: 'string',
  serial: 'string',
  transport: 'string',
};

export function selectDevices(devicesById) {
  return Object.values(devicesById)
    .filter(Boolean)
    .sort((first, second) => first.createdAt - second.createdAt);
}

export function createDeviceRepository(database) {
  const table = createTable(database, {
    recordType: 'device',
    defaultValue: null,
    isValid: (device) => hasShape(device, DEVICE_SHAPE),
  });

  return {
    ...table,
    findBySerial: (serial) =>
      Object.values(table.store.getState()).find((device) => device?.serial === serial),
    saveDevice: (id, changes) => table.updateRecord(id, (device) => ({ ...device, ...changes })),
  };
}

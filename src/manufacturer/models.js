export const MANUFACTURER_ID = 'ferrule';
export const PROTOCOL_VERSION = 1;

/** The Bluetooth services and, under each, the only models that may use it. */
export const SERVICES = [
  {
    kind: 'controller',
    uuid: '3de80001-09ce-44bc-959b-f06aeefd989d',
    models: [
      {
        model: 'FC-100',
        modelId: 0x0101,
        transports: ['ble', 'ip'],
        capabilities: ['variables', 'schedule', 'events', 'wifi'],
      },
      {
        model: 'FC-200',
        modelId: 0x0102,
        transports: ['ble', 'ip'],
        capabilities: ['variables', 'schedule', 'events'],
      },
      {
        model: 'FC-300',
        modelId: 0x0103,
        transports: ['ble', 'ip'],
        capabilities: ['variables', 'schedule', 'events', 'wifi'],
      },
      {
        model: 'FE-40',
        modelId: 0x0104,
        transports: ['ip'],
        capabilities: ['variables', 'events'],
      },
    ],
  },
  {
    kind: 'ioModule',
    uuid: '3de80002-09ce-44bc-959b-f06aeefd989d',
    models: [
      { model: 'IO-8', modelId: 0x0201, transports: ['ble'], capabilities: ['points'] },
      { model: 'IO-8DI', modelId: 0x0202, transports: ['ble'], capabilities: ['points'] },
      { model: 'IO-16', modelId: 0x0203, transports: ['ble'], capabilities: ['points'] },
      { model: 'IO-64E', modelId: 0x0204, transports: ['ble', 'ip'], capabilities: ['points'] },
    ],
  },
];

export const MODELS = SERVICES.flatMap(({ kind, uuid, models }) =>
  models.map((entry) => ({ ...entry, kind, serviceUuid: uuid })),
);

export function findModel(model) {
  return MODELS.find((entry) => entry.model === model);
}

export function hasCapability(model, capability) {
  return findModel(model)?.capabilities.includes(capability) ?? false;
}

export function hasTransport(model, transport) {
  return findModel(model)?.transports.includes(transport) ?? false;
}

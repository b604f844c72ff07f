import { createImpostors } from './createImpostors';
import { createSimulatedDevice } from './createSimulatedDevice';
import { createSite } from './createSite';
import { createDrift } from './valueSources';
import {
  createBoilerRoomEvents,
  createMeterEvents,
  SAMPLE_SCHEDULES,
  SAMPLE_WIFI_NETWORKS,
} from './sampleRecords';
import { BOILER_ROOM_VARIABLES, METER_VARIABLES } from './sampleVariables';

export const SAMPLE_PASSWORD = 'ferrule-demo';

export const SAMPLE_SERIALS = {
  airHandler: '1A2B3C4D',
  protectedModule: '1A2B4410',
  inputModule: '1A2B5093',
  chillers: '1A2B7702',
  boilerRoom: '00C42A17',
  newController: '00C41F20',
  wiredController: '00C43B08',
  meter: '00E10455',
};

function createChillerValues() {
  const values = { 57: 620, 58: 480, 59: 250, 63: 1_200 };
  for (const channel of [2, 3, 5, 8, 9, 13, 14, 18, 21, 26, 27, 30, 33]) values[channel] = 1;
  for (let index = 0; index < 8; index += 1) {
    values[41 + index] = createDrift(180 + 75 * index, 9, 70 + 11 * index);
    values[49 + index] = createDrift(720 + 130 * index, 18, 90 + 13 * index);
  }
  return values;
}

function createDeviceOptions() {
  const plantOptions = { variables: BOILER_ROOM_VARIABLES, schedules: SAMPLE_SCHEDULES };
  return {
    airHandler: {
      model: 'IO-16',
      description: 'Air handler',
      rssi: -48,
      wiring: { 1: 7 },
      faults: { 12: 'openLoop' },
      values: {
        2: 1,
        4: 1,
        9: 1,
        11: createDrift(500, 6, 45),
        13: createDrift(306, 3, 80),
        14: createDrift(1_130, 14, 60),
        15: 350,
      },
    },
    protectedModule: {
      model: 'IO-8',
      description: 'Module with a password',
      password: SAMPLE_PASSWORD,
      rssi: -63,
      values: { 1: 1, 5: createDrift(420, 8), 6: createDrift(980, 20), 7: 600 },
    },
    inputModule: {
      model: 'IO-8DI',
      description: 'Input module with a weak signal',
      rssi: -88,
      values: { 1: 1, 2: 1, 6: 1 },
    },
    chillers: {
      model: 'IO-64E',
      description: 'Chillers',
      ip: '192.168.1.61',
      rssi: -67,
      wiring: { 1: 25 },
      values: createChillerValues(),
    },
    boilerRoom: {
      ...plantOptions,
      model: 'FC-300',
      description: 'Boiler room',
      firmware: '3.2.0',
      ip: '192.168.1.50',
      dhcpIp: '192.168.1.86',
      rssi: -56,
      events: createBoilerRoomEvents(),
      wifiNetworks: SAMPLE_WIFI_NETWORKS,
    },
    newController: {
      model: 'FC-100',
      description: 'New controller, Wi-Fi not set up',
      firmware: '3.1.4',
      dhcpIp: '192.168.1.87',
      rssi: -59,
      wifiNetworks: SAMPLE_WIFI_NETWORKS,
    },
    wiredController: {
      ...plantOptions,
      model: 'FC-200',
      description: 'Wired controller with a password',
      firmware: '3.2.0',
      ip: '192.168.1.52',
      password: SAMPLE_PASSWORD,
      rssi: -76,
      eventCount: 12,
    },
    meter: {
      model: 'FE-40',
      description: 'Energy meter',
      firmware: '2.0.7',
      ip: '192.168.1.72',
      variables: METER_VARIABLES,
      events: createMeterEvents(),
    },
  };
}

/** A plant room with one device of every model, and every kind of impostor. */
export function createSampleSite() {
  const devices = Object.entries(createDeviceOptions()).map(([key, options]) =>
    createSimulatedDevice({ ...options, serial: SAMPLE_SERIALS[key] }),
  );
  // Out of Bluetooth range, and without an address until `reassignIp` gives it one.
  const spareModule = Object.assign(
    createSimulatedDevice({ model: 'IO-64E', serial: '1A2B7799', description: 'Another module' }),
    { bleId: null },
  );
  const site = createSite({ devices, impostors: createImpostors(), spareModule });
  return { ...site, wifiNetworks: SAMPLE_WIFI_NETWORKS };
}

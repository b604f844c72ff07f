import { createBleError } from './createBleError';
import { createFakeBleConnection } from './createFakeBleConnection';
import { createFakeBleScan } from './createFakeBleScan';
import { isBluetoothPowered } from './createPhoneState';

const ERROR_NAME_BY_STATE = {
  PoweredOff: 'bluetoothPoweredOff',
  Unauthorized: 'bluetoothUnauthorized',
};

function getAdapterState(phoneState) {
  if (!phoneState.hasBluetoothPermission) return 'Unauthorized';
  return isBluetoothPowered(phoneState) ? 'PoweredOn' : 'PoweredOff';
}

function addListener(listeners, entry) {
  listeners.add(entry);
  return { remove: () => listeners.delete(entry) };
}

/**
 * The part of react-native-ble-plx's BleManager that the app uses, over the peripherals of `site`.
 * `scanLog`, `isScanning`, `listConnectedIds` and `getListenerCount` are additions for tests.
 */
export function createFakeBleManager({
  site,
  phone,
  connectionIntervalMs = 8,
  advertisingIntervalMs = 100,
}) {
  const connections = new Map();
  const stateListeners = new Set();
  const disconnectListeners = new Set();
  const getState = () => getAdapterState(phone.getState());
  const scan = createFakeBleScan({ site, getAdapterError, advertisingIntervalMs });

  function getAdapterError() {
    return getState() === 'PoweredOn' ? undefined : createBleError(ERROR_NAME_BY_STATE[getState()]);
  }

  function getConnection(id) {
    if (!connections.has(id)) throw getAdapterError() ?? createBleError('deviceNotConnected');
    return connections.get(id);
  }

  /** As in the library, listeners also hear of the app's own cancel and of a failed attempt. */
  function endConnection(id, operationError) {
    const connection = getConnection(id);
    connections.delete(id);
    connection.unsubscribeFromDrop();
    connection.closeConnection(operationError);
    [...disconnectListeners]
      .filter((entry) => entry.id === id)
      .forEach(({ listener }) => listener(null, { id }));
  }

  phone.subscribe((phoneState, previousPhoneState) => {
    const state = getAdapterState(phoneState);
    if (state === getAdapterState(previousPhoneState)) return;
    [...stateListeners].forEach(({ listener }) => listener(state));
    if (state === 'PoweredOn') return;
    scan.stopDeviceScan();
    for (const id of connections.keys()) endConnection(id, getAdapterError());
  });

  function onStateChange(listener, emitCurrentState = false) {
    const entry = { listener };
    if (emitCurrentState) {
      Promise.resolve().then(() => stateListeners.has(entry) && listener(getState()));
    }
    return addListener(stateListeners, entry);
  }

  async function connectToDevice(id) {
    if (getAdapterError()) throw getAdapterError();
    const device = site.listPeripherals().find(({ bleId }) => bleId === id);
    if (!device) throw createBleError('deviceNotFound');
    if (connections.has(id)) throw createBleError('deviceAlreadyConnected');

    const connection = createFakeBleConnection({ device, connectionIntervalMs });
    const dropConnection = () => endConnection(id, createBleError('deviceDisconnected'));
    connections.set(id, {
      ...connection,
      unsubscribeFromDrop: device.subscribeToDrop(dropConnection),
    });
    await connection.waitForRadio();
    if (device.getMode() === 'unreachable') {
      dropConnection();
      throw createBleError('deviceDisconnected');
    }
    return { id };
  }

  function monitorCharacteristicForDevice(id, serviceUuid, uuid, listener) {
    try {
      return getConnection(id).monitorValue(serviceUuid, uuid, listener);
    } catch (error) {
      Promise.resolve().then(() => listener(error, null));
      return { remove() {} };
    }
  }

  const createAttributes = (uuids) => uuids.map((uuid) => ({ uuid }));

  return {
    ...scan,
    state: async () => getState(),
    onStateChange,
    connectToDevice,
    isDeviceConnected: async (id) => connections.has(id),
    async cancelDeviceConnection(id) {
      endConnection(id, createBleError('operationCancelled'));
      return { id };
    },
    onDeviceDisconnected: (id, listener) => addListener(disconnectListeners, { id, listener }),
    async discoverAllServicesAndCharacteristicsForDevice(id) {
      await getConnection(id).discoverServices();
      return { id };
    },
    servicesForDevice: async (id) => createAttributes(getConnection(id).listServices()),
    characteristicsForDevice: async (id, serviceUuid) =>
      createAttributes(getConnection(id).listCharacteristics(serviceUuid)),
    requestMTUForDevice: async (id, mtu) => ({ id, mtu: await getConnection(id).requestMtu(mtu) }),
    // The simulated interval stays as it is, as on iOS.
    async requestConnectionPriorityForDevice(id) {
      getConnection(id);
      return { id };
    },
    async writeCharacteristicWithResponseForDevice(id, serviceUuid, uuid, value) {
      await getConnection(id).writeValue(serviceUuid, uuid, value);
      return { uuid, value };
    },
    readCharacteristicForDevice: async (id, serviceUuid, uuid) => ({
      uuid,
      value: await getConnection(id).readValue(serviceUuid, uuid),
    }),
    monitorCharacteristicForDevice,

    listConnectedIds: () => [...connections.keys()],
    getListenerCount: () =>
      [...connections.values()].reduce(
        (count, connection) => count + connection.getMonitorCount(),
        stateListeners.size + disconnectListeners.size,
      ),
  };
}

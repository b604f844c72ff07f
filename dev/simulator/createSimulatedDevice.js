import { findModel, MANUFACTURER_ID, PROTOCOL_VERSION } from '@manufacturer/models';
import { isMethodSupported, METHODS } from '@services/deviceLink/protocol';
import { createBleId, createGattTable, encodeAdvertisement } from './bluetoothProfile';
import { createClock } from './createClock';
import { createEventLog } from './createEventLog';
import { createPoints } from './createPoints';
import { createRpcServer } from './createRpcServer';
import { createSchedules } from './createSchedules';
import { createVariables } from './createVariables';
import { createWifi } from './createWifi';
import { appendToLog } from './appendToLog';
import { ProtocolError } from './ProtocolError';

export const DEVICE_MODES = ['normal', 'slow', 'unreachable', 'refusing'];

/** Each returns some of `{ methods, controls, getStatus, reboot }`. */
const FEATURE_FACTORIES = {
  points: createPoints,
  variables: createVariables,
  schedule: createSchedules,
  events: createEventLog,
  wifi: createWifi,
};

/**
 * One device that implements docs/device-protocol.md. Its values derive from Date.now(), so it has
 * no timers. `options` also reaches the factory of each capability of `model`.
 *
 * `mtu: null` makes the MTU request fail. `identity` overrides what openSession reports.
 */
export function createSimulatedDevice(options) {
  const { model, serial, description = model, firmware = '1.4.2', rssi = -60, mtu = 185 } = options;
  const { kind, modelId, serviceUuid, transports, capabilities } = findModel(model);
  const identity = {
    manufacturer: MANUFACTURER_ID,
    model,
    serial,
    firmware,
    protocolVersion: PROTOCOL_VERSION,
    ...options.identity,
  };
  const features = capabilities.map((capability) => FEATURE_FACTORIES[capability](options));
  if (kind === 'controller') features.push(createClock());
  const mergeFeatures = (select) => Object.assign({}, ...features.map(select));
  const controls = mergeFeatures((feature) => feature.controls);
  const methods = {
    ...mergeFeatures((feature) => feature.methods),
    getStatus: () => mergeFeatures((feature) => feature.getStatus?.()),
  };

  const requestLog = [];
  const dropListeners = new Set();
  let mode = 'normal';
  let password = options.password ?? null;
  let wiredIp = options.ip ?? null;

  function executeMethod(method, params, connection) {
    if (
      !Object.hasOwn(METHODS, method) ||
      !isMethodSupported(method, model, connection.transport)
    ) {
      throw new ProtocolError('unknownMethod', `Unknown method=${method}`);
    }
    if (mode === 'refusing' && METHODS[method].isWrite) {
      throw new ProtocolError('writeRejected', 'Writes are locked');
    }
    return methods[method](params, connection);
  }

  const rpcServer = createRpcServer({
    identity,
    getPassword: () => password,
    executeMethod,
    onExecute: (request) => appendToLog(requestLog, request),
  });

  function dropBluetooth() {
    [...dropListeners].forEach((listener) => listener());
  }

  function handleHttpRequest({ method, path, body }) {
    if (method !== 'POST' || path !== '/rpc') return { status: 404, headers: {}, body: '' };
    return {
      status: 200,
      headers: { 'content-type': 'text/plain; charset=utf-8' },
      body: rpcServer.handleMessage(body, { transport: 'ip' }),
    };
  }

  const device = {
    model: identity.model,
    serial,
    kind,
    description,
    requestLog,
    get password() {
      return password;
    },
    get ip() {
      return controls.getWifiStatus?.().ip ?? wiredIp;
    },
    port: options.port ?? 80,
    handleHttpRequest,

    bleId: transports.includes('ble') ? createBleId(serial) : null,
    name: `${identity.model} ${serial}`,
    rssi,
    mtu,
    advertisement: encodeAdvertisement({ serviceUuid, modelId, ...identity }),
    gattTable: createGattTable(serviceUuid),
    /** What the user does with the pairing dialog: 'accept', 'refuse' or 'ignore'. */
    pairingResponse: 'accept',
    handleMessage: rpcServer.handleMessage,
    subscribeToDrop(listener) {
      dropListeners.add(listener);
      return () => dropListeners.delete(listener);
    },

    dropBluetooth,
    getMode: () => mode,
    setMode(nextMode) {
      if (!DEVICE_MODES.includes(nextMode)) throw new Error(`Unknown mode=${nextMode}`);
      mode = nextMode;
      if (mode === 'unreachable') dropBluetooth();
    },
    setPassword(nextPassword) {
      password = nextPassword ?? null;
    },
    setIp(nextIp) {
      wiredIp = nextIp;
    },
    reboot() {
      rpcServer.closeSessions();
      features.forEach((feature) => feature.reboot?.());
      dropBluetooth();
    },
  };
  return Object.assign(device, controls);
}

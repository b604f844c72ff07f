import { findModel, PROTOCOL_VERSION } from '@manufacturer/models';
import { createGattTable, encodeAdvertisement } from './bluetoothProfile';
import { createSimulatedDevice } from './createSimulatedDevice';
import { appendToLog } from './appendToLog';

const HEART_RATE_SERVICE_UUID = '0000180d-0000-1000-8000-00805f9b34fb';
const HTML_HEADERS = { 'content-type': 'text/html' };

/** An IO-16 that deviates in what it advertises, exposes over GATT, or reports in openSession. */
function createBleImpostor({ key, description, serial, advertised, identity, ...overrides }) {
  const device = createSimulatedDevice({
    model: 'IO-16',
    description,
    serial,
    identity,
    rssi: -74,
  });
  const advertisement = encodeAdvertisement({
    ...findModel('IO-16'),
    protocolVersion: PROTOCOL_VERSION,
    serial,
    ...advertised,
  });
  return Object.assign(device, { key, advertisement }, overrides);
}

/** A host that gives every POST the same kind of answer, and logs all that it receives. */
function createIpImpostor({ key, description, ip, createResponse }) {
  const requestLog = [];
  function handleHttpRequest({ body }) {
    const { id, method, params } = JSON.parse(body?.split('\n')[0] || '{}');
    appendToLog(requestLog, { method, params });
    return { status: 200, headers: HTML_HEADERS, body: '', ...createResponse(id) };
  }
  return { key, description, ip, port: 80, requestLog, handleHttpRequest, getMode: () => 'normal' };
}

const BLE_IMPOSTORS = [
  {
    key: 'foreignAdvertiser',
    description: 'Heart rate monitor named like a Ferrule module',
    serial: '2F000110',
    name: 'Ferrule IO-16',
    advertised: { serviceUuid: HEART_RATE_SERVICE_UUID },
    gattTable: { [HEART_RATE_SERVICE_UUID]: [] },
  },
  {
    key: 'wrongService',
    description: 'Controller model advertised under the I/O module service',
    serial: '2F000111',
    advertised: { modelId: findModel('FC-100').modelId },
    identity: { model: 'FC-100' },
  },
  {
    key: 'unknownModel',
    description: 'Ferrule module of a model that the app does not know',
    serial: '2F000112',
    advertised: { modelId: 0x02ff },
    identity: { model: 'IO-32X' },
  },
  {
    key: 'newerProtocol',
    description: 'Ferrule controller with a newer protocol version',
    serial: '2F000113',
    advertised: { ...findModel('FC-300'), protocolVersion: PROTOCOL_VERSION + 1 },
    identity: { model: 'FC-300', protocolVersion: PROTOCOL_VERSION + 1 },
    gattTable: createGattTable(findModel('FC-300').serviceUuid),
  },
  {
    key: 'serviceMissing',
    description: 'Valid advertisement, but no Ferrule GATT service',
    serial: '2F000114',
    advertised: findModel('IO-8'),
    gattTable: { [HEART_RATE_SERVICE_UUID]: [] },
  },
  {
    key: 'modelServiceMismatch',
    description: 'Advertises an I/O module, then reports a controller model',
    serial: '2F000115',
    advertised: findModel('IO-8'),
    identity: { model: 'FC-200' },
  },
];

const IP_IMPOSTORS = [
  {
    key: 'routerPage',
    description: 'Router sign-in page',
    ip: '192.168.1.1',
    createResponse: () => ({ body: '<!doctype html><title>Router</title><h1>Sign in</h1>' }),
  },
  {
    key: 'unauthorizedHost',
    description: 'Camera that answers 401',
    ip: '192.168.1.20',
    createResponse: () => ({ status: 401, headers: { 'www-authenticate': 'Basic realm="cam"' } }),
  },
  {
    key: 'notFoundHost',
    description: 'Printer that answers 404',
    ip: '192.168.1.21',
    createResponse: () => ({ status: 404, body: '<h1>Not found</h1>' }),
  },
  {
    key: 'redirectHost',
    description: 'Gateway that redirects to the boiler room controller',
    ip: '192.168.1.22',
    createResponse: () => ({ status: 307, headers: { location: 'http://192.168.1.50/rpc' } }),
  },
  {
    key: 'otherVendor',
    description: 'RPC server of another vendor',
    ip: '192.168.1.23',
    createResponse: (id) => ({
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ id, result: { manufacturer: 'other', model: 'IO-64E' } }),
    }),
  },
];

/** One peer for each way in which something can pass for a supported Ferrule device. */
export function createImpostors() {
  return [...BLE_IMPOSTORS.map(createBleImpostor), ...IP_IMPOSTORS.map(createIpImpostor)];
}

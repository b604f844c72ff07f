import { hasCapability } from '@manufacturer/models';

export const REQUEST_TIMEOUT_MS = 5_000;
export const SETUP_TIMEOUT_MS = 15_000;
export const PAIRING_TIMEOUT_MS = 30_000;
export const RETRANSMISSION_DELAY_MS = 1_000;

export const MAX_MESSAGE_BYTES = { ble: 4_096, ip: 256 * 1_024 };
export const MAX_REFS_PER_REQUEST = 16;
export const MAX_EVENTS_PER_PAGE = 200;

export const DEFAULT_MTU = 23;
export const MAX_MTU = 517;

export const CHARACTERISTIC_UUIDS = {
  request: '3de80101-09ce-44bc-959b-f06aeefd989d',
  response: '3de80102-09ce-44bc-959b-f06aeefd989d',
  pairing: '3de80103-09ce-44bc-959b-f06aeefd989d',
};

/** A method without `capability` exists on every model; one without `transport`, on both. */
export const METHODS = {
  getStatus: {},
  listPoints: { capability: 'points' },
  readPoints: { capability: 'points' },
  forceOutput: { capability: 'points', isWrite: true },
  releaseOutput: { capability: 'points', isWrite: true },
  listVariables: { capability: 'variables' },
  readVariables: { capability: 'variables' },
  readSchedule: { capability: 'schedule', transport: 'ip' },
  writeSchedule: { capability: 'schedule', transport: 'ip', isWrite: true },
  readEvents: { capability: 'events', transport: 'ip' },
  acknowledgeEvent: { capability: 'events', transport: 'ip', isWrite: true },
  listWifiNetworks: { capability: 'wifi', transport: 'ble' },
  setWifi: { capability: 'wifi', transport: 'ble', isWrite: true, requiresPairing: true },
  getWifiStatus: { capability: 'wifi', transport: 'ble' },
};

export function isMethodSupported(method, model, transportType) {
  const { capability, transport = transportType } = METHODS[method];
  return transport === transportType && (!capability || hasCapability(model, capability));
}

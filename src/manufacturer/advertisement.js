import { toByteArray } from 'base64-js';
import { MODELS, PROTOCOL_VERSION, SERVICES } from './models';

/** protocolVersion u8 | modelId u16 | serial u32, big-endian. */
const SERVICE_DATA_BYTES = 7;
const BASE64_PATTERN = /^([A-Za-z0-9+/]{4})*([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/;
const FOREIGN = { supportStatus: 'foreign' };

function parseServiceData(kind, base64Data) {
  if (typeof base64Data !== 'string' || !BASE64_PATTERN.test(base64Data)) return FOREIGN;
  const bytes = toByteArray(base64Data);
  if (bytes.length < SERVICE_DATA_BYTES) return FOREIGN;

  const view = new DataView(bytes.buffer);
  const protocolVersion = view.getUint8(0);
  const modelId = view.getUint16(1);
  const serial = view.getUint32(3).toString(16).toUpperCase().padStart(8, '0');

  if (protocolVersion < PROTOCOL_VERSION) return FOREIGN;
  if (protocolVersion > PROTOCOL_VERSION) {
    return { supportStatus: 'unsupported', reason: 'newerProtocol', kind, serial };
  }
  const entry = MODELS.find((candidate) => candidate.modelId === modelId);
  if (!entry) return { supportStatus: 'unsupported', reason: 'unknownModel', kind, serial };
  if (entry.kind !== kind || !entry.transports.includes('ble')) return FOREIGN;
  return { supportStatus: 'supported', model: entry.model, kind, serial };
}

/**
 * Classifies a scan result as `supported`, `unsupported` (with a `reason`), `foreign`, or `pending`
 * until its scan response arrives. The advertised name is not an input: it proves nothing.
 */
export function parseAdvertisement({ serviceUUIDs, serviceData }) {
  const advertisedUuids = (serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase());
  const services = SERVICES.filter(({ uuid }) => advertisedUuids.includes(uuid));
  if (services.length === 0) return FOREIGN;

  for (const [dataUuid, base64Data] of Object.entries(serviceData ?? {})) {
    const service = services.find(({ uuid }) => uuid === dataUuid.toLowerCase());
    if (service) return parseServiceData(service.kind, base64Data);
  }
  return { supportStatus: 'pending', kind: services[0].kind };
}

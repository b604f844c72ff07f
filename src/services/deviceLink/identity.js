import { findModel, MANUFACTURER_ID, PROTOCOL_VERSION } from '@manufacturer/models';
import { DeviceLinkError } from './DeviceLinkError';
import { isBoolean, isInteger, isString, matchOneOf, matchPattern, matchShape } from './predicates';

const isSessionResult = matchShape({
  sessionId: matchPattern(/^[0-9a-f]{16}$/i),
  model: isString,
  serial: matchPattern(/^[0-9A-F]{8}$/),
  firmware: isString,
  protocolVersion: matchOneOf([PROTOCOL_VERSION]),
  passwordRequired: isBoolean,
});

const createForeignError = (reason, message) =>
  new DeviceLinkError('foreignDevice', message, { reason });

const createUnsupportedError = (reason, message) =>
  new DeviceLinkError('unsupportedDevice', message, { reason });

/**
 * Returns `{ model, serial, firmware, kind }` from an openSession result, or throws. `result` is
 * undefined when the peer did not answer with one; `serviceUuid` is set on Bluetooth only.
 */
export function verifyIdentity(result, { transportType, serviceUuid, expectedSerial }) {
  if (result?.manufacturer !== MANUFACTURER_ID) {
    throw createForeignError('notFerrule', `The peer is not manufacturer=${MANUFACTURER_ID}`);
  }
  const { model, serial, firmware, protocolVersion } = result;
  if (isInteger(protocolVersion) && protocolVersion > PROTOCOL_VERSION) {
    throw createUnsupportedError('newerProtocol', `Unknown protocolVersion=${protocolVersion}`);
  }
  if (!isSessionResult(result)) {
    throw createForeignError('notFerrule', 'The openSession result is malformed');
  }

  const entry = findModel(model);
  if (!entry) throw createUnsupportedError('unknownModel', `Unknown model of serial=${serial}`);
  const isUnderOwnService = transportType !== 'ble' || entry.serviceUuid === serviceUuid;
  if (!isUnderOwnService || !entry.transports.includes(transportType)) {
    const message = `model=${model} does not use this service on transport=${transportType}`;
    throw createForeignError('modelServiceMismatch', message);
  }

  if (expectedSerial && serial !== expectedSerial) {
    const message = `serial=${serial} differs from expectedSerial=${expectedSerial}`;
    throw new DeviceLinkError('serialMismatch', message, { expectedSerial, actualSerial: serial });
  }
  return { model, serial, firmware, kind: entry.kind };
}

import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { DeviceLinkError } from './DeviceLinkError';
import { isObject, isString } from './predicates';

export function encodeUtf8(text) {
  return new TextEncoder().encode(text);
}

export function computeSignature(jsonLine, password) {
  return bytesToHex(hmac(sha256, encodeUtf8(password), encodeUtf8(jsonLine)));
}

/** Serializes `request`, followed by its signature when `password` is set. */
export function encodeRequest(request, password) {
  const jsonLine = JSON.stringify(request);
  return password ? `${jsonLine}\n${computeSignature(jsonLine, password)}` : jsonLine;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns `{ result }` or `{ deviceCode }`; throws unless `text` answers request `expectedId`. */
export function decodeResponse(text, expectedId) {
  const response = parseJson(text);
  if (response?.id === expectedId) {
    const { result, error } = response;
    if (isString(error?.code)) return { deviceCode: error.code };
    if (isObject(result) && !error) return { result };
  }
  throw new DeviceLinkError('invalidResponse', `The message is not a response to id=${expectedId}`);
}

export function createRefusalError({ method, deviceCode, hasPassword }) {
  const message = `The device refused method=${method}`;
  if (deviceCode === 'unauthorized') {
    const reason = hasPassword ? 'passwordWrong' : 'passwordMissing';
    return new DeviceLinkError('unauthorized', message, { reason });
  }
  if (deviceCode === 'revisionConflict') return new DeviceLinkError('conflict', message);
  return new DeviceLinkError('rejected', message, { deviceCode });
}

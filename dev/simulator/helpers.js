import { encodeUtf8 } from '@services/deviceLink/messages';
import { MAX_MESSAGE_BYTES, REQUEST_TIMEOUT_MS } from '@services/deviceLink/protocol';

const MAX_LOG_LENGTH = 1_000;
/** Room for a response's id and for the properties that surround its list. */
const ENVELOPE_BYTES = 200;
const SLOW_RESPONSE_DELAY_MS = REQUEST_TIMEOUT_MS + 1_000;

/** Appends `entry` and drops the oldest one, so that a long simulation does not grow the heap. */
export function appendToLog(log, entry) {
  log.push(entry);
  if (log.length > MAX_LOG_LENGTH) log.shift();
}

export function createRandomHex(digitCount) {
  const createDigit = () => Math.floor(Math.random() * 16).toString(16);
  return Array.from({ length: digitCount }, createDigit).join('');
}

/** Returns the leading `items` that fit in one response on `transport`. */
export function fitItems(items, transport) {
  let remainingBytes = MAX_MESSAGE_BYTES[transport] - ENVELOPE_BYTES;
  const overflowIndex = items.findIndex((item) => {
    remainingBytes -= encodeUtf8(JSON.stringify(item)).length + 1;
    return remainingBytes < 0;
  });
  return overflowIndex === -1 ? items : items.slice(0, overflowIndex);
}

/** Returns a function of the clock that moves within `center` ± `amplitude`, without a timer. */
export function createDrift(center, amplitude, periodSeconds = 120) {
  return () => {
    const angle = (2 * Math.PI * Date.now()) / (periodSeconds * 1_000) + center;
    return center + amplitude * (0.8 * Math.sin(angle) + 0.2 * Math.sin(5.3 * angle));
  };
}

/** A source is a constant or a function that returns the current value. */
export function readSource(source) {
  return typeof source === 'function' ? source() : source;
}

export function getResponseDelayMs(device) {
  return device.getMode() === 'slow' ? SLOW_RESPONSE_DELAY_MS : 0;
}

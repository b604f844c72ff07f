import { REQUEST_TIMEOUT_MS } from '@services/deviceLink/protocol';

const SLOW_RESPONSE_DELAY_MS = REQUEST_TIMEOUT_MS + 1_000;

export function getResponseDelayMs(device) {
  return device.getMode() === 'slow' ? SLOW_RESPONSE_DELAY_MS : 0;
}

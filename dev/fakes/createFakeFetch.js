import { appendToLog } from '@dev/simulator/appendToLog';
import { getResponseDelayMs } from '@dev/simulator/getResponseDelayMs';
import { isWifiConnected } from './createPhoneState';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3})$/;

/** Like expo/fetch, an abort rejects with a plain Error. */
function waitForResponse(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    function handleAbort() {
      clearTimeout(timer);
      reject(new Error('The request was aborted'));
    }
    signal?.addEventListener('abort', handleAbort);
  });
}

/**
 * A fetch that answers the addresses of `site` in process. Only loopback URLs reach the real fetch,
 * so that neither development nor a test can contact a real network. A request is executed when it
 * is sent and answered after `latencyMs`, so an abort never undoes it.
 */
export function createFakeFetch({ site, phone, latencyMs = 20 }) {
  const requestLog = [];
  const isReachable = (host) =>
    isWifiConnected(phone.getState()) && host !== undefined && host.getMode() !== 'unreachable';

  async function fakeFetch(url, options = {}) {
    const { method = 'GET', body, signal, redirect = 'follow' } = options;
    if (signal?.aborted) throw new Error('The request was aborted');
    appendToLog(requestLog, String(url));
    const { hostname, port, pathname } = new URL(url);
    if (LOOPBACK_HOST_PATTERN.test(hostname) && isWifiConnected(phone.getState())) {
      return fetch(url, { ...options, redirect: 'manual' });
    }

    const host = site.findHost(hostname, Number(port || 80));
    const response = isReachable(host) && host.handleHttpRequest({ method, path: pathname, body });
    await waitForResponse(latencyMs + (response ? getResponseDelayMs(host) : 0), signal);
    if (!response || !isReachable(host)) throw new TypeError('Network request failed');

    const { status, headers } = response;
    if (headers.location && redirect === 'follow') return fakeFetch(headers.location, options);
    return {
      status,
      ok: status === 200,
      headers: { get: (name) => headers[name.toLowerCase()] ?? null },
      text: async () => response.body,
    };
  }

  return Object.assign(fakeFetch, { requestLog });
}

import { DeviceLinkError } from './DeviceLinkError';
import { encodeUtf8 } from './messages';
import { MAX_MESSAGE_BYTES } from './protocol';

function assertBodySize(byteCount) {
  if (byteCount > MAX_MESSAGE_BYTES.ip) {
    throw new DeviceLinkError('invalidResponse', `The body has byteCount=${byteCount}`);
  }
}

/** Moves one message per POST. It keeps no connection, so `open` and `close` have nothing to do. */
export function createHttpTransport({ fetch, ip, port = 80 }) {
  const url = `http://${ip}:${port}/rpc`;

  async function postMessage(message, signal) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'text/plain; charset=utf-8' },
      body: message,
      redirect: 'manual',
      credentials: 'omit',
      signal,
    });
    if (response.status !== 200) {
      throw new DeviceLinkError('invalidResponse', `${url} answered status=${response.status}`);
    }
    assertBodySize(Number(response.headers.get('content-length')));
    const body = await response.text();
    assertBodySize(encodeUtf8(body).length);
    return body;
  }

  async function exchange(message, { signal }) {
    try {
      return await postMessage(message, signal);
    } catch (error) {
      if (error instanceof DeviceLinkError) throw error;
      throw new DeviceLinkError('unreachable', `The request to ${url} failed`);
    }
  }

  return { type: 'ip', open() {}, exchange, close() {} };
}

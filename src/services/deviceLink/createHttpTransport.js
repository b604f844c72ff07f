import { DeviceLinkError } from './DeviceLinkError';
import { encodeUtf8 } from './messages';
import { MAX_MESSAGE_BYTES } from './protocol';

/** `text()` can drop a leading byte order mark, which Content-Length counts. */
const BYTE_ORDER_MARK_BYTES = 3;

function assertBodySize(byteCount) {
  if (byteCount > MAX_MESSAGE_BYTES.ip) {
    throw new DeviceLinkError('invalidResponse', `The body has byteCount=${byteCount}`);
  }
}

/** On Android, `text()` resolves with the part received when the connection drops in mid-body. */
function assertBodyComplete(byteCount, headers) {
  // The Content-Length of a compressed body is not that of its text.
  if (headers.get('content-encoding')) return;
  if (byteCount + BYTE_ORDER_MARK_BYTES < Number(headers.get('content-length'))) {
    throw new DeviceLinkError('unreachable', `The body ended after byteCount=${byteCount}`);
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
    const byteCount = encodeUtf8(body).length;
    assertBodySize(byteCount);
    assertBodyComplete(byteCount, response.headers);
    return body;
  }

  async function exchangeMessage(message, { signal }) {
    try {
      return await postMessage(message, signal);
    } catch (error) {
      if (error instanceof DeviceLinkError) throw error;
      throw new DeviceLinkError('unreachable', `The request to ${url} failed`);
    }
  }

  return { type: 'ip', openConnection() {}, exchangeMessage, closeConnection() {} };
}

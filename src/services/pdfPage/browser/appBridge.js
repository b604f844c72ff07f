import { toByteArray } from 'base64-js';

export function sendMessage(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function requestChunk(offset) {
  return new Promise((resolve) => {
    // On Android, react-native-webview dispatches messages on `document`.
    document.addEventListener('message', ({ data }) => resolve(JSON.parse(data)), { once: true });
    sendMessage({ type: 'read', offset });
  });
}

export async function receivePdfBytes() {
  let bytes;
  let offset = 0;
  do {
    const { sizeBytes, base64 } = await requestChunk(offset);
    const chunk = toByteArray(base64);
    if (chunk.length === 0) throw new Error(`No data at offset=${offset}`);
    bytes ??= new Uint8Array(sizeBytes);
    bytes.set(chunk, offset);
    offset += chunk.length;
  } while (offset < bytes.length);
  return bytes;
}

import { fromByteArray } from 'base64-js';

// Each chunk crosses to the WebView as one string.
export const CHUNK_BYTES = 512 * 1024;

/**
 * The app's side of the pdf.js page. The page sends `{ type: 'read', offset }` until it has the
 * whole file at `path`, then `{ type: 'loaded' }` or `{ type: 'failed' }`.
 */
export async function handlePageMessage(text, { fileReader, path, postMessage, onLoad, onError }) {
  try {
    const { type, offset } = JSON.parse(text);
    if (type === 'loaded') onLoad();
    if (type === 'failed') onError();
    if (type === 'read') {
      const sizeBytes = await fileReader.getSize(path);
      const base64 = fromByteArray(await fileReader.readRange(path, offset, CHUNK_BYTES));
      postMessage(JSON.stringify({ sizeBytes, base64 }));
    }
  } catch {
    onError();
  }
}

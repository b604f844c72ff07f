import { AppError } from '@domain/AppError';
import {
  hasPdfEndMarker,
  hasPdfHeader,
  MAX_DOCUMENT_BYTES,
  PDF_MARKER_RANGE_BYTES,
} from '@domain/documents';

export const STALL_TIMEOUT_MS = 20_000;

/** Aborts `abortController` itself when the transfer stalls or exceeds the size limit. */
async function receiveFile({ downloader }, { document, path, abortController, onProgress }) {
  let expectedBytes = document.sizeBytes;
  let abortCause;
  let stallTimer;

  function abortTransfer(code, message) {
    abortCause ??= new AppError(code, `${message} for url=${document.url}`);
    abortController.abort();
  }

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      () => abortTransfer('stalled', `No data within ${STALL_TIMEOUT_MS} ms`),
      STALL_TIMEOUT_MS,
    );
  }

  // `totalBytes` is -1 when the server sends no Content-Length.
  function handleProgress({ bytesWritten, totalBytes }) {
    restartStallTimer();
    expectedBytes = Math.max(totalBytes > 0 ? totalBytes : document.sizeBytes, bytesWritten);
    if (expectedBytes > MAX_DOCUMENT_BYTES) {
      abortTransfer('tooLarge', `expectedBytes=${expectedBytes} exceeds ${MAX_DOCUMENT_BYTES}`);
    } else {
      onProgress(bytesWritten / expectedBytes);
    }
  }

  restartStallTimer();
  try {
    const { signal } = abortController;
    await downloader.downloadFile({ url: document.url, path, signal, onProgress: handleProgress });
  } catch (error) {
    // The platforms report a full disk only as localized text, so the free space decides.
    if (!abortCause && downloader.getFreeByteCount() < expectedBytes) {
      throw new AppError('storageFailed', `No space for ${expectedBytes} bytes`, { cause: error });
    }
    throw abortCause ?? error;
  } finally {
    clearTimeout(stallTimer);
  }
  if (abortCause) throw abortCause;
}

/** Rejects a captive portal's page, and a PDF that was cut without a transport error. */
async function verifyPdf({ fileReader }, path) {
  const sizeBytes = await fileReader.getSize(path);
  const readMarkerRange = (offset) => fileReader.readRange(path, offset, PDF_MARKER_RANGE_BYTES);
  if (!hasPdfHeader(await readMarkerRange(0))) {
    throw new AppError('notPdf', `No PDF header in path=${path}`);
  }
  if (!hasPdfEndMarker(await readMarkerRange(Math.max(0, sizeBytes - PDF_MARKER_RANGE_BYTES)))) {
    throw new AppError('interrupted', `No PDF end marker in path=${path}`);
  }
  return sizeBytes;
}

/**
 * Downloads `request.document` to `request.path` and resolves to its size. Rejects with the code
 * insecureUrl, httpStatus, interrupted, stalled, tooLarge, notPdf or storageFailed.
 */
export async function transferPdf(services, request) {
  const { url } = request.document;
  if (!url.startsWith('https://')) throw new AppError('insecureUrl', `url=${url} is not HTTPS`);
  await receiveFile(services, request);
  return verifyPdf(services, request.path);
}

import { createStore } from 'zustand/vanilla';
import { AppError } from '@domain/AppError';
import { DOCUMENTS } from '@manufacturer/productCatalog';

export const SERVER_MODES = [
  'normal',
  'unknownLength',
  'errorStatus',
  'captivePortal',
  'cut',
  'truncated',
  'stalled',
  'oversized',
];
const STEP_COUNT = 10;
const STEP_MS = 100;
export const DOWNLOAD_MS = STEP_COUNT * STEP_MS;
const FREE_BYTES = 8_000_000_000;
const OVERSIZED_BYTES = 250_000_000;
const PORTAL_HTML = '<!doctype html><title>Guest Wi-Fi</title><p>Sign in to continue.</p>';

async function createResponse(url, mode) {
  const document = DOCUMENTS.find((entry) => entry.url === url);
  if (!document || mode === 'errorStatus') {
    const details = { status: document ? 503 : 404 };
    throw new AppError('httpStatus', `status=${details.status} for url=${url}`, { details });
  }
  if (mode === 'captivePortal') {
    return { body: new TextEncoder().encode(PORTAL_HTML), totalBytes: -1 };
  }

  // Loaded on first use: pdf-lib would otherwise slow the start of every test.
  const { createSampleDocument } = require('@dev/samples/createSampleDocument');
  const body = await createSampleDocument(document);
  if (mode === 'truncated') return { body: body.slice(0, body.length / 2), totalBytes: -1 };
  const announcedBytesByMode = { unknownLength: -1, oversized: OVERSIZED_BYTES };
  return { body, totalBytes: announcedBytesByMode[mode] ?? body.length };
}

/**
 * The `downloader` service and the documentation host behind it, both in process.
 * `documentationServer.requestLog` lists every requested URL, and its `store` holds the `mode`.
 */
export function createFakeDownloader({ files, phone }) {
  const store = createStore(() => ({ mode: 'normal' }));
  const requestLog = [];

  async function downloadFile({ url, path, signal, onProgress }) {
    requestLog.push(url);
    const { mode } = store.getState();
    const createError = (code) => new AppError(code, `Cannot download url=${url}`);
    const { body, totalBytes } = await createResponse(url, mode);

    let stepCount = 0;
    while (stepCount < STEP_COUNT) {
      await new Promise((resolve) => setTimeout(resolve, STEP_MS));
      const { isAirplaneMode, isDiskFull } = phone.getState();
      const isHalfway = stepCount === STEP_COUNT / 2;
      if (signal.aborted) throw createError('cancelled');
      if (isAirplaneMode || isDiskFull || (isHalfway && mode === 'cut')) {
        throw createError('interrupted');
      }
      if (isHalfway && mode === 'stalled') continue;

      stepCount += 1;
      const bytesWritten = Math.ceil((body.length * stepCount) / STEP_COUNT);
      await files.writeBytes(path, body.slice(0, bytesWritten));
      onProgress({ bytesWritten, totalBytes });
    }
  }

  return {
    downloader: {
      downloadFile,
      getFreeByteCount: () => (phone.getState().isDiskFull ? 0 : FREE_BYTES),
    },
    documentationServer: { requestLog, store },
  };
}

import { fetch } from 'expo/fetch';
import { Paths } from 'expo-file-system';
import { AppError } from '@domain/AppError';
import { prepareFile } from './files';

// A chunk can be as small as 8 KB, and each progress report renders.
const PROGRESS_INTERVAL_MS = 100;

async function writeBody(response, path, onProgress) {
  const totalBytes = Number(response.headers.get('content-length') ?? -1);
  const reader = response.body.getReader();
  const file = prepareFile(path);
  file.create({ overwrite: true });
  const handle = file.open();
  let bytesWritten = 0;
  let reportedAt = 0;
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      handle.writeBytes(chunk.value);
      bytesWritten += chunk.value.length;
      if (Date.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
        reportedAt = Date.now();
        onProgress({ bytesWritten, totalBytes });
      }
    }
    onProgress({ bytesWritten, totalBytes });
  } finally {
    handle.close();
  }
}

/**
 * Not File.downloadFileAsync: it follows every redirect, to any host, and on Android also to HTTP,
 * which the app allows for the sake of its devices.
 */
async function receiveFile({ url, path, signal, onProgress }) {
  const response = await fetch(url, { redirect: 'manual', credentials: 'omit', signal });
  const { status } = response;
  if (status !== 200) {
    throw new AppError('httpStatus', `url=${url} answered status=${status}`, {
      details: { status },
    });
  }
  await writeBody(response, path, onProgress);
}

export const downloader = {
  /**
   * Rejects with the code cancelled, httpStatus or interrupted, and can leave a partial file.
   * `onProgress` receives a `totalBytes` of -1 when the server announces no length.
   */
  async downloadFile({ url, path, signal, onProgress }) {
    // Ends the native transfer, which would otherwise continue after a failed write.
    const transfer = new AbortController();
    try {
      await receiveFile({
        url,
        path,
        signal: AbortSignal.any([signal, transfer.signal]),
        onProgress,
      });
    } catch (cause) {
      transfer.abort();
      if (cause instanceof AppError) throw cause;
      const code = signal.aborted ? 'cancelled' : 'interrupted';
      throw new AppError(code, `Cannot download url=${url}`, { cause });
    }
  },
  getFreeByteCount: () => Paths.availableDiskSpace,
};

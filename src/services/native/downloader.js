import { File, Paths } from 'expo-file-system';
import { AppError } from '@domain/AppError';
import { files } from './files';

// The status is only in the message: "has status 404" on iOS, "has status: 404" on Android.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

function toDownloadError(cause, url) {
  const message = `Cannot download url=${url}`;
  if (cause.name === 'AbortError') return new AppError('cancelled', message, { cause });
  const status = HTTP_STATUS_PATTERN.exec(cause.message)?.[1];
  return status
    ? new AppError('httpStatus', message, { cause, details: { status: Number(status) } })
    : new AppError('interrupted', message, { cause });
}

export const downloader = {
  /** Rejects with the code cancelled, httpStatus or interrupted, and can leave a partial file. */
  async downloadFile({ url, path, signal, onProgress }) {
    try {
      const file = new File(files.getUri(path));
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await File.downloadFileAsync(url, file, { idempotent: true, signal, onProgress });
    } catch (cause) {
      throw toDownloadError(cause, url);
    }
  },
  getFreeByteCount: () => Paths.availableDiskSpace,
};

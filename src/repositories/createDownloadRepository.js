import { createTable } from './createTable';
import { isArrayOfShape } from './recordShapes';

export const DOWNLOADS_ID = 'all';

// A copy of the catalog's entry, so that a download outlives its removal from the catalog.
const DOWNLOAD_SHAPE = {
  id: 'string',
  productCode: 'string',
  title: 'string',
  lang: 'string',
  sizeBytes: 'number',
  localPath: 'string',
  downloadedAt: 'number',
};

/** The downloaded documents, newest first, in one record. */
export function createDownloadRepository(database) {
  const table = createTable(database, {
    recordType: 'downloads',
    defaultValue: [],
    isValid: (downloads) => isArrayOfShape(downloads, DOWNLOAD_SHAPE),
  });

  function addDownload(download) {
    return table.updateRecord(DOWNLOADS_ID, (downloads) => [
      download,
      ...downloads.filter(({ id }) => id !== download.id),
    ]);
  }

  /** For a download whose file is gone: it leaves the list even when the write fails. */
  function removeDownload(download) {
    return table.updateCache(DOWNLOADS_ID, (downloads) =>
      downloads.filter((entry) => entry !== download),
    );
  }

  return {
    store: table.store,
    loadRecord: () => table.loadRecord(DOWNLOADS_ID),
    addDownload,
    removeDownload,
  };
}

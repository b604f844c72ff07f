import { transferPdf } from './transferPdf';

const DOCUMENT_DIRECTORY = 'documents';
const PARTIAL_DIRECTORY = 'documents/partial';

// `runtime.transferStore` maps a document id to `{ document, abortController, progress, error }`
// while its download runs, and after a failure until the next attempt.

function updateTransfer({ transferStore }, id, changes) {
  transferStore.setState((transfers) => ({ [id]: { ...transfers[id], ...changes } }));
}

function removeTransfer({ transferStore }, id) {
  transferStore.setState(({ [id]: removedTransfer, ...otherTransfers }) => otherTransfers, true);
}

/** Never rejects: a failure leaves no file, and is published as the `error` of the transfer. */
export async function downloadDocument(runtime, document) {
  const { services, repositories, transferStore } = runtime;
  const { files } = services;
  const { id } = document;
  const previousTransfer = transferStore.getState()[id];
  if (previousTransfer && !previousTransfer.error) return;

  const partialPath = `${PARTIAL_DIRECTORY}/${id}.part`;
  const localPath = `${DOCUMENT_DIRECTORY}/${id}.pdf`;
  const abortController = new AbortController();
  updateTransfer(runtime, id, { document, abortController, progress: 0, error: null });

  try {
    const sizeBytes = await transferPdf(services, {
      document,
      path: partialPath,
      abortController,
      onProgress: (progress) => updateTransfer(runtime, id, { progress }),
    });
    await files.importFile(files.getUri(partialPath), localPath);
    await repositories.downloads.addDownload({
      ...document,
      sizeBytes,
      localPath,
      downloadedAt: Date.now(),
    });
    removeTransfer(runtime, id);
  } catch (error) {
    await Promise.allSettled([files.deleteFile(partialPath), files.deleteFile(localPath)]);
    if (error.code === 'cancelled') removeTransfer(runtime, id);
    else updateTransfer(runtime, id, { error });
  }
}

/** Stops a running download, or dismisses a failed one. */
export function cancelDownload(runtime, id) {
  const transfer = runtime.transferStore.getState()[id];
  if (transfer?.error) removeTransfer(runtime, id);
  else transfer?.abortController.abort();
}

export function cancelAllDownloads(runtime) {
  Object.keys(runtime.transferStore.getState()).forEach((id) => cancelDownload(runtime, id));
}

export async function deleteDownload({ services, repositories }, download) {
  await services.files.deleteFile(download.localPath);
  await repositories.downloads.removeDownload(download);
}

/** Removes the record of each download whose file has disappeared. */
export async function pruneMissingDownloads({ services, repositories }) {
  for (const download of await repositories.downloads.loadRecord()) {
    if (!(await services.files.hasFile(download.localPath))) {
      await repositories.downloads.removeDownload(download);
    }
  }
}

export function deletePartialDownloads({ services }) {
  return services.files.deleteDirectory(PARTIAL_DIRECTORY);
}

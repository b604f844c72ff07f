const PRINT_PATH = 'cache/print.pdf';

/**
 * The print and share services. A printed file holds the HTML itself. `sharedFiles` records each
 * file handed to the share sheet, and `subscribeToSharedFiles` announces it.
 */
export function createFakeExportServices({ files }) {
  const sharedFiles = [];
  const listeners = [];

  async function printToPdf(html) {
    await files.writeText(PRINT_PATH, html);
    return files.getUri(PRINT_PATH);
  }

  async function shareFile({ path, mimeType }) {
    const sharedFile = { path, mimeType, bytes: await files.readBytes(path) };
    sharedFiles.push(sharedFile);
    listeners.forEach((listener) => listener(sharedFile));
  }

  return {
    exportServices: { printToPdf, shareFile },
    sharedFiles,
    subscribeToSharedFiles: (listener) => void listeners.push(listener),
  };
}

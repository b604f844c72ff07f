/** The print and share services. `sharedFiles` records each file handed to the share sheet. */
export function createFakeExportServices({ files }) {
  const sharedFiles = [];

  async function printToPdf(html) {
    await files.writeText('cache/print.pdf', html);
    return files.getUri('cache/print.pdf');
  }

  async function shareFile({ path, mimeType }) {
    sharedFiles.push({ path, mimeType, bytes: await files.readBytes(path) });
  }

  return { exportServices: { printToPdf, shareFile }, sharedFiles };
}

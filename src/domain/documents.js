export const MAX_DOCUMENT_BYTES = 100_000_000;

/** A PDF has its header within this many bytes of its start, and its end marker of its end. */
export const PDF_MARKER_RANGE_BYTES = 1024;

function containsText(bytes, text) {
  return String.fromCharCode(...bytes).includes(text);
}

export function hasPdfHeader(firstBytes) {
  return containsText(firstBytes, '%PDF-');
}

export function hasPdfEndMarker(lastBytes) {
  return containsText(lastBytes, '%%EOF');
}

/** A title alone is shared by the documents of every product. */
export function getFullTitle({ productCode, title }) {
  return `${productCode} · ${title}`;
}

/** Returns downloaded, downloading, unavailable, failed or available. */
export function getDocumentStatus({ isDownloaded, transfer, isOffline }) {
  if (isDownloaded) return 'downloaded';
  if (transfer && !transfer.error) return 'downloading';
  if (isOffline) return 'unavailable';
  return transfer ? 'failed' : 'available';
}

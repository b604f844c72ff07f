const OBJECT_URL_LIFETIME_MS = 60_000;

/**
 * The browser's stand-in for the share sheet. It downloads the file, except for a printed report:
 * the fake printer stores its HTML, which opens in a new tab, ready for the browser's Print.
 */
export function presentSharedFile({ path, mimeType, bytes }) {
  const isHtml = new TextDecoder().decode(bytes.subarray(0, 15)) === '<!DOCTYPE html>';
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: isHtml ? 'text/html' : mimeType }));
  if (isHtml) link.target = '_blank';
  else link.download = path.split('/').at(-1);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

const IPV4_PATTERN = /^\d{1,3}(\.\d{1,3}){3}$/;

/**
 * Returns the canonical dotted form of `text`, or null. Leading zeros are decimal, although a URL
 * parser would read them as octal. A comma counts as a dot: some keypads offer nothing else.
 */
export function parseIpv4(text) {
  const dottedText = text.trim().replace(/\s*[.,]\s*/g, '.');
  if (!IPV4_PATTERN.test(dottedText)) return null;
  const octets = dottedText.split('.').map(Number);
  return octets.every((octet) => octet <= 255) ? octets.join('.') : null;
}

export function parsePort(text) {
  const port = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return port >= 1 && port <= 65_535 ? port : null;
}

/** Flattens nested translations into `[key path, text]` pairs. */
export function listTranslations(node, keyPath = '') {
  if (typeof node === 'string') return [[keyPath, node]];
  return Object.entries(node).flatMap(([key, child]) =>
    listTranslations(child, `${keyPath}/${key}`),
  );
}

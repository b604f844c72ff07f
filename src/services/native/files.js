import { Directory, File, Paths } from 'expo-file-system';

// Paths are relative to the document directory, whose location changes with each iOS update.

export function getFile(path) {
  return new File(Paths.document, path);
}

/** Returns the file at `path`, after creating its directories. */
export function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const files = {
  getUri: (path) => getFile(path).uri,
  hasFile: async (path) => getFile(path).exists,
  /** Writes UTF-8 bytes, so that no native string conversion can drop a byte order mark. */
  writeText: async (path, text) => prepareFile(path).write(new TextEncoder().encode(text)),
  /** Moves the file at the absolute `sourceUri` to `path`. */
  importFile: async (sourceUri, path) =>
    new File(sourceUri).move(prepareFile(path), { overwrite: true }),
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};

import { fromByteArray, toByteArray } from 'base64-js';

const URI_PREFIX = 'file:///simulated/';

/** The `files` service on a key-value `storage`, plus byte access for other fakes and for tests. */
export function createFakeFiles(storage) {
  async function readBytes(path) {
    const base64 = await storage.getItem(path);
    if (base64 === null) throw new Error(`No file at path=${path}`);
    return toByteArray(base64);
  }

  function writeBytes(path, bytes) {
    return storage.setItem(path, fromByteArray(bytes));
  }

  async function importFile(sourceUri, path) {
    const sourcePath = sourceUri.slice(URI_PREFIX.length);
    await writeBytes(path, await readBytes(sourcePath));
    await storage.removeItem(sourcePath);
  }

  async function deleteDirectory(directoryPath) {
    const paths = (await storage.getAllKeys()).filter((path) =>
      path.startsWith(`${directoryPath}/`),
    );
    await Promise.all(paths.map(storage.removeItem));
  }

  return {
    getUri: (path) => URI_PREFIX + path,
    hasFile: async (path) => (await storage.getItem(path)) !== null,
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    importFile,
    deleteFile: storage.removeItem,
    deleteDirectory,
    readBytes,
    writeBytes,
    listPaths: storage.getAllKeys,
  };
}

export function createFakeFileReader(files) {
  return {
    getSize: async (path) => (await files.readBytes(path)).length,
    readRange: async (path, offset, length) =>
      (await files.readBytes(path)).slice(offset, offset + length),
  };
}

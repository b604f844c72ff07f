import { FileMode } from 'expo-file-system';
import { getFile } from './files';

/** Reads a file of the `files` service in parts, since a document can be as large as 100 MB. */
export const fileReader = {
  getSize: async (path) => getFile(path).size,
  /** Resolves to fewer than `length` bytes at the end of the file. */
  async readRange(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
};

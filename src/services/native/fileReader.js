import { File, FileMode } from 'expo-file-system';
import { files } from './files';

/** Reads a file of the `files` service in parts, since a document can be as large as 100 MB. */
export const fileReader = {
  getSize: async (path) => new File(files.getUri(path)).size,
  /** Resolves to fewer than `length` bytes at the end of the file. */
  async readRange(path, offset, length) {
    const handle = new File(files.getUri(path)).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
};

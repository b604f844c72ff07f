import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

// Where expo-camera and expo-image-picker write their copies.
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker'];

export const photos = {
  /** Resolves to the URI of a cached copy, or null on cancel. The picker needs no permission. */
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return canceled ? null : assets[0].uri;
  },
  deletePhoto: async (uri) => new File(uri).delete(),
  async clearCache() {
    CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};

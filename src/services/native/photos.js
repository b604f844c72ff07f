import { Directory, File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

// Where expo-camera and expo-image-picker write their copies.
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker'];

const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  // Makes iOS deliver JPEG instead of HEIC, which recognizeText cannot decode.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const photos = {
  /** Resolves to the URI of a cached copy, or null on cancel. The picker needs no permission. */
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync(PICKER_OPTIONS);
    return canceled ? null : assets[0].uri;
  },
  deletePhoto: async (uri) => new File(uri).delete(),
  async clearCache() {
    CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};

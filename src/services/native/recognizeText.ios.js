import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { extractTextFromImage } from 'expo-text-extractor';

const JPEG_QUALITY = 90;

/**
 * An iPhone stores a portrait photo on its side, with an EXIF orientation that the extractor
 * ignores. Skia applies that orientation when it decodes, so its copy has upright pixels.
 */
async function applyExifOrientation(photoUri) {
  const file = new File(photoUri);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await file.bytes()));
  if (!image) throw new Error(`Cannot decode photoUri=${photoUri}`);
  try {
    file.write(image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY));
  } finally {
    image.dispose();
  }
}

/**
 * The system's own recognizer, because ML Kit's usage reports cannot be removed on iOS.
 * Overwrites the cached copy at `photoUri`.
 */
export async function recognizeText(photoUri) {
  await applyExifOrientation(photoUri);
  return (await extractTextFromImage(photoUri)).join('\n');
}

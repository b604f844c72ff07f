// The real libraries, Skia's codecs included, with only the recognizers' native modules replaced.
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { File, Paths } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';

const mockExtractText = jest.fn(async () => ['Vision', 'FC-300']);
jest.mock('expo-text-extractor/build/ExpoTextExtractorModule', () => ({
  extractTextFromImage: mockExtractText,
}));
// ML Kit's package reads its native module when it is imported.
NativeModules.TextRecognition = { recognize: async () => ({ text: 'ML Kit\nFC-300', blocks: [] }) };

const { recognizeText } = require('@services/native/recognizeText');
const { recognizeText: recognizeTextOnIos } = require('@services/native/recognizeText.ios');

/** An APP1 segment with the one EXIF tag Orientation = 6, which a portrait photo has. */
const PORTRAIT_EXIF_SEGMENT = hexToBytes(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
);
const START_MARKER_BYTES = 2;

function writePhoto(bytes) {
  const file = new File(Paths.cache, 'label.jpg');
  file.write(bytes);
  return file;
}

/** Stored as 40 by 20 pixels, and shown as 20 by 40. */
function writePortraitPhoto() {
  const jpeg = Skia.Surface.Make(40, 20).makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 90);
  return writePhoto(
    concatBytes(
      Uint8Array.from(jpeg.slice(0, START_MARKER_BYTES)),
      PORTRAIT_EXIF_SEGMENT,
      Uint8Array.from(jpeg.slice(START_MARKER_BYTES)),
    ),
  );
}

/** Reads the frame header: marker ffc0, length u16, precision u8, height u16, width u16. */
function readStoredSize(jpeg) {
  const buffer = Buffer.from(jpeg);
  const offset = buffer.indexOf('ffc0', 0, 'hex');
  return { width: buffer.readUInt16BE(offset + 7), height: buffer.readUInt16BE(offset + 5) };
}

test('the text comes from the recognizer of this platform alone', async () => {
  const text = await recognizeText(writePortraitPhoto().uri);

  expect(text).toBe(Platform.select({ ios: 'Vision\nFC-300', android: 'ML Kit\nFC-300' }));
});

test('the iOS recognizer receives a portrait photo with upright pixels', async () => {
  const photo = writePortraitPhoto();
  let receivedSize;
  mockExtractText.mockImplementationOnce(async () => {
    receivedSize = readStoredSize(await photo.bytes());
    return [];
  });

  await recognizeTextOnIos(photo.uri);

  expect(receivedSize).toEqual({ width: 20, height: 40 });
});

test('a file that is no image is rejected on iOS', async () => {
  const { uri } = writePhoto(Uint8Array.of(1, 2, 3));

  await expect(recognizeTextOnIos(uri)).rejects.toThrow('Cannot decode');
});

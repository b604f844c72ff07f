import TextRecognition from '@react-native-ml-kit/text-recognition';

/** ML Kit, on the device. plugins/withoutMlKitUploader.js removes its usage reports. */
export async function recognizeText(photoUri) {
  return (await TextRecognition.recognize(photoUri)).text;
}

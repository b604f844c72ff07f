import { extractTextFromImage } from 'expo-text-extractor';

/** The system's own recognizer, because ML Kit's usage reports cannot be removed on iOS. */
export async function recognizeText(photoUri) {
  return (await extractTextFromImage(photoUri)).join('\n');
}

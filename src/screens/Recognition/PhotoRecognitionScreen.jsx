export function PhotoRecognitionScreen() {
  return null;
}

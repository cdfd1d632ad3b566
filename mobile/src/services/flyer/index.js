import { extractTextFromImage } from 'expo-text-extractor';

/** `textRecognizer.recognizeText(uri)` resolves to the lines (iOS) or blocks (Android) of a JPEG file. */
export function createFlyerServices() {
  // expo-text-extractor removes `file://` and opens the rest as a path, without decoding it.
  return { textRecognizer: { recognizeText: (uri) => extractTextFromImage(decodeURIComponent(uri)) } };
}

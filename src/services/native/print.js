import { printToFileAsync } from 'expo-print';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };
// Unless it is set, Android's WebView follows the phone's font scale, which would overfill a page.
const TEXT_ZOOM_PERCENT = 100;

/** Renders `html` to a temporary A4 PDF and resolves to its URI. */
export async function printToPdf(html) {
  const { uri } = await printToFileAsync({
    html,
    ...A4_SIZE_IN_POINTS,
    textZoom: TEXT_ZOOM_PERCENT,
  });
  return uri;
}

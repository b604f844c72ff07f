import { RECOGNITION_MS } from '@dev/fakes/createFakeCamera';
import { DOWNLOAD_MS } from '@dev/fakes/createFakeDownloader';
import { advanceTime, press } from './renderApp';

export async function openProduct(code) {
  await press('Catalog', 'tab');
  await press(new RegExp(`^${code}\\b`));
}

/** Downloads the document named `title` from the open product page. */
export async function downloadDocument(title) {
  await press(`Download, ${title}`);
  await advanceTime(DOWNLOAD_MS);
}

/** Goes from a product page to the Downloads tab. */
export async function openDownloads() {
  await press('Back');
  await press('Downloads', 'tab');
}

export async function openCamera() {
  await press('Catalog', 'tab');
  await press('Identify from a photo');
}

/** Reads the sample label `labelName`, through the camera unless `buttonName` says otherwise. */
export async function readLabel({ cameraStore }, labelName, buttonName = 'Take photo') {
  cameraStore.setState({ labelName });
  await press(buttonName);
  await advanceTime(RECOGNITION_MS);
}

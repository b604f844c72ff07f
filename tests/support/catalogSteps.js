import { RECOGNITION_MS } from '@dev/fakes/createFakeCamera';
import { DOWNLOAD_MS } from '@dev/fakes/createFakeDownloader';
import { advanceTime, pressControl } from './renderApp';

export async function openProduct(code) {
  await pressControl('Catalog', 'tab');
  await pressControl(new RegExp(`^${code}\\b`));
}

/** Downloads the document named `title` from the open product page. */
export async function downloadDocument(title) {
  await pressControl(`Download, ${title}`);
  await advanceTime(DOWNLOAD_MS);
}

/** Goes from a product page to the Downloads tab. */
export async function openDownloads() {
  await pressControl('Back');
  await pressControl('Downloads', 'tab');
}

export async function openCamera() {
  await pressControl('Catalog', 'tab');
  await pressControl('Identify from a photo');
}

/** Reads the sample label `labelName`, through the camera unless `buttonName` says otherwise. */
export async function readLabel({ cameraStore }, labelName, buttonName = 'Take photo') {
  cameraStore.setState({ labelName });
  await pressControl(buttonName);
  await advanceTime(RECOGNITION_MS);
}

import { findProduct, listProductDocuments } from '@manufacturer/productCatalog';

function setServerMode({ page }, mode) {
  return page.evaluate(
    (state) => globalThis.ferrulePreview.documentationServer.store.setState(state),
    { mode },
  );
}

function setCameraState({ page }, changes) {
  return page.evaluate((state) => globalThis.ferrulePreview.cameraStore.setState(state), changes);
}

/** Opens the page of `code`, and returns its document titles with those of the app language first. */
async function openProduct({ page, t, press }, code) {
  const language = await page.evaluate(() => globalThis.navigator.language);
  await press(t('tabs.Catalog'), 'tab');
  await press(`${code} ${findProduct(code).name[language]}`);
  return listProductDocuments(code)
    .sort((first, second) => (second.lang === language) - (first.lang === language))
    .map(({ title }) => title);
}

async function downloadDocument({ page, t, press }, title) {
  await press(`${t('documents:download')}, ${title}`);
  await page.getByRole('button', { name: `${t('documents:open')}, ${title}` }).waitFor();
}

export async function captureCatalog(driver) {
  const { t, press, fillField, capture } = driver;
  await press(t('tabs.Catalog'), 'tab');
  await capture('catalog-list');
  await fillField(t('catalog:search'), 'io 8');
  await capture('catalog-search');
  await fillField(t('catalog:search'), 'XZ-9');
  await capture('catalog-no-results');
  await press(t('clearSearch'));
  await openProduct(driver, 'FC-300');
  await capture('product-controller');
  await press(t('back'));
  await openProduct(driver, 'FE-40');
  await capture('product-energy-monitor');
}

export async function captureCatalogDownloads(driver) {
  const { page, t, press, waitForText, setPhoneState, capture } = driver;
  await press(t('tabs.Downloads'), 'tab');
  await capture('downloads-empty');

  const titles = await openProduct(driver, 'IO-16');
  await capture('product-module');
  await downloadDocument(driver, titles[0]);
  await downloadDocument(driver, titles[3]);
  await setServerMode(driver, 'captivePortal');
  await press(`${t('documents:download')}, ${titles[2]}`);
  await waitForText(t('documents:errors.notPdf'));
  await setServerMode(driver, 'stalled');
  await press(`${t('documents:download')}, ${titles[1]}`);
  await page.getByText(t('documents:errors.notPdf')).last().scrollIntoViewIfNeeded();
  await capture('product-transfers');
  await press(t('back'));
  await press(t('tabs.Downloads'), 'tab');
  await capture('downloads-transfers');

  await press(`${t('cancel')}, IO-16`);
  await press(t('dismiss'));
  await setPhoneState({ isAirplaneMode: true });
  await capture('downloads-offline');
  await press(`${t('delete')}, IO-16`);
  await capture('downloads-delete');
  await press(t('cancel'));
  await press(t('tabs.Catalog'), 'tab');
  await capture('catalog-with-downloads');
  await press('IO-16');
  await page.getByText(t('catalog:otherLanguages')).scrollIntoViewIfNeeded();
  await capture('product-offline');
}

export async function captureCatalogViewer(driver) {
  const { page, t, press, waitForText, capture } = driver;
  const [title] = await openProduct(driver, 'IO-16');
  await downloadDocument(driver, title);
  const openDocument = () => press(`${t('documents:open')}, ${title}`);
  const changeFile = (method) =>
    page.evaluate(async (name) => {
      const { files } = globalThis.ferrulePreview.services;
      await files[name]((await files.listPaths())[0], 'corrupt');
    }, method);

  await openDocument();
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
  await page.getByText(t('documents:viewer.loading')).waitFor({ state: 'detached' });
  await capture('viewer-document');
  await press(t('back'));

  await changeFile('writeText');
  await openDocument();
  await waitForText(t('documents:viewer.failed.title'));
  await capture('viewer-failed');
  await press(t('back'));
  await page.getByText(t('documents:viewer.failed.title')).waitFor({ state: 'detached' });

  await changeFile('deleteFile');
  await openDocument();
  await waitForText(t('documents:viewer.missing.title'));
  await capture('viewer-missing');
}

export async function captureCatalogRecognition(driver) {
  const { t, press, waitForText, setPhoneState, capture } = driver;

  async function captureResult(cameraState, status, name) {
    await setCameraState(driver, cameraState);
    await press(t('recognition:takePhoto'));
    await waitForText(t(`recognition:${status}.title`));
    await capture(name);
    await press(t('recognition:retake'));
  }

  await setPhoneState({ hasCameraPermission: false });
  await press(t('tabs.Catalog'), 'tab');
  await press(t('catalog:identify'));
  await capture('recognition-denied');
  await setCameraState(driver, { fault: 'cameraFails' });
  await setPhoneState({ hasCameraPermission: true, appState: 'background' });
  await setPhoneState({ appState: 'active' });
  await capture('recognition-camera-failed');
  await setCameraState(driver, { fault: 'none' });
  await press(t('retry'));
  await press(t('recognition:torch'), 'switch');
  await capture('recognition-camera');

  await captureResult({ labelName: 'twoCodes' }, 'severalMatches', 'recognition-several');
  await captureResult({ labelName: 'otherMaker' }, 'noMatch', 'recognition-no-match');
  await captureResult({ fault: 'recognizerFails' }, 'failed', 'recognition-failed');
  await setCameraState(driver, { labelName: 'misread', fault: 'none' });
  await press(t('recognition:takePhoto'));
  await capture('recognition-reading');
  await waitForText(t('catalog:otherLanguages'));
  await capture('recognition-match');
}

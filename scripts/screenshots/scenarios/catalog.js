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
async function openProduct({ page, t, pressControl }, code) {
  const language = await page.evaluate(() => globalThis.navigator.language);
  await pressControl(t('tabs.Catalog'), 'tab');
  await pressControl(`${code} ${findProduct(code).name[language]}`);
  return listProductDocuments(code)
    .sort((first, second) => (second.lang === language) - (first.lang === language))
    .map(({ title }) => title);
}

async function downloadDocument({ page, t, pressControl }, title) {
  await pressControl(`${t('documents:download')}, ${title}`);
  await page.getByRole('button', { name: `${t('documents:open')}, ${title}` }).waitFor();
}

export async function captureCatalog(driver) {
  const { t, pressControl, fillField, captureScreen } = driver;
  await pressControl(t('tabs.Catalog'), 'tab');
  await captureScreen('catalog-list');
  await fillField(t('catalog:search'), 'io 8');
  await captureScreen('catalog-search');
  await fillField(t('catalog:search'), 'XZ-9');
  await captureScreen('catalog-no-results');
  await pressControl(t('clearSearch'));
  await openProduct(driver, 'FC-300');
  await captureScreen('product-controller');
  await pressControl(t('back'));
  await openProduct(driver, 'FE-40');
  await captureScreen('product-energy-monitor');
}

export async function captureCatalogDownloads(driver) {
  const { page, t, pressControl, waitForText, setPhoneState, captureScreen } = driver;
  await pressControl(t('tabs.Downloads'), 'tab');
  await captureScreen('downloads-empty');

  const titles = await openProduct(driver, 'IO-16');
  await captureScreen('product-module');
  await downloadDocument(driver, titles[0]);
  await downloadDocument(driver, titles[3]);
  await setServerMode(driver, 'captivePortal');
  await pressControl(`${t('documents:download')}, ${titles[2]}`);
  await waitForText(t('documents:errors.notPdf'));
  await setServerMode(driver, 'stalled');
  await pressControl(`${t('documents:download')}, ${titles[1]}`);
  await page.getByText(t('documents:errors.notPdf')).last().scrollIntoViewIfNeeded();
  await captureScreen('product-transfers');
  await pressControl(t('back'));
  await pressControl(t('tabs.Downloads'), 'tab');
  await captureScreen('downloads-transfers');

  await pressControl(`${t('cancel')}, IO-16`);
  await pressControl(t('dismiss'));
  await setPhoneState({ isAirplaneMode: true });
  await captureScreen('downloads-offline');
  await pressControl(`${t('delete')}, IO-16`);
  await captureScreen('downloads-delete');
  await pressControl(t('cancel'));
  await pressControl(t('tabs.Catalog'), 'tab');
  await captureScreen('catalog-with-downloads');
  await pressControl('IO-16');
  await page.getByText(t('catalog:otherLanguages')).scrollIntoViewIfNeeded();
  await captureScreen('product-offline');
}

export async function captureCatalogViewer(driver) {
  const { page, t, pressControl, waitForText, captureScreen } = driver;
  const [title] = await openProduct(driver, 'IO-16');
  await downloadDocument(driver, title);
  const openDocument = () => pressControl(`${t('documents:open')}, ${title}`);
  const changeFile = (method) =>
    page.evaluate(async (name) => {
      const { files } = globalThis.ferrulePreview.services;
      await files[name]((await files.listPaths())[0], 'corrupt');
    }, method);

  await openDocument();
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
  await page.getByText(t('documents:viewer.loading')).waitFor({ state: 'detached' });
  await captureScreen('viewer-document');
  await pressControl(t('back'));

  await changeFile('writeText');
  await openDocument();
  await waitForText(t('documents:viewer.failed.title'));
  await captureScreen('viewer-failed');
  await pressControl(t('back'));
  await page.getByText(t('documents:viewer.failed.title')).waitFor({ state: 'detached' });

  await changeFile('deleteFile');
  await openDocument();
  await waitForText(t('documents:viewer.missing.title'));
  await captureScreen('viewer-missing');
}

export async function captureCatalogRecognition(driver) {
  const { t, pressControl, waitForText, setPhoneState, captureScreen } = driver;

  async function captureResult(cameraState, status, name) {
    await setCameraState(driver, cameraState);
    await pressControl(t('recognition:takePhoto'));
    await waitForText(t(`recognition:${status}.title`));
    await captureScreen(name);
    await pressControl(t('recognition:retake'));
  }

  await setPhoneState({ hasCameraPermission: false });
  await pressControl(t('tabs.Catalog'), 'tab');
  await pressControl(t('catalog:identify'));
  await captureScreen('recognition-denied');
  await setCameraState(driver, { fault: 'cameraFails' });
  await setPhoneState({ hasCameraPermission: true, appState: 'background' });
  await setPhoneState({ appState: 'active' });
  await captureScreen('recognition-camera-failed');
  await setCameraState(driver, { fault: 'none' });
  await pressControl(t('retry'));
  await pressControl(t('recognition:torch'), 'switch');
  await captureScreen('recognition-camera');

  await captureResult({ labelName: 'twoCodes' }, 'severalMatches', 'recognition-several');
  await captureResult({ labelName: 'otherMaker' }, 'noMatch', 'recognition-no-match');
  await captureResult({ fault: 'recognizerFails' }, 'failed', 'recognition-failed');
  await setCameraState(driver, { labelName: 'misread', fault: 'none' });
  await pressControl(t('recognition:takePhoto'));
  await captureScreen('recognition-reading');
  await waitForText(t('catalog:otherLanguages'));
  await captureScreen('recognition-match');
}

import { DOWNLOAD_MS } from '@dev/fakes/createFakeDownloader';
import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { DOCUMENTS } from '@manufacturer/productCatalog';
import { createRuntime } from '@operations/createRuntime';
import {
  cancelDownload,
  deleteDownload,
  downloadDocument,
  pruneMissingDownloads,
} from '@operations/downloads';
import { STALL_TIMEOUT_MS } from '@operations/transferPdf';

const [document, otherDocument] = DOCUMENTS;
const localPath = `documents/${document.id}.pdf`;
let environment;
let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  environment = createFakeEnvironment();
  runtime = await createRuntime(environment.services);
});

afterEach(() => runtime.disposeRuntime());

const listPaths = () => environment.services.files.listPaths();
const listDownloads = () => runtime.repositories.downloads.loadRecord();
const getTransfer = () => runtime.transferStore.getState()[document.id];
const setServerMode = (mode) => environment.documentationServer.store.setState({ mode });
const waitUntilSettled = () => jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);

async function runDownload(requestedDocument = document) {
  downloadDocument(runtime, requestedDocument);
  await waitUntilSettled();
}

async function downloadHalfway() {
  downloadDocument(runtime, document);
  await jest.advanceTimersByTimeAsync(DOWNLOAD_MS / 2);
}

test.each(['normal', 'unknownLength'])(
  'a %s download stores the file with its real size',
  async (mode) => {
    setServerMode(mode);

    await runDownload({ ...document, sizeBytes: 10 });

    const { length } = await environment.services.files.readBytes(localPath);
    expect(await listDownloads()).toMatchObject([
      { id: document.id, localPath, sizeBytes: length },
    ]);
  },
);

test('a running download has only a temporary name', async () => {
  await downloadHalfway();

  expect(await listPaths()).toEqual([`documents/partial/${document.id}.part`]);
});

test.each(['normal', 'unknownLength'])('a %s download publishes its progress', async (mode) => {
  setServerMode(mode);

  await downloadHalfway();

  expect(getTransfer().progress).toBeCloseTo(0.5, 1);
});

test('a second start during a download sends no second request', async () => {
  await downloadHalfway();
  await runDownload();

  expect(environment.documentationServer.requestLog).toEqual([document.url]);
});

test('two downloads at once are both stored', async () => {
  downloadDocument(runtime, otherDocument);
  await runDownload();

  expect(await listDownloads()).toHaveLength(2);
});

test('a cancelled download leaves no file and no error', async () => {
  await downloadHalfway();

  cancelDownload(runtime, document.id);
  await waitUntilSettled();

  expect(await listPaths()).toEqual([]);
  expect(getTransfer()).toBeUndefined();
});

test.each([
  ['errorStatus', 'httpStatus'],
  ['captivePortal', 'notPdf'],
  ['cut', 'interrupted'],
  ['truncated', 'interrupted'],
  ['stalled', 'stalled'],
  ['oversized', 'tooLarge'],
])('the server mode %s fails with %s and leaves nothing', async (mode, expectedCode) => {
  setServerMode(mode);

  await runDownload();

  expect(getTransfer().error.code).toBe(expectedCode);
  expect(await listPaths()).toEqual([]);
  expect(await listDownloads()).toEqual([]);
});

test('a body that passes 100 MB without a declared length fails with tooLarge', async () => {
  environment.services.downloader.downloadFile = async ({ onProgress }) =>
    onProgress({ bytesWritten: 100_000_001, totalBytes: -1 });

  await runDownload();

  expect(getTransfer().error.code).toBe('tooLarge');
});

test('a disk that fills up fails with storageFailed and leaves no file', async () => {
  await downloadHalfway();

  environment.phone.setState({ isDiskFull: true });
  await waitUntilSettled();

  expect(getTransfer().error.code).toBe('storageFailed');
  expect(await listPaths()).toEqual([]);
});

test('a record that cannot be written leaves no file', async () => {
  jest.spyOn(environment.services.storage, 'setItem').mockRejectedValue(new Error('Database full'));

  await runDownload();

  expect(getTransfer().error.code).toBe('storageFailed');
  expect(await listPaths()).toEqual([]);
});

test('an HTTP address is refused before any request', async () => {
  await runDownload({ ...document, url: document.url.replace('https', 'http') });

  expect(getTransfer().error.code).toBe('insecureUrl');
  expect(environment.documentationServer.requestLog).toEqual([]);
});

test('deleting a download removes its file and its record, on a full disk too', async () => {
  await runDownload();
  environment.phone.setState({ isDiskFull: true });

  await deleteDownload(runtime, (await listDownloads())[0]);

  expect(await listPaths()).toEqual([]);
  expect(await listDownloads()).toEqual([]);
});

test('pruning removes only the record whose file is missing', async () => {
  await runDownload();
  await runDownload(otherDocument);
  await environment.services.files.deleteFile(localPath);

  await pruneMissingDownloads(runtime);

  expect(await listDownloads()).toMatchObject([{ id: otherDocument.id }]);
});

test('a launch deletes the partial download and the photo that a kill left', async () => {
  await runDownload();
  await environment.services.files.writeText('documents/partial/other.part', '%PDF-');
  await environment.services.photos.pickPhoto();

  await (await createRuntime(environment.services)).disposeRuntime();

  expect(await listPaths()).toEqual([localPath]);
});

// The real expo-file-system, on the in-memory native module that it ships for Jest.
import { fetch } from 'expo/fetch';
import { downloader } from '@services/native/downloader';
import { fileReader } from '@services/native/fileReader';
import { files, getFile } from '@services/native/files';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

// The package does not export its native module.
const {
  default: nativeModule,
} = require('../../../node_modules/expo-file-system/src/ExpoFileSystem');

const PATH = 'documents/partial/guide.part';
const PDF_CHUNKS = ['%PDF', '-1.7', '%%EOF'];

/** The body yields each text of `chunks`, and fails at an Error among them. */
function mockNextResponse({ status = 200, headers = {}, chunks = PDF_CHUNKS } = {}) {
  const remainingChunks = [...chunks];
  async function read() {
    const chunk = remainingChunks.shift();
    if (chunk instanceof Error) throw chunk;
    return chunk ? { done: false, value: new TextEncoder().encode(chunk) } : { done: true };
  }
  const body = { getReader: () => ({ read }) };
  fetch.mockResolvedValueOnce({ status, headers: new Headers(headers), body });
}

function downloadGuide(options) {
  return downloader.downloadFile({
    url: 'https://docs.ferrule.example/guide.pdf',
    path: PATH,
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });
}

const getFetchOptions = () => fetch.mock.lastCall[1];

afterEach(() => files.deleteDirectory('documents'));

test('a download goes to its path, in a directory that did not exist', async () => {
  mockNextResponse();

  await downloadGuide();

  expect(await getFile(PATH).text()).toBe('%PDF-1.7%%EOF');
});

test('a download replaces the longer file of an earlier attempt', async () => {
  await files.writeText(PATH, 'x'.repeat(100));
  mockNextResponse();

  await downloadGuide();

  expect(await getFile(PATH).text()).toBe('%PDF-1.7%%EOF');
});

test.each([
  [{ 'content-length': '13' }, 13],
  [{}, -1],
])('with headers %j, progress reports have totalBytes=%i', async (headers, totalBytes) => {
  const onProgress = jest.fn();
  mockNextResponse({ headers });

  await downloadGuide({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({ bytesWritten: 13, totalBytes });
});

test('a burst of chunks is reported only at its start and its end', async () => {
  const onProgress = jest.fn();
  mockNextResponse({ chunks: Array(50).fill('x') });

  await downloadGuide({ onProgress });

  expect(onProgress.mock.calls.map(([{ bytesWritten }]) => bytesWritten)).toEqual([1, 50]);
});

test('a download follows no redirect and sends no cookie', async () => {
  mockNextResponse();

  await downloadGuide();

  expect(getFetchOptions()).toMatchObject({ redirect: 'manual', credentials: 'omit' });
});

test.each([302, 404])('status %i has the code httpStatus', async (status) => {
  mockNextResponse({ status });

  await expect(downloadGuide()).rejects.toMatchObject({ code: 'httpStatus', details: { status } });
});

test('a body that fails has the code interrupted', async () => {
  mockNextResponse({ chunks: ['%PDF', new Error('unexpected end of stream')] });

  await expect(downloadGuide()).rejects.toMatchObject({ code: 'interrupted' });
});

test('a failed download ends its native transfer', async () => {
  mockNextResponse({ status: 503 });

  await Promise.allSettled([downloadGuide()]);

  expect(getFetchOptions().signal.aborted).toBe(true);
});

test('an aborted download has the code cancelled', async () => {
  const abortController = new AbortController();
  fetch.mockImplementationOnce(
    (_, { signal }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The request was canceled')));
      }),
  );

  const download = downloadGuide({ signal: abortController.signal });
  abortController.abort();

  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
});

test('the free space is that of the disk', () => {
  expect(downloader.getFreeByteCount()).toBe(nativeModule.availableDiskSpace);
});

test.each([
  [2, 3, '234'],
  [8, 5, '89'],
])('the range at offset %i with length %i is %j', async (offset, length, expectedText) => {
  await files.writeText('digits.txt', '0123456789');

  const bytes = await fileReader.readRange('digits.txt', offset, length);

  expect(String.fromCharCode(...bytes)).toBe(expectedText);
});

// The real expo-file-system, on the in-memory native module that it ships for Jest.
import { downloader } from '@services/native/downloader';
import { fileReader } from '@services/native/fileReader';
import { files } from '@services/native/files';

// The package does not export its native module.
const {
  default: nativeModule,
} = require('../../../node_modules/expo-file-system/src/ExpoFileSystem');

const REQUEST = {
  url: 'https://docs.ferrule.example/guide.pdf',
  path: 'documents/partial/guide.part',
};

function rejectNextDownload(message) {
  jest.spyOn(nativeModule, 'downloadFileAsync').mockRejectedValueOnce(new Error(message));
}

test('a download goes to its path, in a directory that did not exist', async () => {
  await downloader.downloadFile(REQUEST);

  expect(await files.hasFile(REQUEST.path)).toBe(true);
});

test('a download reports its progress', async () => {
  const onProgress = jest.fn();

  await downloader.downloadFile({ ...REQUEST, onProgress });

  const sizeBytes = await fileReader.getSize(REQUEST.path);
  expect(onProgress).toHaveBeenLastCalledWith({ bytesWritten: sizeBytes, totalBytes: sizeBytes });
});

test.each([
  ['iOS', 'Unable to download a file: response has status 404'],
  ['Android', 'Unable to download a file: response has status: 404'],
])('the status is read from the message of %s', async (_, message) => {
  rejectNextDownload(message);

  await expect(downloader.downloadFile(REQUEST)).rejects.toMatchObject({
    code: 'httpStatus',
    details: { status: 404 },
  });
});

test('a transport error has the code interrupted', async () => {
  rejectNextDownload('unexpected end of stream');

  await expect(downloader.downloadFile(REQUEST)).rejects.toMatchObject({ code: 'interrupted' });
});

test('an aborted download has the code cancelled', async () => {
  const abortController = new AbortController();
  rejectNextDownload('Canceled');

  const download = downloader.downloadFile({ ...REQUEST, signal: abortController.signal });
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

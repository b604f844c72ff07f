// Runs the real File and Directory classes on the in-memory native module of expo-file-system.
import { File, Paths } from 'expo-file-system';
import { files } from '@services/native/files';

const PATH = 'reports/device/report/Site_2027.csv';

afterEach(() => files.deleteDirectory('reports'));

test('a path is relative to the document directory', () => {
  expect(files.getUri(PATH)).toBe(Paths.document.uri + PATH);
});

test('writeText creates the directories and writes UTF-8 with its byte order mark', async () => {
  await files.writeText(PATH, '\uFEFFé');

  const bytes = await new File(files.getUri(PATH)).bytes();
  expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('a path with spaces, accents and a percent sign names one file', async () => {
  const path = 'reports/Bât. A/100% é.csv';

  await files.writeText(path, 'text');

  expect(await new File(files.getUri(path)).text()).toBe('text');
});

test('importFile moves a file out of the cache', async () => {
  const source = new File(Paths.cache, 'printed.pdf');
  source.write('%PDF');

  await files.importFile(source.uri, PATH);

  expect(await new File(files.getUri(PATH)).text()).toBe('%PDF');
  expect(source.exists).toBe(false);
});

test('importFile rejects when the source is missing', async () => {
  await expect(files.importFile(`${Paths.cache.uri}missing.pdf`, PATH)).rejects.toThrow();
});

test('deleteFile removes the file', async () => {
  await files.writeText(PATH, 'text');

  await files.deleteFile(PATH);

  expect(await files.hasFile(PATH)).toBe(false);
});

test('deleteDirectory removes only the files below it', async () => {
  await files.writeText(PATH, 'text');
  await files.writeText('reports/other/kept.csv', 'text');

  await files.deleteDirectory('reports/device');

  expect(await files.hasFile(PATH)).toBe(false);
  expect(await files.hasFile('reports/other/kept.csv')).toBe(true);
});

test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async (method) => {
  await expect(files[method]('missing')).resolves.toBeUndefined();
});

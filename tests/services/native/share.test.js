import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from '@services/native/share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const OPTIONS = { path: 'reports/a.csv', mimeType: 'text/csv', title: 'Points report' };

test('shares the file URI with its MIME type and title', async () => {
  await shareFile(OPTIONS);

  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.document.uri}reports/a.csv`, {
    mimeType: 'text/csv',
    dialogTitle: 'Points report',
  });
});

test('rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));

  await expect(shareFile(OPTIONS)).rejects.toThrow('Another share request');
});

import { printToFileAsync } from 'expo-print';
import { printToPdf } from '@services/native/print';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

test('prints on A4 at a text zoom of 100%, whatever the font scale of the phone', async () => {
  await printToPdf('<p>text</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>text</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('resolves to the URI of the PDF', async () => {
  expect(await printToPdf('<p>text</p>')).toBe('file:///cache/Print/1.pdf');
});

import { screen } from '@testing-library/react-native';
import { DOWNLOAD_MS } from '@dev/fakes/createFakeDownloader';
import { downloadDocument, openDownloads, openProduct } from '@tests/support/catalogSteps';
import { advanceTime, pressControl, renderApp } from '@tests/support/renderApp';

const DOCUMENT_PATH = 'documents/IO-16-wiring-en.pdf';

async function renderDownloads(titles = ['Wiring guide'], serverMode = 'normal') {
  const environment = await renderApp();
  environment.documentationServer.store.setState({ mode: serverMode });
  await openProduct('IO-16');
  for (const title of titles) await downloadDocument(title);
  await openDownloads();
  return environment;
}

describe('Downloads', () => {
  test('leads to the catalog when it is empty', async () => {
    await renderApp();
    await pressControl('Downloads', 'tab');

    await pressControl('Browse the catalog');

    expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen();
  });

  test('leads to the catalog a second time too', async () => {
    await renderApp();
    await pressControl('Downloads', 'tab');
    await pressControl('Browse the catalog');
    await pressControl('Downloads', 'tab');

    await pressControl('Browse the catalog');

    expect(screen.getByRole('tab', { name: 'Catalog' })).toBeSelected();
  });

  test('shows each size and the total', async () => {
    await renderDownloads(['Wiring guide', 'Guide de câblage']);

    expect(screen.getByText('IO-16 · English · 4 kB')).toBeOnTheScreen();
    expect(screen.getByText('IO-16 · French · 4 kB')).toBeOnTheScreen();
    expect(screen.getByText('8 kB in total')).toBeOnTheScreen();
  });

  test('lists a download that finished after its product page was left', async () => {
    await renderApp();
    await openProduct('IO-16');
    await pressControl('Download, Wiring guide');

    await openDownloads();
    await advanceTime(DOWNLOAD_MS);

    expect(screen.getByText('1 document')).toBeOnTheScreen();
  });

  test('lets a failed download be dismissed', async () => {
    await renderDownloads(['Wiring guide'], 'cut');

    await pressControl('Dismiss');

    expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
  });

  test('deletes a document after confirmation', async () => {
    const { services } = await renderDownloads();

    await pressControl('Delete, IO-16 · Wiring guide');
    await pressControl('Delete');

    expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
    expect(await services.files.listPaths()).toEqual([]);
  });

  test('keeps the document when the deletion is cancelled', async () => {
    const { services } = await renderDownloads();

    await pressControl('Delete, IO-16 · Wiring guide');
    await pressControl('Cancel');

    expect(await services.files.listPaths()).toEqual([DOCUMENT_PATH]);
  });
});

describe('the viewer', () => {
  async function openFailingViewer() {
    const environment = await renderDownloads();
    environment.pdfViewer.isFailing = true;
    await pressControl(/^Wiring guide/);
    return environment;
  }

  test('offers the share sheet when the document cannot be shown', async () => {
    const { sharedFiles } = await openFailingViewer();

    await pressControl('Open in another app');

    expect(sharedFiles).toMatchObject([{ path: DOCUMENT_PATH, mimeType: 'application/pdf' }]);
  });

  test('loads the document again on Retry', async () => {
    const { pdfViewer } = await openFailingViewer();
    pdfViewer.isFailing = false;

    await pressControl('Retry');

    expect(pdfViewer.shownPaths).toEqual([DOCUMENT_PATH]);
  });

  test('says when the file has disappeared', async () => {
    const { services } = await renderDownloads();
    await services.files.deleteFile(DOCUMENT_PATH);

    await pressControl(/^Wiring guide/);

    expect(screen.getByText('The file is no longer on this phone')).toBeOnTheScreen();
  });
});

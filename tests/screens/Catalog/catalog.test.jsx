import { screen } from '@testing-library/react-native';
import { DOWNLOAD_MS } from '@dev/fakes/createFakeDownloader';
import { downloadDocument, openProduct } from '@tests/support/catalogSteps';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  setPhoneState,
} from '@tests/support/renderApp';

const queryButton = (name) => screen.queryByRole('button', { name });

async function renderProduct(serverMode = 'normal') {
  const environment = await renderApp();
  environment.documentationServer.store.setState({ mode: serverMode });
  await openProduct('IO-16');
  return environment;
}

async function searchCatalog(query) {
  await renderApp();
  await pressControl('Catalog', 'tab');
  await fillField('Search by model or name', query);
}

describe('the list', () => {
  test('is grouped by family', async () => {
    await searchCatalog('');

    for (const name of ['Controllers', 'Energy monitors', 'I/O modules']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  test('keeps only the products that match the search', async () => {
    await searchCatalog('fc 300');

    expect(screen.getAllByRole('button', { name: /^(FC|FE|IO)-/ })).toEqual([
      queryButton(/^FC-300/),
    ]);
  });

  test('says when nothing matches', async () => {
    await searchCatalog('XZ-9');

    expect(screen.getByText('No product found')).toBeOnTheScreen();
  });

  test('counts the downloaded documents of a product', async () => {
    await renderProduct();
    await downloadDocument('Wiring guide');

    await pressControl('Back');

    expect(queryButton(/^IO-16/)).toHaveTextContent(/1 downloaded/);
  });
});

describe('a product page', () => {
  test('lists the documents in the app language first', async () => {
    await renderApp({ phone: { languageCode: 'it' } });
    await pressControl('Catalogo', 'tab');
    await pressControl(/^IO-16/);

    const buttons = screen.getAllByRole('button', { name: /^Scarica,/ });

    expect(buttons[0]).toHaveAccessibleName('Scarica, Guida al cablaggio');
  });

  test('shows the progress of a download', async () => {
    await renderProduct('stalled');

    await downloadDocument('Wiring guide');

    expect(screen.getByRole('progressbar', { name: 'Wiring guide' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  test('offers Download again after Cancel', async () => {
    await renderProduct('stalled');
    await downloadDocument('Wiring guide');

    await pressControl('Cancel, Wiring guide');

    expect(queryButton('Download, Wiring guide')).toBeOnTheScreen();
  });

  test.each([
    ['errorStatus', /answered with error 503/],
    ['captivePortal', /sent a web page/],
    ['cut', /connection failed/],
    ['oversized', /limit of 100 MB/],
  ])('names the cause when the server mode is %s', async (mode, expectedText) => {
    await renderProduct(mode);

    await downloadDocument('Wiring guide');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('completes a failed download on Retry', async () => {
    const { documentationServer } = await renderProduct('cut');
    await downloadDocument('Wiring guide');
    documentationServer.store.setState({ mode: 'normal' });

    await pressControl('Retry, Wiring guide');
    await advanceTime(DOWNLOAD_MS);

    expect(queryButton('Open, Wiring guide')).toBeOnTheScreen();
  });

  test('offers Download again when the file has disappeared', async () => {
    const environment = await renderProduct();
    await downloadDocument('Wiring guide');

    await setPhoneState(environment, { appState: 'background' });
    await environment.services.files.deleteDirectory('documents');
    await setPhoneState(environment, { appState: 'active' });

    expect(queryButton('Download, Wiring guide')).toBeOnTheScreen();
  });
});

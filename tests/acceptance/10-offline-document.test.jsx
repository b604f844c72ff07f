import { screen } from '@testing-library/react-native';
import { downloadDocument, openDownloads, openProduct } from '@tests/support/catalogSteps';
import { pressControl, renderApp, restartApp, setPhoneState } from '@tests/support/renderApp';

const DOCUMENT_PATH = 'documents/IO-16-wiring-en.pdf';

async function downloadThenGoOffline() {
  const environment = await renderApp();
  await openProduct('IO-16');
  await downloadDocument('Wiring guide');
  await setPhoneState(environment, { isAirplaneMode: true });
  return environment;
}

test('a downloaded document opens from Downloads in airplane mode', async () => {
  const { pdfViewer } = await downloadThenGoOffline();

  await openDownloads();
  await pressControl(/^Wiring guide/);

  expect(pdfViewer.shownPaths).toEqual([DOCUMENT_PATH]);
  expect(screen.queryByText('Opening the document…')).toBeNull();
});

test('it still opens after a restart', async () => {
  const environment = await downloadThenGoOffline();

  await restartApp(environment);
  await pressControl('Downloads', 'tab');
  await pressControl(/^Wiring guide/);

  expect(environment.pdfViewer.shownPaths).toEqual([DOCUMENT_PATH]);
});

test('each document that is not downloaded shows "Unavailable offline"', async () => {
  await downloadThenGoOffline();

  expect(screen.getAllByText('Unavailable offline')).toHaveLength(5);
  expect(screen.queryByRole('button', { name: /^Download,/ })).toBeNull();
});

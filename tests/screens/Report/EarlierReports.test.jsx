import { screen } from '@testing-library/react-native';
import { openDevice, pressControl, restartApp } from '@tests/support/renderApp';
import { exportReport, renderReport } from './reportHarness';

const SHARE_LABEL = 'Share CSV of 15 Mar 2027, 09:42';
const DELETE_LABEL = 'Delete CSV of 15 Mar 2027, 09:42';

async function renderExportedReport() {
  const environment = await renderReport();
  await exportReport('CSV');
  return environment;
}

test('a report can be shared again after a restart', async () => {
  const environment = await renderExportedReport();
  await restartApp(environment);
  await openDevice('AHU 1 panel');
  await pressControl('Report');
  await pressControl(/Earlier reports/);

  await pressControl(SHARE_LABEL);

  const [firstFile] = environment.sharedFiles;
  expect(environment.sharedFiles).toEqual([firstFile, firstFile]);
});

test('a second export within the minute does not replace the first', async () => {
  const { services } = await renderExportedReport();

  await exportReport('CSV');

  expect(await services.files.listPaths()).toHaveLength(2);
});

test('a deleted report loses its entry and its file', async () => {
  const { services } = await renderExportedReport();
  await pressControl(/Earlier reports/);

  await pressControl(DELETE_LABEL);
  await pressControl('Delete');

  expect(screen.queryByText('Earlier reports')).not.toBeOnTheScreen();
  expect(await services.files.listPaths()).toEqual([]);
});

test('a cancelled deletion keeps the file', async () => {
  const { services } = await renderExportedReport();
  await pressControl(/Earlier reports/);

  await pressControl(DELETE_LABEL);
  await pressControl('Cancel');

  expect(await services.files.listPaths()).toHaveLength(1);
});

test('a missing file is explained', async () => {
  const { services, sharedFiles } = await renderExportedReport();
  await services.files.deleteFile(sharedFiles[0].path);
  await pressControl(/Earlier reports/);

  await pressControl(SHARE_LABEL);

  expect(screen.getByText(/The file is no longer on this phone/)).toBeOnTheScreen();
});

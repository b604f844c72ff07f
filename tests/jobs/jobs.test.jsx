import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { renderApp } from '@tests/support/renderApp';
import { HOLIDAY, runInstallerJob, runOperatorJob, runTechnicianJob } from './jobSteps';

test('an installer gets from a fresh install to an offline wiring guide', async () => {
  const environment = await renderApp();

  await runInstallerJob(environment);

  expect(environment.pdfViewer.shownPaths).toEqual([expect.stringMatching(/wiring-en\.pdf$/)]);
});

test('a technician hands over both reports and leaves no output forced', async () => {
  const environment = await renderApp();

  await runTechnicianJob(environment);

  const [csvFile, pdfFile] = environment.sharedFiles;
  const rows = new TextDecoder().decode(csvFile.bytes).trimEnd().split('\r\n').slice(1);
  expect(rows.map((row) => row.split(',').at(-1))).toEqual([
    ...Array(11).fill('OK'),
    'Fault',
    ...Array(4).fill('OK'),
  ]);
  expect(pdfFile.mimeType).toBe('application/pdf');
  expect(environment.site.getDevice(SAMPLE_SERIALS.airHandler).getForces()).toEqual({});
});

test("an operator's holiday and acknowledgment reach the controller", async () => {
  const { site } = await renderApp();

  await runOperatorJob();

  const controller = site.getDevice(SAMPLE_SERIALS.boilerRoom);
  expect(controller.getSchedule(1).exceptions).toContainEqual({ date: HOLIDAY.date, mode: 'off' });
  expect(controller.listEvents().at(-1).ackBy).toBe('GB');
});

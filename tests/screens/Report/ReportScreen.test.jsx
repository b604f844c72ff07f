import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  openDevice,
  pressControl,
  renderSampleApp,
  restartApp,
  setPhoneState,
} from '@tests/support/renderApp';
import { exportReport, readSharedText, renderReport } from './reportHarness';

describe('preview', () => {
  test('shows the points that have a status', async () => {
    await renderReport();

    expect(screen.getByText('10 rows')).toBeOnTheScreen();
    expect(screen.getByText('Duct pressure')).toBeOnTheScreen();
    expect(screen.queryByText('Door switch')).not.toBeOnTheScreen();
  });

  test('follows the module while it is connected', async () => {
    const { device } = await renderReport();

    device.setInput(11, 275);
    await advanceTime(6000);

    expect(screen.getByText('22.5 °C')).toBeOnTheScreen();
    expect(screen.getByText('Live readings')).toBeOnTheScreen();
  });

  test('says what to do when no point has a status', async () => {
    await renderSampleApp({ deviceName: 'Roof chillers' });

    await pressControl('Report');

    expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });
});

describe('export', () => {
  test('shares a PDF that holds the form, named after site, device and time', async () => {
    const environment = await renderReport();
    await fillField('Site', '  Bât. A/B ');
    await fillField('Notes', 'Sensor replaced.');

    await exportReport('PDF');

    const [{ path, mimeType }] = environment.sharedFiles;
    expect(path).toMatch(/\/Bat-A-B_AHU-1-panel_2027-03-15_0942\.pdf$/);
    expect(mimeType).toBe('application/pdf');
    expect(readSharedText(environment)).toMatch(/>Bât\. A\/B<.*>Sensor replaced\.</s);
  });

  test('includes the untested points when the switch is on', async () => {
    const environment = await renderReport();
    await pressControl(/Include untested points/, 'switch');

    await exportReport('CSV');

    expect(readSharedText(environment)).toContain('6,DI,Door switch,,,,Off,Untested');
  });

  test('uses the value at the time of the export, not of the last refresh', async () => {
    const environment = await renderReport();
    environment.device.setInput(11, 275);

    await exportReport('CSV');

    expect(readSharedText(environment)).toContain('11,AI,Supply water,°C,0.1,-5,22.5,OK');
  });

  test('happens once after a double tap', async () => {
    const { sharedFiles } = await renderReport();
    const button = screen.getByRole('button', { name: 'Export' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(2000);

    expect(sharedFiles).toHaveLength(1);
  });

  test('says so when the module stops answering during the export', async () => {
    const environment = await renderReport();
    environment.device.setMode('slow');

    await exportReport('PDF');
    await advanceTime(6000);

    expect(readSharedText(environment)).toContain('Module not connected at export');
  });

  test('is refused with a message when a field is too long', async () => {
    const { sharedFiles } = await renderReport();
    fireEvent.changeText(screen.getByLabelText('Notes'), 'a'.repeat(2001));

    await exportReport('PDF');

    expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });
});

describe('after a restart without the module', () => {
  async function renderOfflineReport() {
    const environment = await renderReport();
    environment.device.setInput(11, 275);
    await advanceTime(6000);
    await setPhoneState(environment, { appState: 'background' });
    act(() => environment.device.setMode('unreachable'));
    jest.setSystemTime(new Date(2027, 2, 16, 8, 0));
    await setPhoneState(environment, { appState: 'active' });
    await restartApp(environment);
    await openDevice('AHU 1 panel');
    await pressControl('Report');
    return environment;
  }

  test('the screen dates the last readings', async () => {
    await renderOfflineReport();

    expect(screen.getByText('Last readings')).toBeOnTheScreen();
    expect(screen.getByText('15 Mar 2027, 09:42')).toBeOnTheScreen();
  });

  test('the export holds the last readings', async () => {
    const environment = await renderOfflineReport();

    await exportReport('CSV');

    expect(readSharedText(environment)).toContain('11,AI,Supply water,°C,0.1,-5,22.5,OK');
  });
});

describe('failures', () => {
  test.each([
    ['CSV', /could not store the file/],
    ['PDF', /could not create the PDF/],
  ])('a failed %s write is shown and keeps the form', async (formatName, expectedMessage) => {
    const environment = await renderReport();
    await fillField('Site', 'Riverside');
    await setPhoneState(environment, { isDiskFull: true });

    await exportReport(formatName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Riverside');
  });

  test('a record that cannot be stored leaves no file', async () => {
    const { services } = await renderReport();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Database is full'));

    await exportReport('CSV');

    expect(screen.getByText('Report not exported')).toBeOnTheScreen();
    expect(await services.files.listPaths()).toEqual([]);
  });

  test('a failed share is shown and keeps the report', async () => {
    const { services } = await renderReport();
    jest.spyOn(services, 'shareFile').mockRejectedValue(new Error('No activity'));

    await exportReport('CSV');

    expect(screen.getByText(/The share sheet did not open/)).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByText('1 report · 15 Mar 2027')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('asks before typed text is discarded', async () => {
    await renderReport();
    await fillField('Notes', 'Sensor replaced.');

    await pressControl('Back');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('asks after a CSV export, which holds no notes', async () => {
    await renderReport();
    await fillField('Notes', 'Sensor replaced.');
    await exportReport('CSV');

    await pressControl('Back');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('does not ask after a PDF export', async () => {
    await renderReport();
    await fillField('Notes', 'Sensor replaced.');
    await exportReport('PDF');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Next untested' })).toBeOnTheScreen();
  });

  test('keeps the exported site for the next report', async () => {
    await renderReport();
    await fillField('Site', 'Riverside');
    await exportReport('CSV');

    await pressControl('Back');
    await pressControl('Report');

    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Riverside');
  });
});

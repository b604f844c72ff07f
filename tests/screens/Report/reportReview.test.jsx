import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressControl } from '@tests/support/renderApp';
import {
  exportReport,
  pressAndWait,
  readSharedText,
  renderPointList,
  renderReport,
} from './reportHarness';

const PUMP_CHANNEL = 8;
const VALVE_CHANNEL = 15;
const WATER_CHANNEL = 11;

async function renderReportWithForcedPump() {
  const environment = await renderPointList();
  await pressControl(/Heating pump/);
  await pressAndWait('Force On');
  await pressAndWait('Force');
  await pressControl('Back');
  await pressControl('Report');
  return environment;
}

describe('an output that this phone forced', () => {
  test('is named before anything is exported', async () => {
    const { sharedFiles } = await renderReportWithForcedPump();

    await exportReport('PDF');

    expect(screen.getByText('1 output is forced')).toBeOnTheScreen();
    expect(screen.getByText('Heating pump')).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });

  test('is released before the export on request', async () => {
    const environment = await renderReportWithForcedPump();
    await exportReport('PDF');

    await pressAndWait('Release and export');

    expect(environment.device.getForces()).toEqual({});
    expect(readSharedText(environment)).not.toContain('Heating pump');
  });

  test('stays forced and is listed after Export anyway', async () => {
    const environment = await renderReportWithForcedPump();
    await exportReport('PDF');

    await pressAndWait('Export anyway');

    expect(environment.device.getForces()).toHaveProperty(String(PUMP_CHANNEL));
    expect(readSharedText(environment)).toMatch(
      /Outputs still forced.*Heating pump.*Device faults/s,
    );
  });

  test('stops the export on Cancel', async () => {
    const { sharedFiles } = await renderReportWithForcedPump();
    await exportReport('PDF');

    await pressAndWait('Cancel');

    expect(sharedFiles).toEqual([]);
  });

  test('stops the export when the module refuses the release', async () => {
    const { device, sharedFiles } = await renderReportWithForcedPump();
    await exportReport('PDF');
    device.setMode('refusing');

    await pressAndWait('Release and export');

    expect(screen.getByText('This output may still be forced')).toBeOnTheScreen();
    await pressAndWait('Cancel');
    expect(sharedFiles).toEqual([]);
  });

  test('is announced as unknown after a lost connection', async () => {
    const { device } = await renderReportWithForcedPump();
    act(() => device.setMode('unreachable'));
    await advanceTime(1000);

    await exportReport('PDF');

    expect(screen.getByText('1 output may still be forced')).toBeOnTheScreen();
  });
});

describe('an output that another phone forced', () => {
  test('is found by the read at export, and has no release button', async () => {
    const { device } = await renderReport();
    device.setForce(VALVE_CHANNEL, 600);

    await exportReport('PDF');

    expect(screen.getByText(/AO 1 · Forced .* set by another phone/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Release and export' })).not.toBeOnTheScreen();
  });

  test('stays forced when this phone releases its own', async () => {
    const { device } = await renderReportWithForcedPump();
    device.setForce(VALVE_CHANNEL, 600);
    await exportReport('PDF');

    await pressAndWait('Release and export');

    expect(Object.keys(device.getForces())).toEqual([String(VALVE_CHANNEL)]);
    expect(screen.getByText('1 output is forced')).toBeOnTheScreen();
  });

  test('is announced when it appears while a question is open', async () => {
    const { device, sharedFiles } = await renderReportWithForcedPump();
    await exportReport('PDF');
    device.setForce(VALVE_CHANNEL, 600);

    await pressAndWait('Export anyway');

    expect(screen.getByText('2 outputs are forced')).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });
});

describe('a device fault on a point that is marked OK', () => {
  test('is named on the screen', async () => {
    const { device } = await renderReport();

    device.setFault(WATER_CHANNEL, 'shortCircuit');
    await advanceTime(6000);

    expect(screen.getByText('Supply water · Short circuit')).toBeOnTheScreen();
  });

  test('is named before anything is exported', async () => {
    const { device, sharedFiles } = await renderReport();
    device.setFault(WATER_CHANNEL, 'shortCircuit');

    await exportReport('CSV');

    expect(screen.getByText('AI 1 · Short circuit · OK')).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });

  test('takes the place of the value after Export anyway', async () => {
    const environment = await renderReport();
    environment.device.setFault(WATER_CHANNEL, 'shortCircuit');
    await exportReport('CSV');

    await pressAndWait('Export anyway');

    expect(readSharedText(environment)).toContain('Supply water,°C,0.1,-5,Short circuit,OK');
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { TrendChart } from '@components/molecules/TrendChart';
import { createSampleWidgets } from '@dev/samples/sampleWidgets';
import { BOILER_ROOM_VARIABLES } from '@dev/simulator/sampleVariables';
import { splitAtGaps } from '@domain/trend';
import { advanceTime, openDevice, pressControl, setPhoneState } from '@tests/support/renderApp';
import { openDashboard } from './openDashboard';

const STALE_PUMP_LABEL = 'Pump 1, On, Stale';

function countTrendRuns() {
  const { samples, maxGapMs } = screen.UNSAFE_getByType(TrendChart).props;
  return splitAtGaps(samples, maxGapMs).length;
}

test('each widget type shows its value', async () => {
  await openDashboard({ values: { FLOW_TEMP: 61.4, OUTDOOR_TEMP: -4.2, HEAT_POWER: 86.5 } });

  for (const label of [
    'Flow temperature, 61.4 °C',
    'Outdoor air, −4.2 °C',
    'Pump 1, On',
    'Heating power, 86.5 kW',
    'Active alarms, 2',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a changed value appears within 5 seconds', async () => {
  const { controller } = await openDashboard();

  controller.setVariable('PUMP1_RUN', 0);
  await advanceTime(5_000);

  expect(screen.getByLabelText('Pump 1, Off')).toBeOnTheScreen();
});

test('each refresh reads a variable once, in batches of 16', async () => {
  const entries = BOILER_ROOM_VARIABLES.slice(0, 20).map(({ ref, type }) => [
    ref,
    type === 'binary' ? 'binary' : 'value',
  ]);
  const widgets = createSampleWidgets(BOILER_ROOM_VARIABLES, [...entries, ['FLOW_TEMP', 'gauge']]);
  const { listRequests } = await openDashboard({ widgets });

  await advanceTime(5_000);

  const batchSizes = listRequests('readVariables').map(({ params }) => params.refs.length);
  expect(batchSizes).toEqual([16, 4, 16, 4]);
});

test('nothing is refreshed while another tab is shown', async () => {
  const { listRequests } = await openDashboard();

  await pressControl('Events', 'tab');
  await advanceTime(15_000);

  expect(listRequests('readVariables')).toHaveLength(1);
});

test('refreshing writes nothing to storage', async () => {
  const { services } = await openDashboard();
  const setItem = jest.spyOn(services.storage, 'setItem');

  await advanceTime(15_000);

  expect(setItem).not.toHaveBeenCalled();
});

test('a failed sensor shows no value in place of its last one', async () => {
  const { controller } = await openDashboard();

  controller.setVariable('PUMP1_RUN', null);
  await advanceTime(5_000);

  expect(screen.getByLabelText('Pump 1, No value')).toBeOnTheScreen();
});

test('a value beyond the gauge is shown in full and flagged', async () => {
  await openDashboard({ values: { FLOW_TEMP: 96.5 } });

  expect(screen.getByLabelText('Flow temperature, 96.5 °C, Above range')).toBeOnTheScreen();
});

test('a value is stale 10 seconds after its request', async () => {
  const { controller } = await openDashboard();
  const { endTime: requestTime } = screen.UNSAFE_getByType(TrendChart).props;

  controller.setMode('unreachable');
  await advanceTime(requestTime + 10_000 - Date.now());

  expect(screen.getByLabelText(STALE_PUMP_LABEL)).toBeOnTheScreen();
});

test('a value is stale in the first frame after a suspension', async () => {
  const environment = await openDashboard();
  await setPhoneState(environment, { appState: 'background' });

  jest.setSystemTime(Date.now() + 60_000);
  await act(async () => environment.phone.setState({ appState: 'active' }));

  expect(screen.getByLabelText(STALE_PUMP_LABEL)).toBeOnTheScreen();
});

test('values are live again shortly after a suspension', async () => {
  const environment = await openDashboard();
  await setPhoneState(environment, { appState: 'background' });

  jest.setSystemTime(Date.now() + 60_000);
  await setPhoneState(environment, { appState: 'active' });

  expect(screen.getByLabelText('Pump 1, On')).toBeOnTheScreen();
});

test('a trend with its first sample says that it is starting', async () => {
  await openDashboard();

  expect(screen.getByText('The line grows while this screen is open')).toBeOnTheScreen();
});

test('a trend continues after a gap for the time spent elsewhere', async () => {
  await openDashboard();
  await advanceTime(10_000);

  await pressControl('Back');
  await advanceTime(20_000);
  await openDevice('Boiler room');

  expect(countTrendRuns()).toBe(2);
});

describe('edit mode', () => {
  async function moveWidgetUp(title) {
    fireEvent(screen.getByRole('button', { name: `Edit ${title}` }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await advanceTime(300);
  }

  test('a move by accessibility action is stored', async () => {
    const { loadStoredWidgets } = await openDashboard();
    await pressControl('Edit dashboard');

    await moveWidgetUp('Pump 1');

    const titles = (await loadStoredWidgets()).map(({ title }) => title);
    expect(titles.slice(0, 3)).toEqual(['Flow temperature', 'Pump 1', 'Outdoor air']);
  });

  test('a move that cannot be stored is reported', async () => {
    const environment = await openDashboard();
    await pressControl('Edit dashboard');
    await setPhoneState(environment, { isDiskFull: true });

    await moveWidgetUp('Pump 1');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('removing the last widget returns to the empty state', async () => {
    const widgets = createSampleWidgets(BOILER_ROOM_VARIABLES, [['PUMP1_RUN', 'binary']]);
    await openDashboard({ widgets });
    await pressControl('Edit dashboard');

    await pressControl('Remove Pump 1');
    await pressControl('Remove');

    expect(screen.getByText('No widgets yet')).toBeOnTheScreen();
  });

  test('Back ends it and stays on the dashboard', async () => {
    await openDashboard();
    await pressControl('Edit dashboard');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Edit dashboard' })).toBeOnTheScreen();
  });

  test('a cancelled removal keeps the widget', async () => {
    const { loadStoredWidgets } = await openDashboard();
    await pressControl('Edit dashboard');

    await pressControl('Remove Pump 1');
    await pressControl('Cancel');

    expect(await loadStoredWidgets()).toHaveLength(6);
  });
});

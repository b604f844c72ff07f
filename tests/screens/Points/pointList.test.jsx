import { screen } from '@testing-library/react-native';
import {
  CHANNELS,
  listRequests,
  makeUnreachable,
  openAirHandler,
  openPoint,
} from '@tests/support/pointActions';
import { advanceTime, pressControl, restartApp, setPhoneState } from '@tests/support/renderApp';

function getRow(name) {
  return screen.getByRole('button', { name });
}

test('reads all points in one request every 5 s', async () => {
  const { module } = await openAirHandler();
  module.requestLog.length = 0;

  await advanceTime(20_000);

  expect(module.requestLog).toEqual(Array(4).fill({ method: 'readPoints', params: {} }));
});

test('stops reading points once another screen is visible', async () => {
  const { module } = await openAirHandler();
  await pressControl('Back');
  module.requestLog.length = 0;

  await advanceTime(20_000);

  expect(listRequests(module, 'readPoints')).toEqual([]);
});

test('shows a changed input after the next refresh', async () => {
  const { module } = await openAirHandler();

  module.setInput(CHANNELS.doorSwitch, 1);
  await advanceTime(5000);

  expect(getRow('Door switch')).toHaveTextContent(/On$/);
});

test('shows a device fault instead of a number', async () => {
  await openAirHandler();

  expect(getRow('Duct pressure')).toHaveTextContent(/Open loop$/);
});

test('marks a reading older than 10 s as stale', async () => {
  const { module } = await openAirHandler();

  makeUnreachable(module);
  await advanceTime(10_000);

  expect(getRow('Supply water')).toHaveTextContent(/Stale/);
});

test('shows the last readings as stale after a restart without a connection', async () => {
  const environment = await openAirHandler();
  await setPhoneState(environment, { appState: 'background' });
  makeUnreachable(environment.module);
  await setPhoneState(environment, { appState: 'active' });

  await restartApp(environment);
  await pressControl('AHU 1 panel');

  expect(getRow('Heating valve')).toHaveTextContent(/35\.0\s%Stale/);
});

test('leaves unused points out of the progress', async () => {
  await openAirHandler();

  await openPoint('Door switch');
  await pressControl('Not used', 'radio');
  await pressControl('Back');

  expect(screen.getByText('9 of 15 validated')).toBeOnTheScreen();
});

test('Next untested opens the first untested point', async () => {
  await openAirHandler();

  await pressControl('Next untested');

  expect(screen.getByRole('heading', { name: 'Door switch' })).toBeOnTheScreen();
});

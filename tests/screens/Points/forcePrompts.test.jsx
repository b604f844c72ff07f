import { fireEvent, screen } from '@testing-library/react-native';
import { CHANNELS, forceHeatingPump } from '@tests/support/pointActions';
import { advanceTime, pressControl, restartApp, setPhoneState } from '@tests/support/renderApp';

const PROMPT_TITLE = 'Release the forced output?';

async function forceAndOpenList() {
  const environment = await forceHeatingPump();
  await pressControl('Back');
  return environment;
}

async function forceAndLeave() {
  const environment = await forceAndOpenList();
  await pressControl('Back');
  await pressControl('Keep forced');
  return environment;
}

async function leaveAndReturn(environment) {
  await setPhoneState(environment, { appState: 'background' });
  await setPhoneState(environment, { appState: 'active' });
}

test('Release all frees the output and removes the banner', async () => {
  const { module } = await forceAndOpenList();

  await pressControl('Release all');

  expect(module.getForces()).toEqual({});
  expect(screen.queryByText('1 output forced')).toBeNull();
});

test('a failed Release all names the output that remains forced', async () => {
  const { module } = await forceAndOpenList();
  module.setMode('refusing');

  await pressControl('Release all');

  expect(screen.getByText('This output may still be forced')).toBeOnTheScreen();
  expect(screen.getByText(/^DO 2 · AHU 1 panel/)).toBeOnTheScreen();
});

test('Cancel stays on the Points list', async () => {
  await forceAndOpenList();
  await pressControl('Back');

  await pressControl('Cancel');

  expect(screen.getByText('9 of 16 validated')).toBeOnTheScreen();
});

test('Keep forced leaves the force and a banner on Devices', async () => {
  const { module } = await forceAndLeave();

  expect(module.getForces()).toHaveProperty(String(CHANNELS.heatingPump));
  expect(screen.getByText('1 output forced on AHU 1 panel')).toBeOnTheScreen();
});

test('Disconnect asks first', async () => {
  await forceAndOpenList();

  await pressControl('Session menu');
  await pressControl('Disconnect');

  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
});

test('Delete asks first, and can release', async () => {
  const { module } = await forceAndLeave();
  fireEvent(screen.getByRole('button', { name: 'AHU 1 panel' }), 'longPress');
  await pressControl('Delete');
  await pressControl('Delete');

  await pressControl('Release');

  expect(module.getForces()).toEqual({});
  expect(screen.queryByText('AHU 1 panel')).toBeNull();
});

test('a return to the app asks', async () => {
  const environment = await forceAndOpenList();

  await leaveAndReturn(environment);

  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
});

test('a force is asked about once, also across a restart', async () => {
  const environment = await forceAndOpenList();
  await leaveAndReturn(environment);
  await pressControl('Keep forced');

  await leaveAndReturn(environment);
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  await restartApp(environment);

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('after a restart the force is unknown until reconnect', async () => {
  const environment = await forceHeatingPump();

  await restartApp(environment);
  await pressControl('Keep forced');

  expect(
    screen.getByText('1 output forced on AHU 1 panel · unknown until reconnect'),
  ).toBeOnTheScreen();
});

test('the prompt at the next start reconnects to release', async () => {
  const environment = await forceHeatingPump();
  await restartApp(environment);

  await pressControl('Release');
  await advanceTime(1000);

  expect(environment.module.getForces()).toEqual({});
});

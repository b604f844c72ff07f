import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  openDevice,
  pressControl,
  renderSampleApp,
  restartApp,
} from '@tests/support/renderApp';

async function runRowAction(deviceName, actionName) {
  fireEvent(screen.getByRole('button', { name: deviceName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(300);
}

test('a row shows the type, transport, last-seen time and state', async () => {
  await renderSampleApp();

  expect(screen.getByRole('button', { name: 'Roof chillers' })).toHaveTextContent(
    /Idle.*I\/O module · IO-64E.*192\.168\.1\.61 · seen 3 h ago/,
  );
});

test('opening another device closes no session', async () => {
  await renderSampleApp({ deviceName: 'AHU 1 panel' });
  await pressControl('Back');

  await openDevice('Roof chillers');
  await pressControl('Back');

  expect(screen.getByText('2 of 4 sessions connected')).toBeOnTheScreen();
});

test('a new name is trimmed and stored', async () => {
  const environment = await renderSampleApp();

  await runRowAction('Main meter', 'rename');
  await fillField('Name', '  Substation ');
  await pressControl('Save');
  await restartApp(environment);

  expect(screen.getByText('Substation', { normalizer: String })).toBeOnTheScreen();
});

test('an empty name is refused', async () => {
  await renderSampleApp();

  await runRowAction('Main meter', 'rename');
  await fillField('Name', '   ');
  await pressControl('Save');

  expect(screen.getByText('This field is required.')).toBeOnTheScreen();
});

test('Delete names what goes with the device', async () => {
  await renderSampleApp();

  await runRowAction('AHU 1 panel', 'delete');

  expect(screen.getByText(/points.*reports and its password are removed/)).toBeOnTheScreen();
});

test('a confirmed Delete removes the row', async () => {
  await renderSampleApp();

  await runRowAction('AHU 1 panel', 'delete');
  await pressControl('Delete');

  expect(screen.queryByText('AHU 1 panel')).toBeNull();
});

test('a corrupt record is reported and the other devices still open', async () => {
  const environment = await renderSampleApp();
  await environment.services.storage.setItem(
    `ferrule:device:${environment.deviceIds.meter}`,
    '{"formatV',
  );

  await restartApp(environment);

  expect(screen.getByText('Could not be read, and was kept as it is: a device.')).toBeOnTheScreen();
  expect(screen.getByText('Boiler room')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { loadSampleRecords } from '@dev/samples/loadSampleRecords';
import { forceHeatingPump } from '@tests/support/pointActions';
import { launchApp, pressControl } from '@tests/support/renderApp';

test('a crashed screen offers a restart that keeps the devices and their forces', async () => {
  const { services } = await forceHeatingPump();
  await pressControl('Back');
  console.error.mockImplementation(() => {});
  services.useKeepAwake = () => {
    throw new Error('Simulated render failure');
  };

  await pressControl('Door switch');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  console.error.mockClear();
  await pressControl('Restart');

  expect(screen.getByText('1 output forced on AHU 1 panel')).toBeOnTheScreen();
});

test('storage that cannot be opened offers a restart and erases nothing', async () => {
  const environment = createFakeEnvironment();
  await loadSampleRecords(environment);
  jest
    .spyOn(environment.services.storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('Database locked'));
  await launchApp(environment);
  expect(screen.getByText('Saved data could not be opened')).toBeOnTheScreen();

  await pressControl('Restart');

  expect(screen.getByText('Boiler room')).toBeOnTheScreen();
});

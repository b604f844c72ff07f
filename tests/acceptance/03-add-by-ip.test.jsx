import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp, restartApp } from '@tests/support/renderApp';

async function submitAddress(ip) {
  const environment = await renderApp();
  await pressControl('Add by IP');
  await fillField('IP address', ip);
  await pressControl('Test and save');
  return environment;
}

test('192.168.1.50 is saved under its model and serial', async () => {
  const environment = await submitAddress('192.168.1.50');

  await restartApp(environment);

  expect(screen.getByText('FC-300 00C42A17')).toBeOnTheScreen();
  expect(screen.getByText(/192\.168\.1\.50/)).toBeOnTheScreen();
});

test('300.1.1.1 shows an invalid-address error and contacts nothing', async () => {
  const { services } = await submitAddress('300.1.1.1');

  expect(screen.getByText(/^Invalid address/)).toBeOnTheScreen();
  expect(services.fetch.requestLog).toEqual([]);
});

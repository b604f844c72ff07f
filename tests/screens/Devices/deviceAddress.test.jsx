import { screen } from '@testing-library/react-native';
import { SAMPLE_PASSWORD } from '@dev/simulator/createSampleSite';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  renderSampleApp,
  restartApp,
} from '@tests/support/renderApp';

async function submitForm(fields) {
  await pressControl('Add by IP');
  for (const [label, text] of Object.entries(fields)) await fillField(label, text);
  await pressControl('Test and save');
}

test('spaces and leading zeros reach the decimal address', async () => {
  await renderApp();

  await submitForm({ 'IP address': ' 192.168.001.061 ' });

  expect(await screen.findByText('IO-64E · 192.168.1.61 · Connected')).toBeOnTheScreen();
});

test.each(['0', '65536', '8o'])('port %s is refused', async (port) => {
  await renderApp();

  await submitForm({ 'IP address': '192.168.1.50', Port: port });

  expect(screen.getByText('Enter a port from 1 to 65535.')).toBeOnTheScreen();
});

test('a router is not a Ferrule device and is not saved', async () => {
  const environment = await renderApp();

  await submitForm({ 'IP address': '192.168.1.1' });

  expect(screen.getByText(/^This is not a Ferrule device/)).toBeOnTheScreen();
  await restartApp(environment);
  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
});

test('no response shows the same-network note and keeps the form', async () => {
  await renderApp();

  await submitForm({ 'IP address': '192.168.1.200' });
  await advanceTime(5000);

  expect(screen.getByText('Phone and controller must be on the same network')).toBeOnTheScreen();
  expect(screen.getByLabelText('IP address')).toHaveDisplayValue('192.168.1.200');
});

test('a protected device asks for its password', async () => {
  await renderApp();

  await submitForm({ 'IP address': '192.168.1.52' });

  expect(screen.getByText('This device needs a password.')).toBeOnTheScreen();
});

test('a protected device is saved with the right password', async () => {
  const environment = await renderApp();

  await submitForm({
    'IP address': '192.168.1.52',
    'Name (optional)': 'Plant',
    'Password (optional)': SAMPLE_PASSWORD,
  });

  await restartApp(environment);
  expect(screen.getByText('Plant')).toBeOnTheScreen();
});

test('a saved serial updates its record instead of adding one', async () => {
  const environment = await renderSampleApp();

  await submitForm({ 'IP address': '192.168.1.61' });

  await restartApp(environment);
  expect(screen.getAllByText(/IO-64E/)).toHaveLength(1);
});

describe('when the address goes to another module', () => {
  async function openReassignedDevice() {
    const environment = await renderSampleApp();
    environment.site.reassignIp('192.168.1.61');
    await pressControl('Roof chillers');
    return environment;
  }

  test('the message shows both serials', async () => {
    await openReassignedDevice();

    expect(screen.getByText(/serial 1A2B7799 instead of 1A2B7702/)).toBeOnTheScreen();
  });

  test('editing the address reconnects', async () => {
    const { site } = await openReassignedDevice();
    const { ip } = site.getDevice('1A2B7702');

    await pressControl('Edit address');
    await fillField('IP address', ip);
    await pressControl('Test and save');

    expect(await screen.findByText(`IO-64E · ${ip} · Connected`)).toBeOnTheScreen();
  });
});

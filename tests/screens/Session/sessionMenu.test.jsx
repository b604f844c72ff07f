import { act, screen } from '@testing-library/react-native';
import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { openAirHandler } from '@tests/support/pointActions';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  renderSampleApp,
  setPhoneState,
} from '@tests/support/renderApp';

async function openDeviceDetails() {
  await pressControl('Session menu');
  await pressControl('Device details');
}

test('Device details shows the identity and what the model offers', async () => {
  await renderSampleApp({ deviceName: 'Roof chillers' });

  await openDeviceDetails();

  for (const text of ['IO-64E', '1A2B7702', '1.4.2', 'I/O module', 'Bluetooth, IP', 'Points']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a Bluetooth-only model offers no address and no switch', async () => {
  await openAirHandler();

  await openDeviceDetails();

  expect(screen.queryByText(/Edit address|Switch to/)).toBeNull();
});

test('a model without a schedule has no Schedule tab', async () => {
  await renderSampleApp({ deviceName: 'Main meter' });

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Dashboard',
    'Events',
  ]);
});

test('a device on both transports switches to Bluetooth', async () => {
  await renderSampleApp({ deviceName: 'Roof chillers' });
  await openDeviceDetails();

  await pressControl('Switch to Bluetooth');
  await pressControl('Back');

  expect(await screen.findByText('IO-64E · Bluetooth · Connected')).toBeOnTheScreen();
});

test('switching to IP asks for the address when it is not known', async () => {
  await renderApp();
  await pressControl('Scan Bluetooth');
  await pressControl(new RegExp(SAMPLE_SERIALS.chillers));
  await openDeviceDetails();

  await pressControl('Switch to IP');
  await fillField('IP address', '192.168.1.61');
  await pressControl('Test and save');
  await pressControl('Back');

  expect(await screen.findByText('IO-64E · 192.168.1.61 · Connected')).toBeOnTheScreen();
});

test('Disconnect closes the link and offers to connect again', async () => {
  const { bleManager } = await openAirHandler();

  await pressControl('Session menu');
  await pressControl('Disconnect');

  expect(bleManager.listConnectedIds()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Connect' })).toBeOnTheScreen();
});

test('a changed password is asked for, and the session resumes', async () => {
  const { module } = await openAirHandler();
  module.setPassword('changed');
  act(() => module.reboot());
  await advanceTime(2000);

  await pressControl('Enter password');
  await fillField('Password', 'changed');
  await pressControl('Connect');

  expect(await screen.findByText('IO-16 · Bluetooth · Connected')).toBeOnTheScreen();
});

test('Bluetooth switched off is named as the cause', async () => {
  const environment = await openAirHandler();

  await setPhoneState(environment, { isBluetoothOn: false });

  expect(await screen.findByText('Bluetooth is off on this phone.')).toBeOnTheScreen();
});

test('off Wi-Fi, a screen that needs IP does not offer Bluetooth', async () => {
  await renderSampleApp({ deviceName: 'Boiler room', phone: { isWifiOn: false } });

  await pressControl('Schedule', 'tab');

  expect(screen.getByRole('button', { name: 'Try anyway' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Switch to Bluetooth' })).toBeNull();
});

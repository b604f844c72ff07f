import { screen } from '@testing-library/react-native';
import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import {
  advanceTime,
  openDevice,
  pressControl,
  renderSampleApp,
  setPhoneState,
} from '@tests/support/renderApp';

const SAME_NETWORK_NOTE = 'Phone and controller must be on the same network';

async function openDashboardOffWifi() {
  const environment = await renderSampleApp();
  await setPhoneState(environment, { isWifiOn: false });
  await openDevice('Boiler room');
  return environment;
}

test('off Wi-Fi, the dashboard shows the same-network note and disables editing', async () => {
  await openDashboardOffWifi();

  expect(screen.getByText(SAME_NETWORK_NOTE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit dashboard' })).toBeDisabled();
});

test('off Wi-Fi, the stored widgets stay visible', async () => {
  await openDashboardOffWifi();

  expect(screen.getByLabelText('Flow temperature, Not read yet')).toBeOnTheScreen();
});

test('back on Wi-Fi, the note goes and editing returns', async () => {
  const environment = await openDashboardOffWifi();

  await setPhoneState(environment, { isWifiOn: true });

  expect(screen.queryByText(SAME_NETWORK_NOTE)).toBeNull();
  expect(screen.getByRole('button', { name: 'Edit dashboard' })).toBeEnabled();
});

test('off Wi-Fi, a switch to Bluetooth makes the dashboard live', async () => {
  await openDashboardOffWifi();

  await pressControl('Switch to Bluetooth');

  expect(await screen.findByLabelText('Pump 1, On')).toBeOnTheScreen();
});

test('leaving Wi-Fi in edit mode disables its controls', async () => {
  const environment = await renderSampleApp({ deviceName: 'Boiler room' });
  await pressControl('Edit dashboard');

  await setPhoneState(environment, { isWifiOn: false });

  for (const name of ['Add widget', 'Edit Pump 1', 'Remove Pump 1']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('a request that times out shows the same note', async () => {
  const { site } = await renderSampleApp({ deviceName: 'Boiler room' });

  site.getDevice(SAMPLE_SERIALS.boilerRoom).setMode('slow');
  await advanceTime(10_000);

  expect(screen.getByText(SAME_NETWORK_NOTE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit dashboard' })).toBeDisabled();
});

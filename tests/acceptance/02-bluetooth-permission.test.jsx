import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp, setPhoneState } from '@tests/support/renderApp';

async function openScanWithoutPermission() {
  const environment = await renderApp({ phone: { hasBluetoothPermission: false } });
  await pressControl('Scan Bluetooth');
  await advanceTime(2000);
  return environment;
}

test('a denied permission is explained and no scan starts', async () => {
  const { bleManager } = await openScanWithoutPermission();

  expect(screen.getByText('Bluetooth access is needed')).toBeOnTheScreen();
  expect(bleManager.scanLog).toEqual([]);
});

test('Open settings opens the app settings', async () => {
  const { systemLog } = await openScanWithoutPermission();

  await pressControl('Open settings');

  expect(systemLog.openedSettings).toEqual(['app']);
});

test('the scan starts on the return from granting the permission', async () => {
  const environment = await openScanWithoutPermission();

  await setPhoneState(environment, { appState: 'background', hasBluetoothPermission: true });
  await setPhoneState(environment, { appState: 'active' });

  expect(await screen.findByText(/1A2B3C4D/)).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_PASSWORD, SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import {
  advanceTime,
  fillField,
  openDevice,
  pressControl,
  renderApp,
  renderSampleApp,
  setPhoneState,
} from '@tests/support/renderApp';

const { airHandler, boilerRoom, inputModule, protectedModule } = SAMPLE_SERIALS;

async function openScan(options) {
  const environment = await renderApp(options);
  await pressControl('Scan Bluetooth');
  await advanceTime(2000);
  return environment;
}

function querySerial(serial) {
  return screen.queryByText(new RegExp(serial));
}

async function selectSerial(serial) {
  await pressControl(new RegExp(serial));
  await advanceTime(1000);
}

test('a result shows its model and signal strength', async () => {
  await openScan();

  expect(screen.getByRole('button', { name: new RegExp(airHandler) })).toHaveTextContent(
    /IO-16.*−\d+ dBm/,
  );
});

test('tapping a result connects, saves and opens the device', async () => {
  await openScan();

  await selectSerial(airHandler);

  expect(screen.getByText('IO-16 · Bluetooth · Connected')).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByText(`IO-16 ${airHandler}`)).toBeOnTheScreen();
});

test('the filter hides the other service without restarting the scan', async () => {
  const { bleManager } = await openScan();

  await pressControl('Controllers', 'radio');

  expect(querySerial(boilerRoom)).toBeOnTheScreen();
  expect(querySerial(airHandler)).toBeNull();
  expect(bleManager.scanLog).toHaveLength(1);
});

test('a newer protocol is listed with the reason and cannot be tapped', async () => {
  await openScan();

  expect(
    screen.getByText('2F000113 · Newer firmware. Update the app to connect.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /2F000113/ })).toBeNull();
});

test('a saved device is marked', async () => {
  await renderSampleApp();

  await pressControl('Scan');
  await advanceTime(2000);

  expect(screen.getByRole('button', { name: new RegExp(airHandler) })).toHaveTextContent(/Saved/);
});

test('a device unseen for 10 s is dropped', async () => {
  const { site } = await openScan();

  site.getDevice(airHandler).setMode('unreachable');
  await advanceTime(11_000);

  expect(querySerial(airHandler)).toBeNull();
});

test('rows do not move under a finger', async () => {
  const { site } = await openScan();

  fireEvent(screen.getByText('Nearby'), 'touchStart');
  site.getDevice(airHandler).setMode('unreachable');
  await advanceTime(11_000);

  expect(querySerial(airHandler)).toBeOnTheScreen();
});

test('Bluetooth off offers its settings, and the scan starts once it is on', async () => {
  const environment = await openScan({ phone: { isBluetoothOn: false } });

  await pressControl('Turn on Bluetooth');
  expect(environment.systemLog.openedSettings).toEqual(['bluetooth']);
  await setPhoneState(environment, { isBluetoothOn: true });

  expect(await screen.findByText(new RegExp(airHandler))).toBeOnTheScreen();
});

test('leaving the screen stops the scan', async () => {
  const { bleManager } = await openScan();

  await pressControl('Back');

  expect(bleManager.isScanning()).toBe(false);
});

test('a protected device asks for its password and then connects', async () => {
  await openScan();
  await selectSerial(protectedModule);

  await fillField('Password', SAMPLE_PASSWORD);
  await pressControl('Connect');

  expect(await screen.findByText('IO-8 · Bluetooth · Connected')).toBeOnTheScreen();
});

test('a wrong password is named and can be typed again', async () => {
  await openScan();
  await selectSerial(protectedModule);

  await fillField('Password', 'wrong');
  await pressControl('Connect');

  expect(await screen.findByText(/^Wrong password/)).toBeOnTheScreen();
});

test.each([
  ['serviceMissing', /lacks the Ferrule Bluetooth service/],
  ['modelServiceMismatch', /does not belong to its service/],
])('impostor %s is refused with its own message', async (key, expectedMessage) => {
  const { site } = await openScan();
  await pressControl('I/O modules', 'radio');

  await selectSerial(site.getImpostor(key).serial);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('cancelling a connection leaves no link and saves nothing', async () => {
  const { site, bleManager } = await openScan();
  site.getDevice(airHandler).setMode('slow');
  await selectSerial(airHandler);

  await pressControl('Cancel');
  await pressControl('Back');

  expect(bleManager.listConnectedIds()).toEqual([]);
  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
});

test('a fifth session asks which one to disconnect', async () => {
  await renderSampleApp();
  for (const deviceName of ['AHU 1 panel', 'Boiler room', 'Roof chillers', 'Main meter']) {
    await openDevice(deviceName);
    await pressControl('Back');
  }
  await pressControl('Scan');
  await selectSerial(inputModule);
  expect(screen.getByText('4 sessions are already open')).toBeOnTheScreen();

  await pressControl('Main meter');

  expect(await screen.findByText('IO-8DI · Bluetooth · Connected')).toBeOnTheScreen();
});

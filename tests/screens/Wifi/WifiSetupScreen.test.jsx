import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { saveSampleDevice } from '@dev/samples/saveSampleDevice';
import { createSimulatedDevice } from '@dev/simulator/createSimulatedDevice';
import { createSite } from '@dev/simulator/createSite';
import { SAMPLE_WIFI_NETWORKS } from '@dev/simulator/sampleRecords';
import { createRepositories } from '@repositories/createRepositories';
import { countRequests } from '@tests/services/deviceLink/linkHarness';
import {
  advanceTime,
  fillField,
  launchApp,
  openDevice,
  pressControl,
  setPhoneState,
} from '@tests/support/renderApp';

const DHCP_IP = '192.168.1.87';
const JOIN_MS = 6_000;
const PASSWORD = 'boiler-house';

/** `deviceOptions` are those of createSimulatedDevice; with `ip`, the session starts on IP. */
async function openController(deviceOptions) {
  const controller = createSimulatedDevice({
    model: 'FC-100',
    serial: '00C41F20',
    dhcpIp: DHCP_IP,
    wifiNetworks: SAMPLE_WIFI_NETWORKS,
    ...deviceOptions,
  });
  const environment = createFakeEnvironment({ site: createSite({ devices: [controller] }) });
  const { services } = environment;
  const deviceId = await saveSampleDevice(createRepositories(services), controller, {
    name: 'Plant',
  });
  await launchApp(environment);
  await openDevice('Plant');
  const loadStoredDevice = () => createRepositories(services).devices.loadRecord(deviceId);
  return { ...environment, controller, loadStoredDevice };
}

async function openWifiSetup(deviceOptions) {
  const environment = await openController(deviceOptions);
  await pressControl('Session menu');
  await pressControl('Wi-Fi setup');
  return environment;
}

/** Returns once the controller has accepted the settings. */
async function pressSend() {
  await pressControl('Send to controller');
  await advanceTime(1_000);
}

async function sendSettings(ssid = 'Plant-Room', password = PASSWORD) {
  await pressControl(new RegExp(ssid));
  await fillField('Wi-Fi password', password);
  await pressSend();
}

async function joinNetwork(ssid, password) {
  await sendSettings(ssid, password);
  await advanceTime(JOIN_MS);
}

async function sendHiddenSettings(ssid, password = PASSWORD) {
  await pressControl(/Hidden network/);
  await fillField('Network name (SSID)', ssid);
  await fillField('Wi-Fi password', password);
  await pressSend();
}

test('a join shows the address and stores it on the same device', async () => {
  const { loadStoredDevice } = await openWifiSetup();

  await joinNetwork();

  expect(screen.getByText(DHCP_IP)).toBeOnTheScreen();
  expect(await loadStoredDevice()).toMatchObject({ ip: DHCP_IP, port: 80, transport: 'ble' });
});

test('one tap continues to the dashboard over IP', async () => {
  await openWifiSetup();
  await joinNetwork();

  await pressControl('Continue over IP');

  expect(await screen.findByText(`FC-100 · ${DHCP_IP} · Connected`)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('the Wi-Fi password is never stored', async () => {
  const { services } = await openWifiSetup();
  const spies = [services.storage, services.secureStorage].map((storage) =>
    jest.spyOn(storage, 'setItem'),
  );

  await joinNetwork();

  const writtenText = JSON.stringify(spies.map((spy) => spy.mock.calls));
  expect(writtenText).toContain(DHCP_IP);
  expect(writtenText).not.toContain(PASSWORD);
});

test.each(['L’Atelier', 'GTB '])('the typed name %p arrives unchanged', async (ssid) => {
  const { controller } = await openWifiSetup();

  await sendHiddenSettings(ssid);

  expect(controller.getWifiSettings().ssid).toBe(ssid);
});

test('a name over 32 bytes is refused before anything is sent', async () => {
  const { controller } = await openWifiSetup();

  await sendHiddenSettings('é'.repeat(17));

  expect(screen.getByText(/This name takes 34 bytes/)).toBeOnTheScreen();
  expect(controller.getWifiSettings()).toBeNull();
});

test('an open network is joined without a password', async () => {
  await openWifiSetup();

  await pressControl(/Visitors/);
  await pressSend();
  await advanceTime(JOIN_MS);

  expect(screen.getByText('Joined “Visitors”')).toBeOnTheScreen();
});

test('a wrong password is named, and the form is kept', async () => {
  await openWifiSetup();

  await joinNetwork('Plant-Room', 'boiler-room');

  expect(screen.getByText('Wrong Wi-Fi password')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wi-Fi password')).toHaveDisplayValue('boiler-room');
});

test('a missing network is named', async () => {
  await openWifiSetup();

  await sendHiddenSettings('Cellar');
  await advanceTime(JOIN_MS);

  expect(screen.getByText('Network not found')).toBeOnTheScreen();
});

test('a network that gives no address is joined with a static one', async () => {
  await openWifiSetup();
  await joinNetwork('BMS-Static', 'static-only');
  expect(screen.getByText('No address received')).toBeOnTheScreen();

  await pressControl('Static', 'radio');
  await fillField('IP address', '192.168.1.90');
  await fillField('Gateway', '192.168.1.1');
  await pressSend();
  await advanceTime(JOIN_MS);

  expect(screen.getByText('192.168.1.90')).toBeOnTheScreen();
});

test('a join is followed for 45 seconds', async () => {
  await openWifiSetup({ joinDurationMs: 60_000 });
  await sendSettings();

  await advanceTime(43_000);
  expect(screen.getByText('Joining “Plant-Room”')).toBeOnTheScreen();
  await advanceTime(3_000);

  expect(screen.getByText('Not joined after 45 seconds')).toBeOnTheScreen();
});

test('refused pairing sends nothing', async () => {
  const { controller } = await openWifiSetup();
  controller.pairingResponse = 'refuse';

  await joinNetwork();

  expect(screen.getByText(/Pairing was refused/)).toBeOnTheScreen();
  expect(controller.getWifiSettings()).toBeNull();
});

test('a double tap sends the settings once', async () => {
  const { controller } = await openWifiSetup();
  await pressControl(/Visitors/);

  const button = screen.getByRole('button', { name: 'Send to controller' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(2_000);

  expect(controller.requestLog.filter(({ method }) => method === 'setWifi')).toHaveLength(1);
});

test('a pairing dialog that moves the app to the background does not stop the join', async () => {
  const environment = await openWifiSetup();
  await pressControl(/Visitors/);

  await pressControl('Send to controller');
  await setPhoneState(environment, { appState: 'background' });
  await advanceTime(50_000);
  await setPhoneState(environment, { appState: 'active' });

  expect(await screen.findByText(DHCP_IP)).toBeOnTheScreen();
});

test('a brief Bluetooth loss during the join keeps the outcome', async () => {
  const { controller } = await openWifiSetup();
  await sendSettings();

  act(() => controller.setMode('unreachable'));
  await advanceTime(5_000);
  controller.setMode('normal');
  await advanceTime(20_000);

  expect(screen.getByText(DHCP_IP)).toBeOnTheScreen();
});

test('after a long Bluetooth loss the outcome is unknown until the reconnect', async () => {
  const { controller } = await openWifiSetup();
  await sendSettings();

  act(() => controller.setMode('unreachable'));
  await advanceTime(46_000);
  expect(screen.getByText('Result not known yet')).toBeOnTheScreen();
  controller.setMode('normal');
  await advanceTime(20_000);

  expect(screen.getByText(DHCP_IP)).toBeOnTheScreen();
});

test('an earlier join does not count for settings that never arrived', async () => {
  const { controller } = await openWifiSetup();
  await joinNetwork();
  await pressControl('Stay on Bluetooth');
  await pressControl('Session menu');
  await pressControl('Wi-Fi setup');
  await pressControl(/Plant-Room/);
  await fillField('Wi-Fi password', 'another-password');

  fireEvent.press(screen.getByRole('button', { name: 'Send to controller' }));
  await advanceTime(10);
  act(() => controller.setMode('unreachable'));
  await advanceTime(1_000);
  controller.setMode('normal');
  await advanceTime(20_000);

  expect(controller.getWifiSettings().password).toBe(PASSWORD);
  expect(screen.getByText('Settings not confirmed')).toBeOnTheScreen();
});

test('an IP session is offered the switch to Bluetooth', async () => {
  await openWifiSetup({ ip: '192.168.1.50' });

  await pressControl('Switch to Bluetooth');

  expect(await screen.findByText('Plant-Room')).toBeOnTheScreen();
});

test('leaving with a typed password asks first', async () => {
  await openWifiSetup();
  await pressControl(/Plant-Room/);
  await fillField('Wi-Fi password', PASSWORD);

  await pressControl('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('leaving during a join still stores the address', async () => {
  const { loadStoredDevice } = await openWifiSetup();
  await pressControl(/Visitors/);
  await pressSend();

  await pressControl('Back');
  await advanceTime(JOIN_MS);

  expect(await loadStoredDevice()).toMatchObject({ ip: DHCP_IP });
});

test('the status is no longer read once the join has an outcome', async () => {
  const { controller } = await openWifiSetup();
  await joinNetwork();
  const requestCount = countRequests(controller, 'getWifiStatus');

  await advanceTime(5_000);

  expect(countRequests(controller, 'getWifiStatus')).toBe(requestCount);
});

test('the current network leads to an address that the phone has not stored', async () => {
  await openWifiSetup({ joinDurationMs: 60_000 });
  await sendSettings();
  await advanceTime(61_000);
  await pressControl('Change');

  await pressControl(new RegExp(DHCP_IP));
  await pressControl('Continue over IP');

  expect(await screen.findByText(`FC-100 · ${DHCP_IP} · Connected`)).toBeOnTheScreen();
});

describe('the dashboard', () => {
  test('of a controller without an address leads to Wi-Fi setup', async () => {
    await openController();

    await pressControl('Set up Wi-Fi');

    expect(await screen.findByText('Plant-Room')).toBeOnTheScreen();
  });

  test.each([
    ['with an address', { ip: '192.168.1.50' }],
    ['without Wi-Fi', { model: 'FC-200' }],
  ])('of a controller %s does not offer Wi-Fi setup', async (description, deviceOptions) => {
    await openController(deviceOptions);

    expect(screen.getByText('No widgets yet')).toBeOnTheScreen();
    expect(screen.queryByText('Set up Wi-Fi')).not.toBeOnTheScreen();
  });
});

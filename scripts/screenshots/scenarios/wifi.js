import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';

export async function captureWifiSetup(driver) {
  const { t, press, fillField, waitForText, controlDevice, setPhoneState, capture } = driver;
  await driver.loadSampleRecords();
  await press('Boiler room');
  await press(t('connection:menu.open'));
  await press(t('connection:menu.wifiSetup'));
  await capture('wifi-bluetooth-required');
  await setPhoneState({ isBluetoothOn: false });
  await press(t('connection:switchTo.ble'));
  await waitForText(t('connection:turnOnBluetooth'));
  await capture('wifi-bluetooth-off');
  await setPhoneState({ isBluetoothOn: true });
  await waitForText('Plant-Room');
  await capture('wifi-networks');

  await press(t('wifi:list.hidden.title'));
  await fillField(t('wifi:fields.ssid'), 'é'.repeat(17));
  await press(t('wifi:mode.static'), 'radio');
  await fillField(t('wifi:fields.ip'), '192.168.1.90');
  await fillField(t('wifi:fields.gateway'), '192.168.2.1');
  await press(t('wifi:send'));
  await capture('wifi-invalid');
  await press(t('wifi:mode.dhcp'), 'radio');

  await press(t('wifi:changeNetwork'));
  await press('Plant-Room');
  await fillField(t('wifi:fields.password'), 'boiler-room');
  await capture('wifi-form');
  await press(t('wifi:send'));
  await waitForText(t('wifi:progress.joining.message'));
  await capture('wifi-joining');
  await waitForText(t('wifi:problems.wrongPassword.title'));
  await capture('wifi-wrong-password');

  await fillField(t('wifi:fields.password'), 'boiler-house');
  await press(t('wifi:send'));
  await waitForText(t('wifi:progress.joining.message'));
  await controlDevice(SAMPLE_SERIALS.boilerRoom, 'setMode', 'unreachable');
  await capture('wifi-bluetooth-lost');
  await controlDevice(SAMPLE_SERIALS.boilerRoom, 'setMode', 'normal');
  await waitForText(t('wifi:success.address'));
  await capture('wifi-joined');
  await press(t('wifi:continueOverIp'));
  await waitForText(`192.168.1.86 · ${t('connection:states.connected')}`);
}

export async function captureWifiNewController({ t, press, waitForText, capture }) {
  await press(t('devices:scanBluetooth'));
  await press(new RegExp(SAMPLE_SERIALS.newController));
  await waitForText(t('wifi:setupHint'));
  await capture('wifi-new-controller');
  await press(t('connection:setUpWifi'));
  await press('Visitors');
  await press(t('wifi:send'));
  await press(t('wifi:success.stayOnBluetooth'));
  await press(t('connection:menu.open'));
  await press(t('connection:menu.wifiSetup'));
  await waitForText(t('wifi:list.current'));
  await capture('wifi-current-network');
}

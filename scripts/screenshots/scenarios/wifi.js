import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';

export async function captureWifiSetup(driver) {
  const { t, pressControl, fillField, waitForText, controlDevice, setPhoneState, captureScreen } =
    driver;
  await driver.loadSampleRecords();
  await pressControl('Boiler room');
  await pressControl(t('connection:menu.open'));
  await pressControl(t('connection:menu.wifiSetup'));
  await captureScreen('wifi-bluetooth-required');
  await setPhoneState({ isBluetoothOn: false });
  await pressControl(t('connection:switchTo.ble'));
  await waitForText(t('connection:turnOnBluetooth'));
  await captureScreen('wifi-bluetooth-off');
  await setPhoneState({ isBluetoothOn: true });
  await waitForText('Plant-Room');
  await captureScreen('wifi-networks');

  await pressControl(t('wifi:list.hidden.title'));
  await fillField(t('wifi:fields.ssid'), 'é'.repeat(17));
  await pressControl(t('wifi:mode.static'), 'radio');
  await fillField(t('wifi:fields.ip'), '192.168.1.90');
  await fillField(t('wifi:fields.gateway'), '192.168.2.1');
  await pressControl(t('wifi:send'));
  await captureScreen('wifi-invalid');
  await pressControl(t('wifi:mode.dhcp'), 'radio');

  await pressControl(t('wifi:changeNetwork'));
  await pressControl('Plant-Room');
  await fillField(t('wifi:fields.password'), 'boiler-room');
  await captureScreen('wifi-form');
  await pressControl(t('wifi:send'));
  await waitForText(t('wifi:progress.joining.message'));
  await captureScreen('wifi-joining');
  await waitForText(t('wifi:problems.wrongPassword.title'));
  await captureScreen('wifi-wrong-password');

  await fillField(t('wifi:fields.password'), 'boiler-house');
  await pressControl(t('wifi:send'));
  await waitForText(t('wifi:progress.joining.message'));
  await controlDevice(SAMPLE_SERIALS.boilerRoom, 'setMode', 'unreachable');
  await captureScreen('wifi-bluetooth-lost');
  await controlDevice(SAMPLE_SERIALS.boilerRoom, 'setMode', 'normal');
  await waitForText(t('wifi:success.address'));
  await captureScreen('wifi-joined');
  await pressControl(t('wifi:continueOverIp'));
  await waitForText(`192.168.1.86 · ${t('connection:states.connected')}`);
}

export async function captureWifiNewController({ t, pressControl, waitForText, captureScreen }) {
  await pressControl(t('devices:scanBluetooth'));
  await pressControl(new RegExp(SAMPLE_SERIALS.newController));
  await waitForText(t('wifi:setupHint'));
  await captureScreen('wifi-new-controller');
  await pressControl(t('connection:setUpWifi'));
  await pressControl('Visitors');
  await pressControl(t('wifi:send'));
  await pressControl(t('wifi:success.stayOnBluetooth'));
  await pressControl(t('connection:menu.open'));
  await pressControl(t('connection:menu.wifiSetup'));
  await waitForText(t('wifi:list.current'));
  await captureScreen('wifi-current-network');
}

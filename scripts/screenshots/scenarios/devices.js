import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';

export async function captureScan({
  t,
  pressControl,
  fillField,
  waitForText,
  setPhoneState,
  controlDevice,
  captureScreen,
}) {
  await captureScreen('devices-empty');
  await setPhoneState({ hasBluetoothPermission: false });
  await pressControl(t('devices:scanBluetooth'));
  await captureScreen('scan-permission-denied');
  await setPhoneState({ hasBluetoothPermission: true, isBluetoothOn: false });
  await pressControl(t('retry'));
  await waitForText(t('devices:scan.bluetoothOff.title'));
  await captureScreen('scan-bluetooth-off');
  await setPhoneState({ isBluetoothOn: true });
  await waitForText(SAMPLE_SERIALS.protectedModule);
  await captureScreen('scan-results');
  await pressControl(t('devices:scan.filters.ioModule'), 'radio');
  await captureScreen('scan-filtered');

  await controlDevice(SAMPLE_SERIALS.airHandler, 'setMode', 'slow');
  await pressControl(SAMPLE_SERIALS.airHandler);
  await captureScreen('scan-connecting');
  await waitForText(t('errors:codes.timeout'));
  await captureScreen('scan-failure');
  await pressControl(t('cancel'));

  await pressControl(SAMPLE_SERIALS.protectedModule);
  await fillField(t('connection:password.label'), 'wrong');
  await pressControl(t('connection:connect'));
  await waitForText(t('errors:reasons.passwordWrong'));
  await captureScreen('scan-wrong-password');
}

export async function captureEmptyScan({ page, t, pressControl, waitForText, captureScreen }) {
  await page.evaluate(() => {
    const { devices, impostors } = globalThis.ferrulePreview.site;
    [...devices, ...impostors].forEach((device) => device.setMode?.('unreachable'));
  });
  await pressControl(t('devices:scanBluetooth'));
  await captureScreen('scan-searching');
  await waitForText(t('devices:scan.nothingFound.title'));
  await captureScreen('scan-nothing-found');
}

export async function captureAddByIp({ t, pressControl, fillField, waitForText, captureScreen }) {
  async function submitAddress(ip, expectedText) {
    await fillField(t('devices:fields.ip'), ip);
    await pressControl(t('devices:address.submit'));
    await waitForText(expectedText);
  }

  await pressControl(t('devices:addByIp'));
  await captureScreen('address-empty');
  await submitAddress('300.1.1.1', t('validation.ipAddress'));
  await captureScreen('address-invalid');
  await submitAddress('192.168.1.1', t('errors:codes.foreignDevice'));
  await captureScreen('address-foreign');
  await submitAddress('192.168.1.200', t('connection:sameNetwork.title.controller'));
  await captureScreen('address-no-response');
  await pressControl(t('back'));
  await captureScreen('address-discard');
}

export async function captureKnownScan({
  t,
  pressControl,
  waitForText,
  scrollToText,
  loadSampleRecords,
  captureScreen,
}) {
  await loadSampleRecords();
  await pressControl(t('devices:scanShort'));
  await waitForText(t('devices:scan.sections.unsupported'));
  await captureScreen('scan-saved');
  await scrollToText(t('devices:scan.footnote'), 'end');
  await captureScreen('scan-not-supported');
}

export async function captureDeviceList({
  page,
  t,
  pressControl,
  loadSampleRecords,
  captureScreen,
}) {
  await loadSampleRecords();
  await page.getByText('Roof chillers').waitFor();
  await captureScreen('devices-list');
  const { y } = await page.getByText('Roof chillers').boundingBox();
  await page.mouse.move(280, y + 24);
  await page.mouse.down();
  await page.mouse.move(40, y + 24, { steps: 12 });
  await page.mouse.up();
  await captureScreen('devices-swipe');
  await pressControl(t('devices:rename.action'));
  await captureScreen('devices-rename');
  await pressControl(t('cancel'));
  await page.getByText('Boiler room').click({ delay: 900 });
  await captureScreen('devices-menu');
  await pressControl(t('delete'));
  await captureScreen('devices-delete');
}

import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';

export async function captureScan({
  t,
  press,
  fillField,
  waitForText,
  setPhoneState,
  controlDevice,
  capture,
}) {
  await capture('devices-empty');
  await setPhoneState({ hasBluetoothPermission: false });
  await press(t('devices:scanBluetooth'));
  await capture('scan-permission-denied');
  await setPhoneState({ hasBluetoothPermission: true, isBluetoothOn: false });
  await press(t('retry'));
  await waitForText(t('devices:scan.bluetoothOff.title'));
  await capture('scan-bluetooth-off');
  await setPhoneState({ isBluetoothOn: true });
  await waitForText(SAMPLE_SERIALS.protectedModule);
  await capture('scan-results');
  await press(t('devices:scan.filters.ioModule'), 'radio');
  await capture('scan-filtered');

  await controlDevice(SAMPLE_SERIALS.airHandler, 'setMode', 'slow');
  await press(SAMPLE_SERIALS.airHandler);
  await capture('scan-connecting');
  await waitForText(t('errors:codes.timeout'));
  await capture('scan-failure');
  await press(t('cancel'));

  await press(SAMPLE_SERIALS.protectedModule);
  await fillField(t('connection:password.label'), 'wrong');
  await press(t('connection:connect'));
  await waitForText(t('errors:reasons.passwordWrong'));
  await capture('scan-wrong-password');
}

export async function captureEmptyScan({ page, t, press, waitForText, capture }) {
  await page.evaluate(() => {
    const { devices, impostors } = globalThis.ferrulePreview.site;
    [...devices, ...impostors].forEach((device) => device.setMode?.('unreachable'));
  });
  await press(t('devices:scanBluetooth'));
  await capture('scan-searching');
  await waitForText(t('devices:scan.nothingFound.title'));
  await capture('scan-nothing-found');
}

export async function captureAddByIp({ t, press, fillField, waitForText, capture }) {
  async function submitAddress(ip, expectedText) {
    await fillField(t('devices:fields.ip'), ip);
    await press(t('devices:address.submit'));
    await waitForText(expectedText);
  }

  await press(t('devices:addByIp'));
  await capture('address-empty');
  await submitAddress('300.1.1.1', t('validation.ipAddress'));
  await capture('address-invalid');
  await submitAddress('192.168.1.1', t('errors:codes.foreignDevice'));
  await capture('address-foreign');
  await submitAddress('192.168.1.200', t('connection:sameNetwork.title.controller'));
  await capture('address-no-response');
  await press(t('back'));
  await capture('address-discard');
}

export async function captureKnownScan({
  t,
  press,
  waitForText,
  scrollToText,
  loadSampleRecords,
  capture,
}) {
  await loadSampleRecords();
  await press(t('devices:scanShort'));
  await waitForText(t('devices:scan.sections.unsupported'));
  await capture('scan-saved');
  await scrollToText(t('devices:scan.footnote'), 'end');
  await capture('scan-not-supported');
}

export async function captureDeviceList({ page, t, press, loadSampleRecords, capture }) {
  await loadSampleRecords();
  await page.getByText('Roof chillers').waitFor();
  await capture('devices-list');
  const { y } = await page.getByText('Roof chillers').boundingBox();
  await page.mouse.move(280, y + 24);
  await page.mouse.down();
  await page.mouse.move(40, y + 24, { steps: 12 });
  await page.mouse.up();
  await capture('devices-swipe');
  await press(t('devices:rename.action'));
  await capture('devices-rename');
  await press(t('cancel'));
  await page.getByText('Boiler room').click({ delay: 900 });
  await capture('devices-menu');
  await press(t('delete'));
  await capture('devices-delete');
}

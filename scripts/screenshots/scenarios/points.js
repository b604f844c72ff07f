import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { forceOn, openModule } from '../steps';

const { airHandler, chillers } = SAMPLE_SERIALS;

export async function capturePointInputs(driver) {
  const { page, t, pressControl, fillField, captureScreen } = driver;
  await openModule(driver, 'AHU 1 panel');
  await captureScreen('points-list');
  await pressControl(t('connection:menu.open'));
  await captureScreen('session-menu');
  await pressControl(t('connection:details.title'));
  await captureScreen('device-details');
  await pressControl(t('back'));

  await pressControl('Duct pressure');
  await captureScreen('point-fault');
  await pressControl(t('points:statuses.untested'), 'radio');
  await captureScreen('point-fault-untested');
  await pressControl(t('points:sensorRange.open'));
  await page.getByRole('dialog').getByRole('textbox').first().fill('0');
  await page.getByRole('dialog').getByRole('textbox').last().fill('500');
  await captureScreen('point-sensor-range');
  await pressControl(t('cancel'));
  await pressControl(t('points:previousPoint'));
  await page.waitForTimeout(12_000);
  await captureScreen('point-analog-input');
  await fillField(t('points:fields.coefA'), '0');
  await fillField(t('points:fields.coefB'), '12abc');
  await page.getByLabel(t('points:fields.unit'), { exact: true }).focus();
  await captureScreen('point-invalid-scaling');
}

export async function capturePointForces(driver) {
  const { page, t, pressControl, fillField, waitForText, controlDevice, captureScreen } = driver;
  await openModule(driver, 'AHU 1 panel');
  await pressControl('Heating valve');
  await fillField(t('forcing:value'), '120');
  await pressControl(t('forcing:force'));
  await captureScreen('point-force-out-of-range');
  await fillField(t('forcing:value'), '60');
  await pressControl(t('forcing:force'));
  await captureScreen('point-force-confirmation');
  await pressControl(t('cancel'));
  await pressControl(t('back'));

  await pressControl('Heating pump');
  await captureScreen('point-digital-output');
  await pressControl(t('forcing:forceOn'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('forcing:force') })
    .click();
  await captureScreen('point-forced');
  await controlDevice(airHandler, 'setManualOverride', 8, 0);
  await controlDevice(airHandler, 'setForce', 10, 1, null);
  await page.waitForTimeout(1200);
  await captureScreen('point-force-overridden');
  await controlDevice(airHandler, 'setManualOverride', 8, null);
  await pressControl(t('back'));
  await page
    .getByText(t('points:kinds.DO'))
    .evaluate((heading) => heading.parentElement.scrollIntoView());
  await captureScreen('points-forced');
  await pressControl('Humidifier');
  await pressControl(new RegExp(`^${t('forcing:release')}$`));
  await captureScreen('point-foreign-release');
  await pressControl(t('cancel'));
  await pressControl(t('back'));

  await pressControl(t('back'));
  await captureScreen('points-leave-prompt');
  await pressControl(t('forcing:prompt.keep', { count: 1 }));
  await pressControl('Boiler room');
  await pressControl(t('back'));
  await captureScreen('devices-forced');
  await pressControl(t('forcing:review'));
  await controlDevice(airHandler, 'setMode', 'unreachable');
  await waitForText(t('stale'));
  await captureScreen('points-lost');
  await pressControl('Heating pump');
  await captureScreen('point-force-unknown');
  await driver.restartApp();
  await waitForText(t('forcing:prompt.resume'));
  await captureScreen('devices-resume-prompt');
  await pressControl(t('forcing:release'));
  await waitForText(t('forcing:stillForced', { count: 1 }));
  await captureScreen('devices-release-failed');
  await pressControl(t('cancel'));
  await controlDevice(airHandler, 'reboot');
  await controlDevice(airHandler, 'setMode', 'normal');
  await pressControl(t('forcing:review'));
  await waitForText(t('forcing:ended.cleared', { name: 'Heating pump' }));
  await captureScreen('points-force-ended');
}

export async function capturePointSessions(driver) {
  const { page, t, pressControl, waitForText, controlDevice, loadSampleRecords, captureScreen } =
    driver;
  await loadSampleRecords();
  await controlDevice(chillers, 'setMode', 'slow');
  await pressControl('Roof chillers');
  await captureScreen('points-loading');
  await waitForText(t('points:empty.title'));
  await captureScreen('points-never-read');
  await controlDevice(chillers, 'setMode', 'normal');
  await waitForText(t('points:nextUntested'));
  await captureScreen('points-unlabelled');
  await page.evaluate(() => globalThis.ferrulePreview.site.reassignIp('192.168.1.61'));
  await waitForText(t('connection:failedTitle'));
  await captureScreen('points-serial-mismatch');
}

export async function captureSessionLimit({
  t,
  pressControl,
  waitForText,
  loadSampleRecords,
  captureScreen,
}) {
  await loadSampleRecords();
  for (const name of ['AHU 1 panel', 'Boiler room', 'Roof chillers', 'Main meter']) {
    await pressControl(name);
    await pressControl(t('back'));
  }
  await pressControl(t('devices:scanShort'));
  await pressControl(SAMPLE_SERIALS.inputModule);
  await waitForText(t('connection:limit.title', { count: 4 }));
  await captureScreen('session-limit');
}

export async function capturePointLongNames(driver) {
  const { t, pressControl, fillField, waitForText, scrollToText, captureScreen } = driver;
  const deviceName = 'Air handling unit, west wing, 2nd floor.';
  const pumpLabel = 'Secondary heating loop pump no 2';
  const valveLabel = 'WW_AHU01_PREHEAT_VALVE_POSITION1';
  await driver.loadSampleRecords();
  await driver.replaceStoredText({
    'AHU 1 panel': deviceName,
    'Heating pump': pumpLabel,
    'Heating valve': valveLabel,
    '"unit":"%","coefA":0.1,': '"unit":"m³/h·bar","coefA":123.456,',
  });
  await pressControl(deviceName);
  await waitForText(`· ${t('connection:states.connected')}`);
  for (const label of ['DO 1', pumpLabel, 'DO 3', 'DO 4']) await forceOn(driver, label);
  await pressControl(valveLabel);
  await fillField(t('forcing:value'), '100000');
  await pressControl(t('forcing:force'));
  await captureScreen('long-force-confirmation');
  await pressControl(t('forcing:force'));
  await captureScreen('long-point');
  await pressControl(t('back'));
  await scrollToText(valveLabel, 'end');
  await captureScreen('long-points');
  await pressControl(t('points:report'));
  await scrollToText(t('points:channel', { channel: 9 }), 'center');
  await captureScreen('long-report');
  await pressControl(t('back'));
  await pressControl(t('back'));
  await captureScreen('long-leave-prompt');
  await pressControl(t('forcing:prompt.keep', { count: 5 }));
  await captureScreen('long-devices');
}

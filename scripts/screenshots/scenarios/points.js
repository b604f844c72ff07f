import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { forceOn, openModule } from '../steps';

const { airHandler, chillers } = SAMPLE_SERIALS;

export async function capturePointInputs(driver) {
  const { page, t, press, fillField, capture } = driver;
  await openModule(driver, 'AHU 1 panel');
  await capture('points-list');
  await press(t('connection:menu.open'));
  await capture('session-menu');
  await press(t('connection:details.title'));
  await capture('device-details');
  await press(t('back'));

  await press('Duct pressure');
  await capture('point-fault');
  await press(t('points:statuses.untested'), 'radio');
  await capture('point-fault-untested');
  await press(t('points:sensorRange.open'));
  await page.getByRole('dialog').getByRole('textbox').first().fill('0');
  await page.getByRole('dialog').getByRole('textbox').last().fill('500');
  await capture('point-sensor-range');
  await press(t('cancel'));
  await press(t('points:previousPoint'));
  await page.waitForTimeout(12_000);
  await capture('point-analog-input');
  await fillField(t('points:fields.coefA'), '0');
  await fillField(t('points:fields.coefB'), '12abc');
  await page.getByLabel(t('points:fields.unit'), { exact: true }).focus();
  await capture('point-invalid-scaling');
}

export async function capturePointForces(driver) {
  const { page, t, press, fillField, waitForText, controlDevice, capture } = driver;
  await openModule(driver, 'AHU 1 panel');
  await press('Heating valve');
  await fillField(t('forcing:value'), '120');
  await press(t('forcing:force'));
  await capture('point-force-out-of-range');
  await fillField(t('forcing:value'), '60');
  await press(t('forcing:force'));
  await capture('point-force-confirmation');
  await press(t('cancel'));
  await press(t('back'));

  await press('Heating pump');
  await capture('point-digital-output');
  await press(t('forcing:forceOn'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('forcing:force') })
    .click();
  await capture('point-forced');
  await controlDevice(airHandler, 'setManualOverride', 8, 0);
  await controlDevice(airHandler, 'setForce', 10, 1, null);
  await page.waitForTimeout(1200);
  await capture('point-force-overridden');
  await controlDevice(airHandler, 'setManualOverride', 8, null);
  await press(t('back'));
  await page
    .getByText(t('points:kinds.DO'))
    .evaluate((heading) => heading.parentElement.scrollIntoView());
  await capture('points-forced');
  await press('Humidifier');
  await press(new RegExp(`^${t('forcing:release')}$`));
  await capture('point-foreign-release');
  await press(t('cancel'));
  await press(t('back'));

  await press(t('back'));
  await capture('points-leave-prompt');
  await press(t('forcing:prompt.keep', { count: 1 }));
  await press('Boiler room');
  await press(t('back'));
  await capture('devices-forced');
  await press(t('forcing:review'));
  await controlDevice(airHandler, 'setMode', 'unreachable');
  await waitForText(t('stale'));
  await capture('points-lost');
  await press('Heating pump');
  await capture('point-force-unknown');
  await driver.restartApp();
  await waitForText(t('forcing:prompt.resume'));
  await capture('devices-resume-prompt');
  await press(t('forcing:release'));
  await waitForText(t('forcing:stillForced', { count: 1 }));
  await capture('devices-release-failed');
  await press(t('cancel'));
  await controlDevice(airHandler, 'reboot');
  await controlDevice(airHandler, 'setMode', 'normal');
  await press(t('forcing:review'));
  await waitForText(t('forcing:ended.cleared', { name: 'Heating pump' }));
  await capture('points-force-ended');
}

export async function capturePointSessions(driver) {
  const { page, t, press, waitForText, controlDevice, loadSampleRecords, capture } = driver;
  await loadSampleRecords();
  await controlDevice(chillers, 'setMode', 'slow');
  await press('Roof chillers');
  await capture('points-loading');
  await waitForText(t('points:empty.title'));
  await capture('points-never-read');
  await controlDevice(chillers, 'setMode', 'normal');
  await waitForText(t('points:nextUntested'));
  await capture('points-unlabelled');
  await page.evaluate(() => globalThis.ferrulePreview.site.reassignIp('192.168.1.61'));
  await waitForText(t('connection:failedTitle'));
  await capture('points-serial-mismatch');
}

export async function captureSessionLimit({ t, press, waitForText, loadSampleRecords, capture }) {
  await loadSampleRecords();
  for (const name of ['AHU 1 panel', 'Boiler room', 'Roof chillers', 'Main meter']) {
    await press(name);
    await press(t('back'));
  }
  await press(t('devices:scanShort'));
  await press(SAMPLE_SERIALS.inputModule);
  await waitForText(t('connection:limit.title', { count: 4 }));
  await capture('session-limit');
}

export async function capturePointLongNames(driver) {
  const { t, press, fillField, waitForText, scrollToText, capture } = driver;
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
  await press(deviceName);
  await waitForText(`· ${t('connection:states.connected')}`);
  for (const label of ['DO 1', pumpLabel, 'DO 3', 'DO 4']) await forceOn(driver, label);
  await press(valveLabel);
  await fillField(t('forcing:value'), '100000');
  await press(t('forcing:force'));
  await capture('long-force-confirmation');
  await press(t('forcing:force'));
  await capture('long-point');
  await press(t('back'));
  await scrollToText(valveLabel, 'end');
  await capture('long-points');
  await press(t('points:report'));
  await scrollToText(t('points:channel', { channel: 9 }), 'center');
  await capture('long-report');
  await press(t('back'));
  await press(t('back'));
  await capture('long-leave-prompt');
  await press(t('forcing:prompt.keep', { count: 5 }));
  await capture('long-devices');
}

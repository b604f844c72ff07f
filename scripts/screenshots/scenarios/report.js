import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { forceOn, openModule } from '../steps';

const { airHandler } = SAMPLE_SERIALS;

export async function captureReportExport(driver) {
  const { t, press, fillField, waitForText, scrollToText, setPhoneState, capture } = driver;
  await openModule(driver, 'AHU 1 panel');
  await press(t('points:report'));
  await fillField(t('report:fields.site'), 'Riverside Library');
  await fillField(t('report:fields.initials'), 'JM');
  await fillField(t('report:fields.notes'), 'Duct pressure sensor to be replaced.');
  await scrollToText(t('report:readings.live'), 'end');
  await capture('report-form');
  await scrollToText(t('report:rowCount', { count: 10 }), 'start');
  await capture('report-preview');

  await press('CSV', 'radio');
  await setPhoneState({ isDiskFull: true });
  await press(t('report:export'));
  await waitForText(t('report:exportFailed'));
  await capture('report-export-failed');
  await press(t('close'));
  await setPhoneState({ isDiskFull: false });

  await press(t('report:export'));
  await press(t('report:archive.title'));
  await capture('report-earlier');
  await press(t('report:archive.delete', { format: 'CSV', date: '' }));
  await capture('report-delete');
  await press(t('cancel'));
  await press(t('close'));

  await fillField(t('report:fields.initials'), 'Too long');
  await press(t('report:export'));
  await waitForText(t('validation.tooLong', { count: 6 }));
  await capture('report-invalid');
}

export async function captureReportWarnings(driver) {
  const { t, press, waitForText, controlDevice, capture } = driver;
  await controlDevice(airHandler, 'setForce', 15, 600);
  await controlDevice(airHandler, 'setFault', 14, 'shortCircuit');
  await openModule(driver, 'AHU 1 panel');
  await forceOn(driver, 'Heating pump');
  await press(t('points:report'));
  await capture('report-warnings');
  await press(t('report:export'));
  await waitForText(t('report:forced.releaseAndExport'));
  await capture('report-forced-prompt');
  await press(t('report:exportAnyway'));
  await waitForText(t('report:faults.message'));
  await capture('report-fault-prompt');
  await press(t('cancel'));

  await controlDevice(airHandler, 'setMode', 'unreachable');
  await waitForText(t('report:readings.last'));
  await capture('report-offline');
  await press(t('report:export'));
  await capture('report-unknown-prompt');
}

export async function captureEmptyReport(driver) {
  await openModule(driver, 'Roof chillers');
  await driver.press(driver.t('points:report'));
  await driver.capture('report-empty');
}

export async function captureSettings(driver) {
  const { t, press, fillField, waitForText, scrollToText, capture } = driver;
  await press(t('tabs.Settings'), 'tab');
  await capture('settings');
  await press(t('settings:initials.label'));
  await fillField(t('settings:initials.label'), 'Too long');
  await press(t('save'));
  await waitForText(t('validation.tooLong', { count: 6 }));
  await capture('settings-initials-invalid');
  await fillField(t('settings:initials.label'), 'JM');
  await press(t('save'));
  await scrollToText(t('settings:exportFormat.title'), 'center');
  await capture('settings-reports');
  await scrollToText(t('settings:about.nobody.title'), 'start');
  await capture('settings-about');
}

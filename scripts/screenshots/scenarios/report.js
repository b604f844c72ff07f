import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { forceOn, openModule } from '../steps';

const { airHandler } = SAMPLE_SERIALS;

export async function captureReportExport(driver) {
  const { t, pressControl, fillField, waitForText, scrollToText, setPhoneState, captureScreen } =
    driver;
  await openModule(driver, 'AHU 1 panel');
  await pressControl(t('points:report'));
  await fillField(t('report:fields.site'), 'Riverside Library');
  await fillField(t('report:fields.initials'), 'JM');
  await fillField(t('report:fields.notes'), 'Duct pressure sensor to be replaced.');
  await scrollToText(t('report:readings.live'), 'end');
  await captureScreen('report-form');
  await scrollToText(t('report:rowCount', { count: 10 }), 'start');
  await captureScreen('report-preview');

  await pressControl('CSV', 'radio');
  await setPhoneState({ isDiskFull: true });
  await pressControl(t('report:export'));
  await waitForText(t('report:exportFailed'));
  await captureScreen('report-export-failed');
  await pressControl(t('close'));
  await setPhoneState({ isDiskFull: false });

  await pressControl(t('report:export'));
  await pressControl(t('report:archive.title'));
  await captureScreen('report-earlier');
  await pressControl(t('report:archive.delete', { format: 'CSV', date: '' }));
  await captureScreen('report-delete');
  await pressControl(t('cancel'));
  await pressControl(t('close'));

  await fillField(t('report:fields.initials'), 'Too long');
  await pressControl(t('report:export'));
  await waitForText(t('validation.tooLong', { count: 6 }));
  await captureScreen('report-invalid');
}

export async function captureReportWarnings(driver) {
  const { t, pressControl, waitForText, controlDevice, captureScreen } = driver;
  await controlDevice(airHandler, 'setForce', 15, 600);
  await controlDevice(airHandler, 'setFault', 14, 'shortCircuit');
  await openModule(driver, 'AHU 1 panel');
  await forceOn(driver, 'Heating pump');
  await pressControl(t('points:report'));
  await captureScreen('report-warnings');
  await pressControl(t('report:export'));
  await waitForText(t('report:forced.releaseAndExport'));
  await captureScreen('report-forced-prompt');
  await pressControl(t('report:exportAnyway'));
  await waitForText(t('report:faults.message'));
  await captureScreen('report-fault-prompt');
  await pressControl(t('cancel'));

  await controlDevice(airHandler, 'setMode', 'unreachable');
  await waitForText(t('report:readings.last'));
  await captureScreen('report-offline');
  await pressControl(t('report:export'));
  await captureScreen('report-unknown-prompt');
}

export async function captureEmptyReport(driver) {
  await openModule(driver, 'Roof chillers');
  await driver.pressControl(driver.t('points:report'));
  await driver.captureScreen('report-empty');
}

export async function captureSettings(driver) {
  const { t, pressControl, fillField, waitForText, scrollToText, captureScreen } = driver;
  await pressControl(t('tabs.Settings'), 'tab');
  await captureScreen('settings');
  await pressControl(t('settings:initials.label'));
  await fillField(t('settings:initials.label'), 'Too long');
  await pressControl(t('save'));
  await waitForText(t('validation.tooLong', { count: 6 }));
  await captureScreen('settings-initials-invalid');
  await fillField(t('settings:initials.label'), 'JM');
  await pressControl(t('save'));
  await scrollToText(t('settings:exportFormat.title'), 'center');
  await captureScreen('settings-reports');
  await scrollToText(t('settings:about.nobody.title'), 'start');
  await captureScreen('settings-about');
}

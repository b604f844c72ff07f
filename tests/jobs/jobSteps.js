import { screen } from '@testing-library/react-native';
import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { createI18n } from '@i18n/createI18n';
import { exportReport } from '@tests/screens/Report/reportHarness';
import { downloadDocument } from '@tests/support/catalogSteps';
import { confirmForce, makeUnreachable } from '@tests/support/pointActions';
import { advanceTime, fillField, pressControl, setPhoneState } from '@tests/support/renderApp';

// Each job starts and ends on the Devices tab.

export const WIFI_PASSWORD = 'boiler-house';
export const HOLIDAY = { date: '2027-03-29', italianLabel: /29 marzo 2027/ };

async function connectByScan(serial) {
  await pressControl(/^Scan/);
  await pressControl(new RegExp(serial));
  await advanceTime(1000);
}

/** Sets up a new controller's Wi-Fi, then opens its wiring guide in airplane mode. */
export async function runInstallerJob(environment) {
  await connectByScan(SAMPLE_SERIALS.newController);
  await pressControl('Session menu');
  await pressControl('Wi-Fi setup');
  await pressControl('Plant-Room');
  await fillField('Wi-Fi password', WIFI_PASSWORD);
  await pressControl('Send to controller');
  await advanceTime(10_000);
  await pressControl('Continue over IP');
  await screen.findByText('FC-100 · 192.168.1.87 · Connected');
  await pressControl('Back');

  await pressControl('Catalog', 'tab');
  await pressControl('Identify from a photo');
  await pressControl('Take photo');
  await advanceTime(1000);
  await downloadDocument('Wiring guide');
  await setPhoneState(environment, { isAirplaneMode: true });
  await pressControl(/^Open, Wiring guide/);
  await setPhoneState(environment, { isAirplaneMode: false });
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Devices', 'tab');
}

async function pressMainButton(name) {
  await advanceTime(500);
  await pressControl(name);
}

async function checkInputs(inputCount) {
  for (let index = 0; index < inputCount; index += 1) {
    await pressMainButton('Mark OK and go to next');
  }
}

async function checkOutput(requestForce) {
  await requestForce();
  await confirmForce();
  await pressMainButton(/^Release, mark OK/);
}

async function loseAndRegainConnection(module) {
  makeUnreachable(module);
  await advanceTime(12_000);
  module.setMode('normal');
  await advanceTime(20_000);
}

/** Checks the 16 points of an IO-16, with one fault and one lost connection, and exports twice. */
export async function runTechnicianJob({ site }) {
  await connectByScan(SAMPLE_SERIALS.airHandler);
  await pressControl('Next untested');
  await checkInputs(6);
  for (let index = 0; index < 4; index += 1) await checkOutput(() => pressControl('Force On'));
  await loseAndRegainConnection(site.getDevice(SAMPLE_SERIALS.airHandler));
  await fillField('Label', 'Départ; été');
  await fillField('Coefficient a', '0,1');
  await checkInputs(1);
  await pressControl('Fault', 'radio');
  await pressMainButton('Next untested');
  await checkInputs(2);
  for (let index = 0; index < 2; index += 1) {
    await checkOutput(() => fillField('Value to force', '600').then(() => pressControl('Force')));
  }

  await pressControl('Report');
  await fillField('Site', 'Bât. A/B');
  await exportReport('CSV');
  await exportReport('PDF');
  await pressControl('Back');
  await pressControl('Back');
}

/** In Italian: builds a dashboard, adds a holiday and acknowledges an alarm. */
export async function runOperatorJob() {
  const { t } = createI18n('it');
  await pressControl('Settings', 'tab');
  await pressControl('Italiano', 'radio');
  await pressControl(t('tabs.Devices'), 'tab');
  await pressControl(t('devices:addByIp'));
  await fillField(t('devices:fields.ip'), '192.168.1.50');
  await pressControl(t('devices:address.submit'));

  await pressControl(t('dashboard:addWidget'));
  await pressControl('Flow temperature');
  await pressControl(t('dashboard:form.add'));

  await pressControl(t('tabs.Schedule'), 'tab');
  await pressControl(t('schedule:exception.add'));
  await pressControl(HOLIDAY.italianLabel, 'checkbox');
  await pressControl(t('schedule:exception.submit', { count: 1 }));
  await pressControl(t('schedule:write', { count: 1 }));

  await pressControl(t('tabs.Events'), 'tab');
  await pressControl(t('events:acknowledge'));
  await fillField(t('events:initials.label'), 'GB');
  await pressControl(t('events:acknowledge'));
  await pressControl(t('back'));
}

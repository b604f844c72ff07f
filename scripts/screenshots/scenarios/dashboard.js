import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { REFRESH_INTERVAL_MS, TREND_WINDOW_MS } from '@domain/widgetReadings';

const SERIAL = SAMPLE_SERIALS.boilerRoom;
const RESPONSE_MS = 300;

async function openSampleDevice({ t, press, loadSampleRecords, waitForText }, name) {
  await loadSampleRecords();
  await press(name);
  await waitForText(t('connection:states.connected'));
}

/** Runs the timers only while a refresh is in flight, and skips the animation frames after it. */
async function runRefreshes({ clock }, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += REFRESH_INTERVAL_MS) {
    await clock.fastForward(REFRESH_INTERVAL_MS - RESPONSE_MS);
    await clock.runFor(RESPONSE_MS);
  }
}

export async function captureDashboardTrend(driver) {
  const { page, controlDevice, capture } = driver;
  await page.clock.install();
  await openSampleDevice(driver, 'Boiler room');
  await runRefreshes(page, TREND_WINDOW_MS);
  await capture('dashboard');
  await controlDevice(SERIAL, 'setMode', 'unreachable');
  await runRefreshes(page, 60_000);
  await controlDevice(SERIAL, 'setMode', 'normal');
  await runRefreshes(page, 60_000);
  await capture('dashboard-gap');
}

export async function captureDashboardStates(driver) {
  const { t, press, waitForText, controlDevice, setPhoneState, capture } = driver;
  await openSampleDevice(driver, 'Main meter');
  await capture('dashboard-meter');
  await controlDevice(SAMPLE_SERIALS.meter, 'setVariable', 'POWER_FACTOR', 0);
  await controlDevice(SAMPLE_SERIALS.meter, 'setVariable', 'L1_VOLTAGE', -12.5);
  await waitForText(t('dashboard:statuses.belowRange'));
  await capture('dashboard-below-range');
  await press(t('back'));
  await press('Boiler room');
  await waitForText(t('dashboard:trend.collecting'));
  await capture('dashboard-first-sample');
  await controlDevice(SERIAL, 'setVariable', 'FLOW_TEMP', 96.5);
  await controlDevice(SERIAL, 'setVariable', 'OUTDOOR_TEMP', null);
  await controlDevice(SERIAL, 'setVariable', 'PUMP1_RUN', 0);
  await waitForText(t('dashboard:statuses.missing'));
  await capture('dashboard-faults');
  await setPhoneState({ isWifiOn: false });
  await waitForText(t('dashboard:statuses.stale'));
  await capture('dashboard-stale');
  await driver.restartApp();
  await press('Boiler room');
  await capture('dashboard-offline');
}

export async function captureDashboardEditing(driver) {
  const { page, t, press, fillField, capture } = driver;
  await openSampleDevice(driver, 'Boiler room');
  await press(t('dashboard:edit'));
  await capture('dashboard-edit');
  const { y } = await page.getByText('Flow temperature').boundingBox();
  await page.mouse.move(40, y + 16);
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(40, y + 170, { steps: 12 });
  await page.waitForTimeout(400);
  await page.mouse.up();
  await page.waitForTimeout(400);
  await press(t('dashboard:done'));
  await capture('dashboard-reordered');
  await press(t('dashboard:edit'));
  await press(t('dashboard:removeNamed', { title: 'Pump 1' }));
  await capture('dashboard-remove');
  await press(t('cancel'));

  await press(t('dashboard:addWidget'));
  await driver.waitForText('Return temperature');
  await capture('widget-variables');
  await fillField(t('dashboard:picker.search'), 'chiller');
  await capture('widget-no-match');
  await fillField(t('dashboard:picker.search'), 'return');
  await press('Return temperature');
  await press(t('dashboard:types.gauge'), 'radio');
  await capture('widget-form');
  await fillField(t('dashboard:form.max'), '-5');
  await press(t('dashboard:form.add'));
  await capture('widget-form-invalid');
}

export async function captureDashboardEmpty({ t, press, fillField, waitForText, capture }) {
  await press(t('devices:addByIp'));
  await fillField(t('devices:fields.ip'), '192.168.1.50');
  await press(t('devices:address.submit'));
  await waitForText(t('connection:states.connected'));
  await capture('dashboard-empty');
}

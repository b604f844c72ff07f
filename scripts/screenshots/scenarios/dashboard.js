import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { REFRESH_INTERVAL_MS, TREND_WINDOW_MS } from '@domain/widgetReadings';

const SERIAL = SAMPLE_SERIALS.boilerRoom;
const RESPONSE_MS = 300;

async function openSampleDevice({ t, pressControl, loadSampleRecords, waitForText }, name) {
  await loadSampleRecords();
  await pressControl(name);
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
  const { page, controlDevice, captureScreen } = driver;
  await page.clock.install();
  await openSampleDevice(driver, 'Boiler room');
  await runRefreshes(page, TREND_WINDOW_MS);
  await captureScreen('dashboard');
  await controlDevice(SERIAL, 'setMode', 'unreachable');
  await runRefreshes(page, 60_000);
  await controlDevice(SERIAL, 'setMode', 'normal');
  await runRefreshes(page, 60_000);
  await captureScreen('dashboard-gap');
}

export async function captureDashboardStates(driver) {
  const { t, pressControl, waitForText, controlDevice, setPhoneState, captureScreen } = driver;
  await openSampleDevice(driver, 'Main meter');
  await captureScreen('dashboard-meter');
  await controlDevice(SAMPLE_SERIALS.meter, 'setVariable', 'POWER_FACTOR', 0);
  await controlDevice(SAMPLE_SERIALS.meter, 'setVariable', 'L1_VOLTAGE', -12.5);
  await waitForText(t('dashboard:statuses.belowRange'));
  await captureScreen('dashboard-below-range');
  await pressControl(t('back'));
  await pressControl('Boiler room');
  await waitForText(t('dashboard:trend.collecting'));
  await captureScreen('dashboard-first-sample');
  await controlDevice(SERIAL, 'setVariable', 'FLOW_TEMP', 96.5);
  await controlDevice(SERIAL, 'setVariable', 'OUTDOOR_TEMP', null);
  await controlDevice(SERIAL, 'setVariable', 'PUMP1_RUN', 0);
  await waitForText(t('dashboard:statuses.missing'));
  await captureScreen('dashboard-faults');
  await setPhoneState({ isWifiOn: false });
  await waitForText(t('dashboard:statuses.stale'));
  await captureScreen('dashboard-stale');
  await driver.restartApp();
  await pressControl('Boiler room');
  await captureScreen('dashboard-offline');
}

export async function captureDashboardEditing(driver) {
  const { page, t, pressControl, fillField, captureScreen } = driver;
  await openSampleDevice(driver, 'Boiler room');
  await pressControl(t('dashboard:edit'));
  await captureScreen('dashboard-edit');
  const { y } = await page.getByText('Flow temperature').boundingBox();
  await page.mouse.move(40, y + 16);
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(40, y + 170, { steps: 12 });
  await page.waitForTimeout(400);
  await page.mouse.up();
  await page.waitForTimeout(400);
  await pressControl(t('dashboard:done'));
  await captureScreen('dashboard-reordered');
  await pressControl(t('dashboard:edit'));
  await pressControl(t('dashboard:removeNamed', { title: 'Pump 1' }));
  await captureScreen('dashboard-remove');
  await pressControl(t('cancel'));

  await pressControl(t('dashboard:addWidget'));
  await driver.waitForText('Return temperature');
  await captureScreen('widget-variables');
  await fillField(t('dashboard:picker.search'), 'chiller');
  await captureScreen('widget-no-match');
  await fillField(t('dashboard:picker.search'), 'return');
  await pressControl('Return temperature');
  await pressControl(t('dashboard:types.gauge'), 'radio');
  await captureScreen('widget-form');
  await fillField(t('dashboard:form.max'), '-5');
  await pressControl(t('dashboard:form.add'));
  await captureScreen('widget-form-invalid');
}

export async function captureDashboardEmpty({
  t,
  pressControl,
  fillField,
  waitForText,
  captureScreen,
}) {
  await pressControl(t('devices:addByIp'));
  await fillField(t('devices:fields.ip'), '192.168.1.50');
  await pressControl(t('devices:address.submit'));
  await waitForText(t('connection:states.connected'));
  await captureScreen('dashboard-empty');
}

import { format } from 'date-fns/format';
import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';

const DAY_MS = 86_400_000;

const formatFutureDate = (dayCount) => format(Date.now() + dayCount * DAY_MS, 'yyyy-MM-dd');

function controlBoilerRoom({ controlDevice }, ...call) {
  return controlDevice(SAMPLE_SERIALS.boilerRoom, ...call);
}

async function openSchedule({ t, pressControl, loadSampleRecords }) {
  await loadSampleRecords();
  await pressControl('Boiler room');
  await pressControl(t('tabs.Schedule'), 'tab');
}

async function submitSlot({ t, pressControl }, startHour, endHour) {
  await pressControl(t('schedule:picker.hour', { value: startHour }), 'radio');
  await pressControl(new RegExp(`^${t('schedule:picker.end')} (?!24)`), 'radio');
  await pressControl(t('schedule:picker.hour', { value: endHour }), 'radio');
  await pressControl(t('schedule:add'));
}

async function addSaturdaySlot(driver) {
  await driver.pressControl(driver.t('schedule:weekdays.6'), 'radio');
  await driver.pressControl(driver.t('schedule:slot.add'));
  await submitSlot(driver, '08', '13');
}

export async function captureScheduleEditing(driver) {
  const { page, t, pressControl, captureScreen } = driver;
  await controlBoilerRoom(driver, 'setSchedule', 1, {
    exceptions: [
      { date: formatFutureDate(-10), mode: 'on' },
      { date: formatFutureDate(14), mode: 'off' },
    ],
  });
  await openSchedule(driver);
  await pressControl(t('schedule:weekdays.1'), 'radio');
  await captureScreen('schedule-week');
  await addSaturdaySlot(driver);
  await captureScreen('schedule-draft');

  await pressControl(t('schedule:slot.add'));
  await captureScreen('schedule-slot');
  await submitSlot(driver, '11', '15');
  await captureScreen('schedule-overlap');
  await pressControl(t('schedule:picker.start'), 'radio');
  await submitSlot(driver, '22', '06');
  await captureScreen('schedule-overnight');
  await pressControl(t('schedule:overnight.confirm'));

  await pressControl(t('schedule:weekdays.1'), 'radio');
  await pressControl(/^06:00/);
  await pressControl(t('schedule:picker.minute', { value: '30' }), 'radio');
  await captureScreen('schedule-slot-edit');
  await pressControl(t('schedule:apply'));
  await pressControl(/^13:30/);
  await pressControl(t('delete'));
  await pressControl(t('schedule:copy.action'));
  await pressControl(t('schedule:weekdays.2'), 'checkbox');
  await captureScreen('schedule-copy');
  await pressControl(t('schedule:copy.submit'));

  await pressControl(t('schedule:exception.add'));
  const days = page.getByRole('checkbox', { disabled: false });
  await days.last().click();
  await captureScreen('schedule-calendar');
  await pressControl(t('schedule:exception.submit', { count: 1 }));
  await page.getByText(t('schedule:modes.off')).last().scrollIntoViewIfNeeded();
  await captureScreen('schedule-changes');
  await pressControl(t('schedule:modes.on'));
  await captureScreen('schedule-exception-edit');
  await pressControl(t('cancel'));
  await pressControl(t('schedule:discard.action'));
  await captureScreen('schedule-discard');
}

export async function captureScheduleWrite(driver) {
  const { t, pressControl, waitForText, captureScreen } = driver;
  await controlBoilerRoom(driver, 'setClockOffset', 47 * 60_000);
  await openSchedule(driver);
  await addSaturdaySlot(driver);
  await pressControl('Hot water', 'radio');
  await captureScreen('schedule-notices');
  await pressControl(t('schedule:show'));

  await controlBoilerRoom(driver, 'setSchedule', 1, {
    exceptions: [{ date: formatFutureDate(3), mode: 'off' }],
  });
  await pressControl(t('schedule:write', { count: 1 }));
  await waitForText(t('schedule:conflict.message'));
  await captureScreen('schedule-conflict');
  await controlBoilerRoom(driver, 'setMode', 'refusing');
  await pressControl(t('schedule:conflict.writeDraft'));
  await waitForText(t('schedule:writeFailure.refusedTitle'));
  await captureScreen('schedule-refused');
}

export async function captureScheduleRemovedChannel(driver) {
  const { t, pressControl, waitForText, captureScreen } = driver;
  await openSchedule(driver);
  await addSaturdaySlot(driver);
  await controlBoilerRoom(driver, 'removeSchedule', 1);
  await pressControl(t('tabs.Events'), 'tab');
  await pressControl(t('tabs.Schedule'), 'tab');
  await waitForText(t('schedule:removed.title'));
  await captureScreen('schedule-removed-channel');
}

export async function captureScheduleOffline(driver) {
  const { t, pressControl, waitForText, setPhoneState, captureScreen } = driver;
  await setPhoneState({ isWifiOn: false });
  await openSchedule(driver);
  await waitForText(t('schedule:empty.unread.title'));
  await captureScreen('schedule-unread');
  await setPhoneState({ isWifiOn: true });
  await addSaturdaySlot(driver);
  await controlBoilerRoom(driver, 'setMode', 'unreachable');
  await pressControl(t('schedule:write', { count: 1 }));
  await waitForText(t('schedule:writeFailure.unconfirmedTitle'));
  await captureScreen('schedule-unconfirmed');
  await pressControl(t('close'));
  await driver.page.getByText(t('schedule:stale')).scrollIntoViewIfNeeded();
  await captureScreen('schedule-offline');
}

export async function captureScheduleLoading(driver) {
  const { t, pressControl, waitForText, loadSampleRecords, captureScreen } = driver;
  await loadSampleRecords();
  await pressControl('Boiler room');
  await waitForText(t('connection:states.connected'));
  await controlBoilerRoom(driver, 'setMode', 'slow');
  await pressControl(t('tabs.Schedule'), 'tab');
  await captureScreen('schedule-loading');
  await pressControl(t('tabs.Events'), 'tab');
  await captureScreen('events-loading');
}

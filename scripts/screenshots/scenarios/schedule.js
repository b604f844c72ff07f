import { format } from 'date-fns/format';
import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';

const DAY_MS = 86_400_000;

const formatFutureDate = (dayCount) => format(Date.now() + dayCount * DAY_MS, 'yyyy-MM-dd');

function controlBoilerRoom({ controlDevice }, ...call) {
  return controlDevice(SAMPLE_SERIALS.boilerRoom, ...call);
}

async function openSchedule({ t, press, loadSampleRecords }) {
  await loadSampleRecords();
  await press('Boiler room');
  await press(t('tabs.Schedule'), 'tab');
}

async function submitSlot({ t, press }, startHour, endHour) {
  await press(t('schedule:picker.hour', { value: startHour }), 'radio');
  await press(new RegExp(`^${t('schedule:picker.end')} (?!24)`), 'radio');
  await press(t('schedule:picker.hour', { value: endHour }), 'radio');
  await press(t('schedule:add'));
}

async function addSaturdaySlot(driver) {
  await driver.press(driver.t('schedule:weekdays.6'), 'radio');
  await driver.press(driver.t('schedule:slot.add'));
  await submitSlot(driver, '08', '13');
}

export async function captureScheduleEditing(driver) {
  const { page, t, press, capture } = driver;
  await controlBoilerRoom(driver, 'setSchedule', 1, {
    exceptions: [
      { date: formatFutureDate(-10), mode: 'on' },
      { date: formatFutureDate(14), mode: 'off' },
    ],
  });
  await openSchedule(driver);
  await press(t('schedule:weekdays.1'), 'radio');
  await capture('schedule-week');
  await addSaturdaySlot(driver);
  await capture('schedule-draft');

  await press(t('schedule:slot.add'));
  await capture('schedule-slot');
  await submitSlot(driver, '11', '15');
  await capture('schedule-overlap');
  await press(t('schedule:picker.start'), 'radio');
  await submitSlot(driver, '22', '06');
  await capture('schedule-overnight');
  await press(t('schedule:overnight.confirm'));

  await press(t('schedule:weekdays.1'), 'radio');
  await press(/^06:00/);
  await press(t('schedule:picker.minute', { value: '30' }), 'radio');
  await capture('schedule-slot-edit');
  await press(t('schedule:apply'));
  await press(/^13:30/);
  await press(t('delete'));
  await press(t('schedule:copy.action'));
  await press(t('schedule:weekdays.2'), 'checkbox');
  await capture('schedule-copy');
  await press(t('schedule:copy.submit'));

  await press(t('schedule:exception.add'));
  const days = page.getByRole('checkbox', { disabled: false });
  await days.last().click();
  await capture('schedule-calendar');
  await press(t('schedule:exception.submit', { count: 1 }));
  await page.getByText(t('schedule:modes.off')).last().scrollIntoViewIfNeeded();
  await capture('schedule-changes');
  await press(t('schedule:modes.on'));
  await capture('schedule-exception-edit');
  await press(t('cancel'));
  await press(t('schedule:discard.action'));
  await capture('schedule-discard');
}

export async function captureScheduleWrite(driver) {
  const { t, press, waitForText, capture } = driver;
  await controlBoilerRoom(driver, 'setClockOffset', 47 * 60_000);
  await openSchedule(driver);
  await addSaturdaySlot(driver);
  await press('Hot water', 'radio');
  await capture('schedule-notices');
  await press(t('schedule:show'));

  await controlBoilerRoom(driver, 'setSchedule', 1, {
    exceptions: [{ date: formatFutureDate(3), mode: 'off' }],
  });
  await press(t('schedule:write', { count: 1 }));
  await waitForText(t('schedule:conflict.message'));
  await capture('schedule-conflict');
  await controlBoilerRoom(driver, 'setMode', 'refusing');
  await press(t('schedule:conflict.writeDraft'));
  await waitForText(t('schedule:writeFailure.refusedTitle'));
  await capture('schedule-refused');
}

export async function captureScheduleRemovedChannel(driver) {
  const { t, press, waitForText, capture } = driver;
  await openSchedule(driver);
  await addSaturdaySlot(driver);
  await controlBoilerRoom(driver, 'removeSchedule', 1);
  await press(t('tabs.Events'), 'tab');
  await press(t('tabs.Schedule'), 'tab');
  await waitForText(t('schedule:removed.title'));
  await capture('schedule-removed-channel');
}

export async function captureScheduleOffline(driver) {
  const { t, press, waitForText, setPhoneState, capture } = driver;
  await setPhoneState({ isWifiOn: false });
  await openSchedule(driver);
  await waitForText(t('schedule:empty.unread.title'));
  await capture('schedule-unread');
  await setPhoneState({ isWifiOn: true });
  await addSaturdaySlot(driver);
  await controlBoilerRoom(driver, 'setMode', 'unreachable');
  await press(t('schedule:write', { count: 1 }));
  await waitForText(t('schedule:writeFailure.unconfirmedTitle'));
  await capture('schedule-unconfirmed');
  await press(t('close'));
  await driver.page.getByText(t('schedule:stale')).scrollIntoViewIfNeeded();
  await capture('schedule-offline');
}

export async function captureScheduleLoading(driver) {
  const { t, press, waitForText, loadSampleRecords, capture } = driver;
  await loadSampleRecords();
  await press('Boiler room');
  await waitForText(t('connection:states.connected'));
  await controlBoilerRoom(driver, 'setMode', 'slow');
  await press(t('tabs.Schedule'), 'tab');
  await capture('schedule-loading');
  await press(t('tabs.Events'), 'tab');
  await capture('events-loading');
}

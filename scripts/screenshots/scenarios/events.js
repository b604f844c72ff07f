import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';

async function openEvents({ t, press, loadSampleRecords }) {
  await loadSampleRecords();
  await press('Boiler room');
  await press(t('tabs.Events'), 'tab');
}

export async function captureEventAcknowledgment(driver) {
  const { t, press, fillField, waitForText, controlDevice, capture } = driver;
  await openEvents(driver);
  await waitForText('Burner lockout');
  await capture('events-list');
  await press(t('events:filters.unacknowledged', { total: 1 }), 'radio');
  await press(t('events:acknowledge'));
  await fillField(t('events:initials.label'), 'ML');
  await capture('events-initials');
  await press(t('events:acknowledge'));
  await waitForText(t('events:empty.unacknowledged.title'));
  await capture('events-all-acknowledged');

  await press(t('events:empty.showAll'));
  await controlDevice(SAMPLE_SERIALS.boilerRoom, 'resetLog');
  await waitForText(t('events:previousLog'));
  await capture('events-log-reset');
  await controlDevice(SAMPLE_SERIALS.boilerRoom, 'setMode', 'refusing');
  await press(t('events:acknowledge'));
  await waitForText(t('events:writeFailure.refusedTitle'));
  await capture('events-refused');
}

export async function captureEventsOffline(driver) {
  const { page, t, waitForText, setPhoneState, capture } = driver;
  await setPhoneState({ isWifiOn: false });
  await openEvents(driver);
  await waitForText(t('events:empty.unread.title'));
  await capture('events-unread');

  await page.evaluate((serial) => {
    const controller = globalThis.ferrulePreview.site.getDevice(serial);
    for (let index = 0; index < 2_100; index += 1) controller.raiseEvent({ active: false });
  }, SAMPLE_SERIALS.boilerRoom);
  await setPhoneState({ isWifiOn: true });
  await waitForText(t('events:truncated'));
  await capture('events-truncated');
  await setPhoneState({ isWifiOn: false });
  await waitForText(t('events:stale'));
  await capture('events-offline');
}

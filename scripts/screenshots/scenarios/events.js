import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';

async function openEvents({ t, pressControl, loadSampleRecords }) {
  await loadSampleRecords();
  await pressControl('Boiler room');
  await pressControl(t('tabs.Events'), 'tab');
}

export async function captureEventAcknowledgment(driver) {
  const { t, pressControl, fillField, waitForText, controlDevice, captureScreen } = driver;
  await openEvents(driver);
  await waitForText('Burner lockout');
  await captureScreen('events-list');
  await pressControl(t('events:filters.unacknowledged', { total: 1 }), 'radio');
  await pressControl(t('events:acknowledge'));
  await fillField(t('events:initials.label'), 'ML');
  await captureScreen('events-initials');
  await pressControl(t('events:acknowledge'));
  await waitForText(t('events:empty.unacknowledged.title'));
  await captureScreen('events-all-acknowledged');

  await pressControl(t('events:empty.showAll'));
  await controlDevice(SAMPLE_SERIALS.boilerRoom, 'resetLog');
  await waitForText(t('events:previousLog'));
  await captureScreen('events-log-reset');
  await controlDevice(SAMPLE_SERIALS.boilerRoom, 'setMode', 'refusing');
  await pressControl(t('events:acknowledge'));
  await waitForText(t('events:writeFailure.refusedTitle'));
  await captureScreen('events-refused');
}

export async function captureEventsOffline(driver) {
  const { page, t, waitForText, setPhoneState, captureScreen } = driver;
  await setPhoneState({ isWifiOn: false });
  await openEvents(driver);
  await waitForText(t('events:empty.unread.title'));
  await captureScreen('events-unread');

  await page.evaluate((serial) => {
    const controller = globalThis.ferrulePreview.site.getDevice(serial);
    for (let index = 0; index < 2_100; index += 1) controller.raiseEvent({ active: false });
  }, SAMPLE_SERIALS.boilerRoom);
  await setPhoneState({ isWifiOn: true });
  await waitForText(t('events:truncated'));
  await captureScreen('events-truncated');
  await setPhoneState({ isWifiOn: false });
  await waitForText(t('events:stale'));
  await captureScreen('events-offline');
}

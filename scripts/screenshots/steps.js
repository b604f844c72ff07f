/** Loads the sample records and opens the Points list of `deviceName`. */
export async function openModule({ t, press, waitForText, loadSampleRecords }, deviceName) {
  await loadSampleRecords();
  await press(deviceName);
  await waitForText(`· ${t('connection:states.connected')}`);
}

/** Forces the digital output `name` On from the Points list, and returns to that list. */
export async function forceOn({ t, press, waitForText }, name) {
  await press(name);
  await press(t('forcing:forceOn'));
  await waitForText(t('forcing:confirm.duration'));
  await press(t('forcing:force'));
  await waitForText(t('forcing:explanation.timed', { minutes: 15 }));
  await press(t('back'));
}

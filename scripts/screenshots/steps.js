/** Loads the sample records and opens the Points list of `deviceName`. */
export async function openModule({ t, pressControl, waitForText, loadSampleRecords }, deviceName) {
  await loadSampleRecords();
  await pressControl(deviceName);
  await waitForText(`· ${t('connection:states.connected')}`);
}

/** Forces the digital output `name` On from the Points list, and returns to that list. */
export async function forceOn({ t, pressControl, waitForText }, name) {
  await pressControl(name);
  await pressControl(t('forcing:forceOn'));
  await waitForText(t('forcing:confirm.duration'));
  await pressControl(t('forcing:force'));
  await waitForText(t('forcing:explanation.timed', { minutes: 15 }));
  await pressControl(t('back'));
}

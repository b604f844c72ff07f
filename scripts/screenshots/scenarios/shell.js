import { openModule } from '../steps';

export async function captureShellFailures(driver) {
  const { page, t, pressControl, waitForText, consoleProblems, captureScreen } = driver;
  await openModule(driver, 'AHU 1 panel');
  await page.evaluate(() => {
    globalThis.ferrulePreview.services.useKeepAwake = () => {
      throw new Error('Simulated render failure');
    };
  });
  const problemCount = consoleProblems.length;
  await pressControl('Door switch');
  await waitForText(t('restart.crashTitle'));
  await captureScreen('shell-crash');
  // React logs the simulated failure.
  consoleProblems.splice(problemCount);

  await driver.replaceStoredText({ '"name":"Main meter"': 'not JSON' });
  await waitForText(t('devices:storage.title'));
  await captureScreen('devices-storage-problem');

  await page.evaluate(() => {
    globalThis.ferrulePreview.services.storage.getAllKeys = () =>
      Promise.reject(new Error('Simulated storage failure'));
  });
  await driver.restartApp();
  await waitForText(t('restart.startupTitle'));
  await captureScreen('shell-startup-failure');
}

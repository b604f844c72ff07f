import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { saveSampleDevice } from '@dev/samples/saveSampleDevice';
import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { createRepositories } from '@repositories/createRepositories';
import { advanceTime, launchApp, openDevice, pressControl } from './renderApp';

const DEVICE_NAME = 'Boiler room';

export async function openControllerTab(tabName) {
  await openDevice(DEVICE_NAME);
  await pressControl(tabName, 'tab');
  await advanceTime(300);
}

/**
 * Renders the app on the tab `tabName` of the sample boiler room. `prepareController` changes the
 * simulated controller first, and `device` and `settings` the stored records.
 */
export async function renderControllerTab(
  tabName,
  { prepareController, device, settings, phone } = {},
) {
  const environment = createFakeEnvironment({ phone });
  const controller = environment.site.getDevice(SAMPLE_SERIALS.boilerRoom);
  prepareController?.(controller);
  const repositories = createRepositories(environment.services);
  await saveSampleDevice(repositories, controller, { name: DEVICE_NAME, ...device });
  await repositories.settings.saveSettings(settings);
  await launchApp(environment);
  await openControllerTab(tabName);
  return { ...environment, controller };
}

import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { BOILER_ROOM_WIDGETS } from '@dev/samples/sampleWidgets';
import { saveSampleDevice } from '@dev/samples/saveSampleDevice';
import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { createRepositories } from '@repositories/createRepositories';
import { launchApp, openDevice } from '@tests/support/renderApp';

/** Opens the boiler room controller with `widgets`. `values` fixes its variables by ref. */
export async function openDashboard({ widgets = BOILER_ROOM_WIDGETS, values = {} } = {}) {
  const environment = createFakeEnvironment();
  const controller = environment.site.getDevice(SAMPLE_SERIALS.boilerRoom);
  Object.entries(values).forEach(([ref, value]) => controller.setVariable(ref, value));
  const repositories = createRepositories(environment.services);
  const deviceId = await saveSampleDevice(repositories, controller, { name: 'Boiler room' });
  await repositories.widgets.updateRecord(deviceId, () => widgets);
  await launchApp(environment);
  await openDevice('Boiler room');

  return {
    ...environment,
    controller,
    listRequests: (name) => controller.requestLog.filter(({ method }) => method === name),
    loadStoredWidgets: () => createRepositories(environment.services).widgets.loadRecord(deviceId),
  };
}

import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { createFakeFetch } from '@dev/fakes/createFakeFetch';
import { saveSampleDevice } from '@dev/samples/saveSampleDevice';
import { createSimulatedDevice } from '@dev/simulator/createSimulatedDevice';
import { createSite } from '@dev/simulator/createSite';
import { createRuntime } from '@operations/createRuntime';

/**
 * Resolves to a runtime with a connected IP session to a simulated controller, built from
 * `controllerOptions`, that answers without latency.
 */
export async function connectController(controllerOptions) {
  const controller = createSimulatedDevice({
    model: 'FC-300',
    serial: '00C42A17',
    ip: '192.168.1.50',
    ...controllerOptions,
  });
  const site = createSite({ devices: [controller] });
  const { services, phone } = createFakeEnvironment({ site });
  const fetch = createFakeFetch({ site, phone, latencyMs: 0 });
  const runtime = await createRuntime({ ...services, fetch });
  const deviceId = await saveSampleDevice(runtime.repositories, controller);
  await runtime.sessions.getSession(deviceId).connectDevice();
  return { runtime, deviceId, controller };
}

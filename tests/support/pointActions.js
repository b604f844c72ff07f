import { act, screen } from '@testing-library/react-native';
import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { advanceTime, pressControl, renderSampleApp } from './renderApp';

/** Channels of the sample IO-16. */
export const CHANNELS = {
  doorSwitch: 6,
  heatingPump: 8,
  humidifier: 10,
  supplyWater: 11,
  returnAir: 13,
  heatingValve: 15,
};

/** Opens the Points list of the sample IO-16; `module` is its simulator. */
export async function openAirHandler() {
  const environment = await renderSampleApp({ deviceName: 'AHU 1 panel' });
  return { ...environment, module: environment.site.getDevice(SAMPLE_SERIALS.airHandler) };
}

/** Also waits until a press no longer counts as the second half of a double tap. */
export async function openPoint(name) {
  await pressControl(name);
  await advanceTime(500);
}

export async function confirmForce() {
  await pressControl('Force');
  await advanceTime(500);
}

/** Forces the sample heating pump On, and stays on its Point detail. */
export async function forceHeatingPump() {
  const environment = await openAirHandler();
  await openPoint('Heating pump');
  await pressControl('Force On');
  await confirmForce();
  return environment;
}

export function listRequests(device, method) {
  return device.requestLog.filter((request) => request.method === method);
}

export function getStatusOption(name) {
  return screen.getByRole('radio', { name });
}

/** Takes a simulated device out of range, which drops its Bluetooth connection at once. */
export function makeUnreachable(device) {
  act(() => device.setMode('unreachable'));
}

import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { advanceTime, pressControl, renderSampleApp } from '@tests/support/renderApp';

/** Opens the sample IO-16 on its Points list. `device` is the simulated module. */
export async function renderPointList() {
  const environment = await renderSampleApp({ deviceName: 'AHU 1 panel' });
  return { ...environment, device: environment.site.getDevice(SAMPLE_SERIALS.airHandler) };
}

export async function renderReport() {
  const environment = await renderPointList();
  await pressControl('Report');
  return environment;
}

/** Presses the button `name`, then waits for the Bluetooth read that precedes an export. */
export async function pressAndWait(name) {
  await pressControl(name);
  await advanceTime(1000);
}

export async function exportReport(formatName) {
  await pressControl(formatName, 'radio');
  await pressAndWait('Export');
}

export function readSharedText({ sharedFiles }) {
  return new TextDecoder().decode(sharedFiles.at(-1).bytes);
}

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { loadSampleRecords } from '@dev/samples/loadSampleRecords';
import { App } from '@src/App';

// Long enough for a sheet's animation or a write to a simulated device.
const SETTLE_MS = 300;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app on `environment`, as a launch on a phone that already holds its data. */
export async function launchApp(environment) {
  render(<App services={environment.services} />);
  await advanceTime(SETTLE_MS);
}

/** Renders the whole app on a fresh install; `options` are those of createFakeEnvironment. */
export async function renderApp(options) {
  const environment = createFakeEnvironment(options);
  await launchApp(environment);
  return environment;
}

/** Renders the app with the sample records, and opens the device named `deviceName` if given. */
export async function renderSampleApp({ deviceName, ...options } = {}) {
  const environment = createFakeEnvironment(options);
  const deviceIds = await loadSampleRecords(environment);
  await launchApp(environment);
  if (deviceName) await openDevice(deviceName);
  return { ...environment, deviceIds };
}

export async function restartApp(environment) {
  screen.unmount();
  await advanceTime(SETTLE_MS);
  await launchApp(environment);
}

/** Presses the last match, which is the one in the topmost sheet when there is one. */
export async function pressControl(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime(SETTLE_MS);
}

/** Types into the field labelled `label`, then leaves the field. */
export async function fillField(label, text) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  fireEvent.changeText(input, text);
  await advanceTime(0);
  fireEvent(input, 'blur');
  await advanceTime(0);
}

export async function openDevice(deviceName) {
  await pressControl(deviceName);
  await advanceTime(1000);
}

export async function setPhoneState({ phone }, changes) {
  act(() => phone.setState(changes));
  await advanceTime(SETTLE_MS);
}

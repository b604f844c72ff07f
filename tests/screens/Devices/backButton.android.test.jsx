import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { forceHeatingPump } from '@tests/support/pointActions';
import { advanceTime, pressControl, renderSampleApp } from '@tests/support/renderApp';

async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(300);
}

async function forceAndOpenDevices() {
  const environment = await forceHeatingPump();
  await pressAndroidBack();
  await pressAndroidBack();
  await pressControl('Keep forced');
  return environment;
}

beforeEach(() => {
  jest.spyOn(BackHandler, 'exitApp').mockReset();
});

test('Back leaves the app at once when nothing is forced', async () => {
  await renderSampleApp();

  await pressAndroidBack();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

test('Back out of the app asks while an output is forced', async () => {
  await forceAndOpenDevices();

  await pressAndroidBack();

  expect(screen.getByText(/after you close the app/)).toBeOnTheScreen();
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
});

test('Release frees the output and then leaves the app', async () => {
  const { module } = await forceAndOpenDevices();
  await pressAndroidBack();

  await pressControl('Release');

  expect(module.getForces()).toEqual({});
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

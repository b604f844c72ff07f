import { screen } from '@testing-library/react-native';
import { RECOGNITION_MS } from '@dev/fakes/createFakeCamera';
import { openCamera, readLabel } from '@tests/support/catalogSteps';
import { advanceTime, pressControl, renderApp, setPhoneState } from '@tests/support/renderApp';

const queryHeading = (name) => screen.queryByRole('heading', { name });

async function renderCamera({ fault = 'none', hasCameraPermission = true } = {}) {
  const environment = await renderApp({ phone: { hasCameraPermission } });
  environment.cameraStore.setState({ fault });
  await openCamera();
  return environment;
}

describe('without camera permission', () => {
  test('Open settings opens the app settings', async () => {
    const { systemLog } = await renderCamera({ hasCameraPermission: false });

    await pressControl('Open settings');

    expect(systemLog.openedSettings).toEqual(['app']);
  });

  test('a photo from the library is still read', async () => {
    const environment = await renderCamera({ hasCameraPermission: false });

    await readLabel(environment, 'clean', 'Choose from library');

    expect(queryHeading('FC-300')).toBeOnTheScreen();
  });

  test('the camera starts on the return from granting it, with no second request', async () => {
    const environment = await renderCamera({ hasCameraPermission: false });
    const requestPermission = jest.spyOn(environment.services.camera, 'requestPermission');

    await setPhoneState(environment, { appState: 'background', hasCameraPermission: true });
    await setPhoneState(environment, { appState: 'active' });

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    expect(requestPermission).not.toHaveBeenCalled();
  });
});

test('a camera that does not start is explained', async () => {
  await renderCamera({ fault: 'cameraFails' });

  expect(queryHeading('The camera did not start')).toBeOnTheScreen();
});

test('the torch switch turns the torch on', async () => {
  const { cameraStore } = await renderCamera();

  await pressControl('Torch', 'switch');

  expect(cameraStore.getState().isTorchOn).toBe(true);
});

test('a cancelled picker leaves the camera ready', async () => {
  await renderCamera({ fault: 'pickerCancelled' });

  await pressControl('Choose from library');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('the screen says that it is reading', async () => {
  await renderCamera();

  await pressControl('Take photo');

  expect(queryHeading('Reading the label…')).toBeOnTheScreen();
});

test('leaving during the reading opens no product page and keeps no photo', async () => {
  const { services } = await renderCamera();
  await pressControl('Take photo');

  await pressControl('Back');
  await advanceTime(RECOGNITION_MS);

  expect(queryHeading('Catalog')).toBeOnTheScreen();
  expect(await services.files.listPaths()).toEqual([]);
});

test('a label with two codes offers both products', async () => {
  await readLabel(await renderCamera(), 'twoCodes');
  expect(screen.getByRole('button', { name: /^FC-200/ })).toBeOnTheScreen();

  await pressControl(/^IO-16/);

  expect(queryHeading('IO-16')).toBeOnTheScreen();
});

test('the label of another maker gives "No match" with a link to the catalog', async () => {
  await readLabel(await renderCamera(), 'otherMaker');
  expect(queryHeading('No match')).toBeOnTheScreen();

  await pressControl('Browse the catalog');

  expect(queryHeading('Catalog')).toBeOnTheScreen();
});

test('a second photo can follow "No match"', async () => {
  const environment = await renderCamera();
  await readLabel(environment, 'otherMaker');

  await pressControl('Try another photo');
  await readLabel(environment, 'clean');

  expect(queryHeading('FC-300')).toBeOnTheScreen();
});

test('a failed recognition is explained and keeps no photo', async () => {
  const environment = await renderCamera({ fault: 'recognizerFails' });

  await readLabel(environment, 'clean');

  expect(queryHeading('The photo could not be read')).toBeOnTheScreen();
  expect(await environment.services.files.listPaths()).toEqual([]);
});

test('Back from a matched product returns to the catalog, not to the camera', async () => {
  await readLabel(await renderCamera(), 'clean');

  await pressControl('Back');

  expect(queryHeading('Catalog')).toBeOnTheScreen();
});

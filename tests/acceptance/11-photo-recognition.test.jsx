import { screen } from '@testing-library/react-native';
import { openCamera, readLabel } from '@tests/support/catalogSteps';
import { renderApp } from '@tests/support/renderApp';

async function photographLabel(labelName) {
  const environment = await renderApp();
  await openCamera();
  await readLabel(environment, labelName);
  return environment;
}

test.each([
  ['clean', 'FC-300'],
  ['misread', 'IO-8DI'],
])('a photo of the %s label opens the page of %s', async (labelName, code) => {
  await photographLabel(labelName);

  expect(screen.getByRole('heading', { name: code })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download, Wiring guide' })).toBeOnTheScreen();
});

test('the photo is not kept', async () => {
  const { services } = await photographLabel('clean');

  expect(await services.files.listPaths()).toEqual([]);
});

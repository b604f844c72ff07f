import { screen } from '@testing-library/react-native';
import { darkColors } from '@themes/tokens';
import {
  fillField,
  openDevice,
  pressControl,
  renderApp,
  renderSampleApp,
  restartApp,
  setPhoneState,
} from '@tests/support/renderApp';

async function renderSettings() {
  const environment = await renderSampleApp();
  await pressControl('Settings', 'tab');
  return environment;
}

async function saveInitials(text) {
  await pressControl(/^Initials/);
  await fillField('Initials', text);
  await pressControl('Save');
}

async function restartIntoReport(environment) {
  await restartApp(environment);
  await openDevice('AHU 1 panel');
  await pressControl('Report');
}

test.each([
  ['fr', 'Réglages'],
  ['it', 'Impostazioni'],
  ['de', 'Settings'],
])('a first start on a phone in language %s shows "%s"', async (languageCode, expectedName) => {
  await renderApp({ phone: { languageCode } });

  expect(screen.getByRole('tab', { name: expectedName })).toBeOnTheScreen();
});

test('the language applies at once', async () => {
  await renderSettings();

  await pressControl('Italiano', 'radio');

  expect(screen.getByText('Lingua')).toBeOnTheScreen();
});

test('the language is remembered', async () => {
  const environment = await renderSettings();
  await pressControl('Italiano', 'radio');

  await restartApp(environment);

  expect(screen.getByRole('tab', { name: 'Impostazioni' })).toBeOnTheScreen();
});

test('the appearance applies at once', async () => {
  await renderSettings();

  await pressControl('Dark', 'radio');

  expect(screen.getByText('English')).toHaveStyle({ color: darkColors.text });
});

test('the appearance is remembered', async () => {
  const environment = await renderSettings();
  await pressControl('Dark', 'radio');

  await restartApp(environment);

  expect(screen.getByText('Boiler room')).toHaveStyle({ color: darkColors.text });
});

test('trimmed initials are remembered and fill in a report', async () => {
  const environment = await renderSettings();
  await saveInitials(' JM ');

  await restartIntoReport(environment);

  expect(screen.getByLabelText('Technician initials')).toHaveDisplayValue('JM');
});

test('initials of more than 6 characters are refused', async () => {
  await renderSettings();

  await saveInitials('ABCDEFG');

  expect(screen.getByText('Use at most 6 characters.')).toBeOnTheScreen();
});

test('the export format is remembered and selected in a report', async () => {
  const environment = await renderSettings();
  await pressControl(/CSV/, 'radio');

  await restartIntoReport(environment);

  expect(screen.getByRole('radio', { name: 'CSV' })).toBeChecked();
});

test('a setting that cannot be stored is reported and not applied', async () => {
  const environment = await renderSettings();
  await setPhoneState(environment, { isDiskFull: true });

  await pressControl('Italiano', 'radio');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  await pressControl('Close');
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('About shows the version and the documentation host', async () => {
  const { services } = await renderSettings();

  expect(screen.getByText(`Version ${services.appVersion}`)).toBeOnTheScreen();
  expect(screen.getByText(/A request to docs\.ferrule\.example/)).toBeOnTheScreen();
});

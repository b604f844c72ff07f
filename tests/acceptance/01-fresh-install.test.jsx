import { screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/renderApp';

test('a fresh install shows the empty state with Scan and Add by IP', async () => {
  await renderApp();

  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan Bluetooth' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Add by IP' })).toBeEnabled();
});

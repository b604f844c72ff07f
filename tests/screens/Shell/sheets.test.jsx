import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { openAirHandler } from '@tests/support/pointActions';
import { advanceTime, fillField, pressControl, renderApp } from '@tests/support/renderApp';

async function openInitialsSheet() {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl(/^Initials/);
}

async function pressOutsideSheet() {
  fireEvent.press(screen.getByTestId('sheet-outside', { includeHiddenElements: true }));
  await advanceTime(300);
}

test('an open sheet hides the app from screen readers', async () => {
  await openInitialsSheet();

  expect(screen.queryByRole('tab', { name: 'Devices' })).toBeNull();
});

test('a question hides the sheet below it from screen readers', async () => {
  await openAirHandler();
  await pressControl('Report');
  await pressControl('Export');
  await pressControl(/^Earlier reports/);

  await pressControl(/^Delete PDF/);

  expect(screen.getByText('Delete this report?')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Share PDF/ })).toBeNull();
});

test('closing the sheet shows the app to screen readers again', async () => {
  await openInitialsSheet();

  await pressControl('Cancel');

  expect(screen.getByRole('tab', { name: 'Devices' })).toBeOnTheScreen();
});

test('the layer that holds a sheet fills the screen on iOS', async () => {
  await openInitialsSheet();

  expect(screen.getByTestId('modal-surface')).toHaveStyle({ flex: 1 });
});

test('a tap outside closes a sheet without typed text', async () => {
  await openInitialsSheet();

  await pressOutsideSheet();

  expect(screen.queryByText('Technician initials')).toBeNull();
});

test('a tap outside keeps typed text', async () => {
  await openInitialsSheet();
  await fillField('Initials', 'JM');

  await pressOutsideSheet();

  expect(screen.getByDisplayValue('JM')).toBeOnTheScreen();
});

test('a question closes the keyboard of the form behind it', async () => {
  await renderApp();
  await pressControl('Add by IP');
  await fillField('IP address', '192.168');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Back');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  dismissKeyboard.mockRestore();
});

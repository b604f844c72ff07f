import { screen } from '@testing-library/react-native';
import { renderControllerTab } from '@tests/support/controllerTabs';
import { pressControl } from '@tests/support/renderApp';

const renderEventLog = () => renderControllerTab('Events', { settings: { initials: 'AB' } });

test('an acknowledged alarm shows the time and the initials', async () => {
  await renderEventLog();

  await pressControl('Acknowledge');

  expect(screen.getByText('Acknowledged at 09:42 by AB')).toBeOnTheScreen();
});

test('an acknowledged alarm leaves the Unacknowledged filter', async () => {
  await renderEventLog();
  await pressControl('Unacknowledged 1', 'radio');
  expect(screen.getByText('Burner lockout')).toBeOnTheScreen();

  await pressControl('Acknowledge');

  expect(screen.queryByText('Burner lockout')).not.toBeOnTheScreen();
});

test('the controller records the acknowledgment', async () => {
  const { controller } = await renderEventLog();

  await pressControl('Acknowledge');

  expect(controller.listEvents().at(-1)).toMatchObject({ message: 'Burner lockout', ackBy: 'AB' });
});

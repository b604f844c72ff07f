import { fireEvent, screen } from '@testing-library/react-native';
import { countRequests } from '@tests/services/deviceLink/linkHarness';
import { openControllerTab, renderControllerTab } from '@tests/support/controllerTabs';
import {
  advanceTime,
  fillField,
  pressControl,
  restartApp,
  setPhoneState,
} from '@tests/support/renderApp';

const LOCKOUT_EVENT_ID = 7;
const SYNC_INTERVAL_MS = 5000;

function renderEventLog(options) {
  return renderControllerTab('Events', { settings: { initials: 'AB' }, ...options });
}

const getFilter = (name) => screen.getByRole('radio', { name });

describe('synchronization', () => {
  test('shows a new alarm within 5 s', async () => {
    const { controller } = await renderEventLog();

    controller.raiseEvent({ message: 'Frost protection tripped' });
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen.getByText('Frost protection tripped')).toBeOnTheScreen();
  });

  test('takes a cleared alarm out of the Active filter', async () => {
    const { controller } = await renderEventLog();
    await pressControl('Active 2', 'radio');

    controller.clearEvent(LOCKOUT_EVENT_ID);
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen.queryByText('Burner lockout')).not.toBeOnTheScreen();
  });

  test('shows an acknowledgment made elsewhere', async () => {
    const { controller } = await renderEventLog();

    controller.acknowledgeEvent(LOCKOUT_EVENT_ID, 'ZZ');
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen.getByText('Acknowledged at 09:42 by ZZ')).toBeOnTheScreen();
  });

  test('counts only the events of the new log after a reset', async () => {
    const { controller } = await renderEventLog();

    controller.resetLog();
    await advanceTime(SYNC_INTERVAL_MS);

    expect(getFilter('Active 2')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Acknowledge' })).toHaveLength(2);
  });

  test('stops while another tab is visible', async () => {
    const { controller } = await renderEventLog();
    await pressControl('Schedule', 'tab');
    controller.requestLog.length = 0;

    await advanceTime(3 * SYNC_INTERVAL_MS);

    expect(countRequests(controller, 'readEvents')).toBe(0);
  });
});

describe('a log of more than 2,000 events', () => {
  function raiseEvents(controller) {
    for (let index = 0; index < 2_100; index += 1) controller.raiseEvent({ message: 'Filler' });
  }

  test('says that older events are not shown', async () => {
    await renderEventLog({ prepareController: raiseEvents });

    expect(screen.getByText('Older events are not shown.')).toBeOnTheScreen();
  });

  test('renders only a window of rows', async () => {
    await renderEventLog({ prepareController: raiseEvents });

    expect(screen.getAllByText('Filler').length).toBeLessThan(50);
  });
});

describe('acknowledgment', () => {
  test('asks for initials once, and remembers them', async () => {
    const { controller } = await renderEventLog({
      settings: { initials: '' },
      prepareController: (simulated) => simulated.raiseEvent(),
    });

    await pressControl('Acknowledge');
    await fillField('Initials', ' JD ');
    await pressControl('Acknowledge');
    await pressControl('Acknowledge');

    expect(controller.listEvents().slice(-2)).toMatchObject([{ ackBy: 'JD' }, { ackBy: 'JD' }]);
  });

  test('refuses blank initials', async () => {
    await renderEventLog({ settings: { initials: '' } });

    await pressControl('Acknowledge');
    await fillField('Initials', '  ');
    await pressControl('Acknowledge');

    expect(screen.getByText('This field is required.')).toBeOnTheScreen();
  });

  test('is not shown before the controller confirms it', async () => {
    const { controller } = await renderEventLog();
    controller.setMode('slow');

    await pressControl('Acknowledge');

    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeBusy();
    expect(screen.queryByText(/by AB/)).not.toBeOnTheScreen();
  });

  test('that is refused leaves the event unacknowledged', async () => {
    const { controller } = await renderEventLog();
    controller.setMode('refusing');

    await pressControl('Acknowledge');
    expect(screen.getByText('Not acknowledged')).toBeOnTheScreen();
    await pressControl('Close');

    expect(getFilter('Unacknowledged 1')).toBeOnTheScreen();
  });

  test('whose response is lost appears after the reconnection', async () => {
    const { controller } = await renderEventLog();
    controller.setMode('slow');
    await pressControl('Acknowledge');
    controller.setMode('normal');

    await advanceTime(7000);
    await pressControl('Close');

    expect(screen.getByText('Acknowledged at 09:42 by AB')).toBeOnTheScreen();
  });

  test('shows the initials of whoever was first', async () => {
    const { controller } = await renderEventLog();
    controller.acknowledgeEvent(LOCKOUT_EVENT_ID, 'ZZ');

    await pressControl('Acknowledge');

    expect(screen.getByText('Acknowledged at 09:42 by ZZ')).toBeOnTheScreen();
  });

  test('does not reach the next event on a double tap', async () => {
    const { controller } = await renderEventLog({
      prepareController: (simulated) => simulated.raiseEvent(),
    });

    for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
      fireEvent.press(screen.getAllByRole('button', { name: 'Acknowledge' })[0]);
      await advanceTime(150);
    }

    expect(countRequests(controller, 'acknowledgeEvent')).toBe(1);
  });
});

describe('without IP', () => {
  test('stored events stay visible after a restart, and cannot be acknowledged', async () => {
    const environment = await renderEventLog();
    await setPhoneState(environment, { isWifiOn: false });

    await restartApp(environment);
    await openControllerTab('Events');

    expect(screen.getByText('Burner lockout')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
  });

  test('an empty filter does not claim that all is well', async () => {
    const environment = await renderEventLog();
    await pressControl('Acknowledge');
    await pressControl('Unacknowledged 0', 'radio');

    await setPhoneState(environment, { isWifiOn: false });

    expect(screen.getByText('None at the last connection')).toBeOnTheScreen();
  });

  test('a Bluetooth session shows the same-network note and stays connected', async () => {
    await renderEventLog({ device: { transport: 'ble' } });

    await advanceTime(2 * SYNC_INTERVAL_MS);

    expect(screen.getByText('Phone and controller must be on the same network')).toBeOnTheScreen();
    expect(screen.getByText('FC-300 · Bluetooth · Connected')).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { countRequests } from '@tests/services/deviceLink/linkHarness';
import { renderControllerTab } from '@tests/support/controllerTabs';
import { advanceTime, pressControl, setPhoneState } from '@tests/support/renderApp';
import { addSlot, renderSchedule } from '@tests/support/scheduleSteps';

const DRAFT_SLOT = { weekday: 1, start: '08:00', end: '12:00' };
const OTHER_SLOT = { weekday: 3, start: '05:00', end: '07:00' };
const WRITE_LABEL = 'Write 1 change to controller';
const SAME_NETWORK_NOTE = 'Phone and controller must be on the same network';

async function renderDraft() {
  const environment = await renderSchedule();
  await addSlot(DRAFT_SLOT.start, DRAFT_SLOT.end);
  return environment;
}

describe('a write', () => {
  test('removes the marks', async () => {
    await renderDraft();

    await pressControl(WRITE_LABEL);

    expect(screen.queryByText('Not written')).not.toBeOnTheScreen();
  });

  test('is sent once after a double tap', async () => {
    const { controller } = await renderDraft();
    const button = screen.getByRole('button', { name: WRITE_LABEL });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(300);

    expect(countRequests(controller, 'writeSchedule')).toBe(1);
  });

  test('that is refused leaves the slot unsynced', async () => {
    const { controller } = await renderDraft();
    controller.setMode('refusing');

    await pressControl(WRITE_LABEL);
    expect(screen.getByText('Schedule not written')).toBeOnTheScreen();
    await pressControl('Close');

    expect(screen.getByText('Not written')).toBeOnTheScreen();
  });

  async function writeWithoutResponse(mode) {
    const { controller } = await renderDraft();
    controller.setMode(mode);
    await pressControl(WRITE_LABEL);
    controller.setMode('normal');
    await advanceTime(7000);
    expect(screen.getByText('Write not confirmed')).toBeOnTheScreen();
    await pressControl('Close');
    return controller;
  }

  test('whose response is lost resolves on the next read, without a second write', async () => {
    const controller = await writeWithoutResponse('slow');

    expect(screen.queryByText('Not written')).not.toBeOnTheScreen();
    expect(countRequests(controller, 'writeSchedule')).toBe(1);
  });

  test('that never arrived can be sent again after the reconnection', async () => {
    const controller = await writeWithoutResponse('unreachable');

    await pressControl(WRITE_LABEL);

    expect(controller.getSchedule(1).slots).toEqual([DRAFT_SLOT]);
  });
});

describe('a conflict', () => {
  async function writeOverChangedSchedule() {
    const { controller } = await renderDraft();
    controller.setSchedule(1, { slots: [OTHER_SLOT] });
    await pressControl(WRITE_LABEL);
    return controller;
  }

  test('shows both versions and changes nothing', async () => {
    const controller = await writeOverChangedSchedule();

    expect(screen.getByText('Controller: 05:00 – 07:00 Yours: No slots')).toBeOnTheScreen();
    expect(controller.getSchedule(1).slots).toEqual([OTHER_SLOT]);
  });

  test('can end with the user’s version', async () => {
    const controller = await writeOverChangedSchedule();

    await pressControl('Write my version');

    expect(controller.getSchedule(1).slots).toEqual([DRAFT_SLOT]);
  });

  test('can end with the controller’s version', async () => {
    await writeOverChangedSchedule();

    await pressControl('Keep the controller’s');

    expect(screen.getByRole('radio', { name: 'Monday, No slots' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Wednesday, 05:00 – 07:00' })).toBeOnTheScreen();
  });

  test('is asked again when the controller changes during the question', async () => {
    const controller = await writeOverChangedSchedule();
    controller.setSchedule(1, { slots: [{ ...OTHER_SLOT, end: '09:00' }] });
    await advanceTime(15_000);

    await pressControl('Write my version');

    expect(screen.getByText('Controller: 05:00 – 09:00 Yours: No slots')).toBeOnTheScreen();
  });

  test('is announced by the next read', async () => {
    const { controller } = await renderDraft();

    controller.setSchedule(1, { slots: [OTHER_SLOT] });
    await advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'Compare and choose' })).toBeOnTheScreen();
  });
});

describe('a channel that the controller removes', () => {
  const READ_INTERVAL_MS = 15_000;

  async function removeChannel({ controller }) {
    controller.removeSchedule(1);
    await advanceTime(READ_INTERVAL_MS);
  }

  test('keeps its draft, with a notice and no way to write it', async () => {
    await removeChannel(await renderDraft());

    expect(screen.getByText('Channel no longer on the controller')).toBeOnTheScreen();
    expect(screen.getByText('Not written')).toBeOnTheScreen();
    expect(screen.queryByText(WRITE_LABEL)).not.toBeOnTheScreen();
  });

  test('disappears when its draft is discarded', async () => {
    await removeChannel(await renderDraft());

    await pressControl('Discard changes');
    await pressControl('Discard');

    expect(screen.queryByRole('radio', { name: 'Heating' })).not.toBeOnTheScreen();
  });

  test('closes its open sheet, so that the edit goes to no other channel', async () => {
    const environment = await renderSchedule();
    await pressControl('Add slot');

    await removeChannel(environment);

    expect(screen.queryByText('Monday · New slot')).not.toBeOnTheScreen();
  });
});

describe('without IP', () => {
  test('nothing can be edited before the first read', async () => {
    await renderSchedule({}, { phone: { isWifiOn: false } });

    expect(screen.getByText('Schedule not read yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add slot' })).not.toBeOnTheScreen();
  });

  test('the stored schedule stays visible and editing is disabled', async () => {
    const environment = await renderDraft();

    await setPhoneState(environment, { isWifiOn: false });

    expect(screen.getByText(SAME_NETWORK_NOTE)).toBeOnTheScreen();
    for (const name of [/^08:00 – 12:00/, 'Add slot', 'Add day', WRITE_LABEL]) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('a Bluetooth session offers the switch to IP, which reads the schedule', async () => {
    await renderSchedule({ slots: [DRAFT_SLOT] }, { device: { transport: 'ble' } });

    await pressControl('Switch to IP');

    expect(await screen.findByText('08:00 – 12:00')).toBeOnTheScreen();
  });
});

describe('the clock warning', () => {
  function renderWithClockOffset(minutes) {
    return renderControllerTab('Schedule', {
      prepareController: (controller) => controller.setClockOffset(minutes * 60_000),
    });
  }

  test('shows both clocks at 6 minutes of difference', async () => {
    await renderWithClockOffset(6);

    expect(screen.getByText(/15 Mar 2027, 09:48.*15 Mar 2027, 09:42/)).toBeOnTheScreen();
  });

  test('is absent at 4 minutes of difference', async () => {
    await renderWithClockOffset(4);

    expect(screen.getByRole('button', { name: 'Add slot' })).toBeEnabled();
    expect(screen.queryByText('The two clocks differ')).not.toBeOnTheScreen();
  });
});

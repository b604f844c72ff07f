import { screen } from '@testing-library/react-native';
import { countRequests } from '@tests/services/deviceLink/linkHarness';
import { openControllerTab } from '@tests/support/controllerTabs';
import { pressControl, restartApp, setPhoneState } from '@tests/support/renderApp';
import { addSlot, renderSchedule } from '@tests/support/scheduleSteps';

const MORNING = { weekday: 1, start: '06:00', end: '12:00' };
const HOLIDAY = { date: '2027-03-29', mode: 'off' };

const writeChanges = () => pressControl(/^Write \d+ changes? to controller/);

function createExceptions(length) {
  return Array.from({ length }, (_, index) => ({ date: `${2028 + index}-12-25`, mode: 'off' }));
}

describe('slots', () => {
  test('a new slot is marked, and nothing is sent before the write', async () => {
    const { controller } = await renderSchedule();

    await addSlot('08:00', '12:00');

    expect(screen.getByText('Not written')).toBeOnTheScreen();
    expect(countRequests(controller, 'writeSchedule')).toBe(0);
  });

  test('an adjacent slot can end at 24:00', async () => {
    const { controller } = await renderSchedule({ slots: [MORNING] });

    await addSlot('12:00', '24:00');
    await writeChanges();

    expect(controller.getSchedule(1).slots).toEqual([
      MORNING,
      { weekday: 1, start: '12:00', end: '24:00' },
    ]);
  });

  test('an edit to the minute replaces the slot', async () => {
    const { controller } = await renderSchedule({ slots: [MORNING] });

    await pressControl(/^06:00/);
    await pressControl('−1 min');
    await pressControl('Apply');
    await writeChanges();

    expect(controller.getSchedule(1).slots).toEqual([{ ...MORNING, start: '05:59' }]);
  });

  test('Sunday 22:00 to 06:00 becomes two slots, the second on Monday', async () => {
    const { controller } = await renderSchedule();
    await pressControl(/^Sunday/, 'radio');

    await addSlot('22:00', '06:00');
    await pressControl('Add both slots');
    await writeChanges();

    expect(controller.getSchedule(1).slots).toEqual([
      { weekday: 1, start: '00:00', end: '06:00' },
      { weekday: 7, start: '22:00', end: '24:00' },
    ]);
  });

  test('an overnight slot that overlaps the next day adds neither part', async () => {
    await renderSchedule({ slots: [MORNING] });
    await pressControl(/^Sunday/, 'radio');

    await addSlot('22:00', '07:00');
    await pressControl('Add both slots');

    expect(screen.getByText(/Overlaps Monday 06:00 – 12:00/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Write/, { includeHiddenElements: true })).toBeNull();
  });

  test('a day with eight slots refuses a ninth and says why', async () => {
    const slots = Array.from({ length: 8 }, (_, hour) => ({
      weekday: 1,
      start: `0${hour}:00`,
      end: `0${hour}:30`,
    }));

    await renderSchedule({ slots });

    expect(screen.getByRole('button', { name: 'Add slot' })).toBeDisabled();
    expect(screen.getByText(/Monday has the maximum of 8 slots/)).toBeOnTheScreen();
  });

  test('a day is copied to the ticked days', async () => {
    const { controller } = await renderSchedule({ slots: [MORNING] });

    await pressControl('Copy to other days');
    await pressControl(/^Tuesday/, 'checkbox');
    await pressControl(/^Friday/, 'checkbox');
    await pressControl('Copy');
    await writeChanges();

    expect(controller.getSchedule(1).slots).toEqual(
      [1, 2, 5].map((weekday) => ({ ...MORNING, weekday })),
    );
  });
});

describe('exception days', () => {
  test('several picked dates are written with their mode', async () => {
    const { controller } = await renderSchedule();

    await pressControl('Add day');
    await pressControl('On all day', 'radio');
    await pressControl(/ 31 March 2027/, 'checkbox');
    await pressControl('Next month');
    await pressControl(/ 1 April 2027/, 'checkbox');
    await pressControl('Add 2 days');
    await writeChanges();

    expect(controller.getSchedule(1).exceptions).toEqual([
      { date: '2027-03-31', mode: 'on' },
      { date: '2027-04-01', mode: 'on' },
    ]);
  });

  test('a date before the controller’s today cannot be picked', async () => {
    await renderSchedule();

    await pressControl('Add day');

    expect(screen.getByRole('checkbox', { name: / 14 March 2027/ })).toBeDisabled();
  });

  test('a 65th exception day is refused', async () => {
    await renderSchedule({ exceptions: createExceptions(63) });

    await pressControl('Add day');
    await pressControl(/ 30 March 2027/, 'checkbox');
    await pressControl(/ 31 March 2027/, 'checkbox');
    await pressControl('Add 2 days');

    expect(screen.getByText(/at most 64 exception days/)).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  async function deleteSlotAndException() {
    const environment = await renderSchedule({ slots: [MORNING], exceptions: [HOLIDAY] });
    await pressControl(/^06:00/);
    await pressControl('Delete');
    await pressControl(/^Mon 29 Mar 2027/);
    await pressControl('Delete');
    return environment;
  }

  test('keeps deletions marked across a restart', async () => {
    const environment = await deleteSlotAndException();

    await restartApp(environment);
    await openControllerTab('Schedule');

    expect(screen.getAllByText('To delete')).toHaveLength(2);
  });

  test('gives back one deleted slot', async () => {
    await deleteSlotAndException();

    await pressControl(/^Restore 06:00/);

    expect(screen.getByText('Write 1 change to controller')).toBeOnTheScreen();
  });

  test('is discarded after a confirmation', async () => {
    await deleteSlotAndException();

    await pressControl('Discard changes');
    await pressControl('Discard');

    expect(screen.queryByText('To delete')).not.toBeOnTheScreen();
  });

  test('is announced from another channel', async () => {
    await deleteSlotAndException();

    await pressControl('Hot water', 'radio');

    expect(screen.getByText('Not written yet: Heating')).toBeOnTheScreen();
  });

  test('reports an edit that the phone cannot store', async () => {
    const environment = await renderSchedule();
    await setPhoneState(environment, { isDiskFull: true });

    await addSlot('08:00', '12:00');

    expect(screen.getByText(/could not store the change/)).toBeOnTheScreen();
  });
});

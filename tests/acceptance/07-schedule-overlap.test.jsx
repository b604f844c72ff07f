import { screen } from '@testing-library/react-native';
import { pressControl } from '@tests/support/renderApp';
import { addSlot, renderSchedule } from '@tests/support/scheduleSteps';

async function addOverlappingSlots() {
  const environment = await renderSchedule();
  await pressControl(/^Monday/, 'radio');
  await addSlot('08:00', '12:00');
  await addSlot('11:00', '14:00');
  return environment;
}

test('an overlapping slot is rejected with a message that names the other slot', async () => {
  await addOverlappingSlots();

  expect(screen.getByText(/Overlaps Monday 08:00 – 12:00/)).toBeOnTheScreen();
});

test('only the first slot reaches the controller', async () => {
  const { controller } = await addOverlappingSlots();

  await pressControl('Cancel');
  await pressControl('Write 1 change to controller');

  expect(controller.getSchedule(1).slots).toEqual([{ weekday: 1, start: '08:00', end: '12:00' }]);
});

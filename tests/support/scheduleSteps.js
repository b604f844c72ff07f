import { renderControllerTab } from './controllerTabs';
import { pressControl } from './renderApp';

/** Opens the Schedule tab on a Monday, with `content` as the whole of the Heating channel. */
export function renderSchedule(content = {}, options = {}) {
  return renderControllerTab('Schedule', {
    prepareController: (controller) => controller.setSchedule(1, { slots: [], ...content }),
    ...options,
  });
}

async function pickTime(time) {
  const [hour, minute] = time.split(':');
  await pressControl(`Hour ${hour}`, 'radio');
  await pressControl(`Minute ${minute}`, 'radio');
}

/** Picks `start` and `end` for a new slot on the selected day, and submits it. */
export async function addSlot(start, end) {
  await pressControl('Add slot');
  await pickTime(start);
  if (end === '24:00') {
    await pressControl('End 24:00', 'radio');
  } else {
    await pressControl(/^End (?!24:00)/, 'radio');
    await pickTime(end);
  }
  await pressControl('Add');
}

import { renderControllerTab } from './controllerTabs';
import { press } from './renderApp';

/** Opens the Schedule tab on a Monday, with `content` as the whole of the Heating channel. */
export function renderSchedule(content = {}, options = {}) {
  return renderControllerTab('Schedule', {
    prepareController: (controller) => controller.setSchedule(1, { slots: [], ...content }),
    ...options,
  });
}

async function pickTime(time) {
  const [hour, minute] = time.split(':');
  await press(`Hour ${hour}`, 'radio');
  await press(`Minute ${minute}`, 'radio');
}

/** Picks `start` and `end` for a new slot on the selected day, and submits it. */
export async function addSlot(start, end) {
  await press('Add slot');
  await pickTime(start);
  if (end === '24:00') {
    await press('End 24:00', 'radio');
  } else {
    await press(/^End (?!24:00)/, 'radio');
    await pickTime(end);
  }
  await press('Add');
}

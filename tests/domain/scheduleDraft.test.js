import { countChanges, listExceptionEntries, listSlotEntries } from '@domain/scheduleChanges';
import { addSlots, removeExceptions, removeSlot, setExceptions } from '@domain/scheduleContent';
import { confirmWrite, editDraft, hasConflict, mergeChannel } from '@domain/scheduleDraft';

const MORNING = { weekday: 1, start: '06:00', end: '12:00' };
const EVENING = { weekday: 1, start: '18:00', end: '22:00' };
const SUNDAY = { weekday: 7, start: '09:00', end: '11:00' };
const HOLIDAY = { date: '2027-03-29', mode: 'off' };
const READ_CHANNEL = {
  channel: 1,
  name: 'Heating',
  revision: 10,
  slots: [MORNING],
  exceptions: [HOLIDAY],
};

const syncedChannel = mergeChannel(undefined, READ_CHANNEL);
const editedChannel = editDraft(syncedChannel, (content) => addSlots(content, [EVENING]));
const readAgain = (channel, changes) => mergeChannel(channel, { ...READ_CHANNEL, ...changes });

describe('a draft', () => {
  test('survives a read of the unchanged controller', () => {
    expect(readAgain(editedChannel)).toEqual(editedChannel);
  });

  test('ends when its edits are undone', () => {
    expect(editDraft(editedChannel, (content) => removeSlot(content, EVENING)).draft).toBeNull();
  });

  test('ends when the controller holds the same content in another order', () => {
    expect(readAgain(editedChannel, { revision: 11, slots: [EVENING, MORNING] }).draft).toBeNull();
  });

  test('follows a new revision whose content is unchanged', () => {
    expect(readAgain(editedChannel, { revision: 11 }).draft.revision).toBe(11);
  });

  test('keeps an edit made during a write', () => {
    const editedAgain = editDraft(editedChannel, (content) => addSlots(content, [SUNDAY]));

    expect(confirmWrite(editedAgain, editedChannel.draft, 11).draft).toMatchObject({
      revision: 11,
      slots: [MORNING, EVENING, SUNDAY],
    });
  });
});

describe('a conflict', () => {
  const changes = { revision: 11, slots: [MORNING, SUNDAY] };
  const conflictingChannel = readAgain(editedChannel, changes);

  test('begins when the controller’s content changes under a draft', () => {
    expect(hasConflict(conflictingChannel)).toBe(true);
  });

  test('survives the next read', () => {
    expect(hasConflict(readAgain(conflictingChannel, changes))).toBe(true);
  });

  test('survives a further edit', () => {
    const channel = editDraft(conflictingChannel, (content) => removeSlot(content, MORNING));

    expect(hasConflict(channel)).toBe(true);
  });
});

describe('the changes of a draft', () => {
  test('mark an added slot only', () => {
    expect(listSlotEntries(editedChannel)).toMatchObject([
      { ...MORNING, status: 'synced' },
      { ...EVENING, status: 'unsynced' },
    ]);
  });

  test('keep a deleted slot listed', () => {
    const channel = editDraft(syncedChannel, (content) => removeSlot(content, MORNING));

    expect(listSlotEntries(channel)).toMatchObject([{ ...MORNING, status: 'removed' }]);
  });

  test('count a moved slot once', () => {
    const channel = editDraft(syncedChannel, (content) =>
      addSlots(removeSlot(content, MORNING), [{ ...MORNING, start: '07:00' }]),
    );

    expect(countChanges(channel)).toBe(1);
  });

  test('mark an exception day whose mode changed', () => {
    const channel = editDraft(syncedChannel, (content) =>
      setExceptions(content, [HOLIDAY.date], 'on'),
    );

    expect(listExceptionEntries(channel)).toEqual([{ ...HOLIDAY, mode: 'on', status: 'unsynced' }]);
  });

  test('keep a deleted exception day listed', () => {
    const channel = editDraft(syncedChannel, (content) =>
      removeExceptions(content, [HOLIDAY.date]),
    );

    expect(listExceptionEntries(channel)).toEqual([{ ...HOLIDAY, status: 'removed' }]);
  });
});

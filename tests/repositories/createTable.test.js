import { createMemoryDisk } from '@dev/fakes/createMemoryDisk';
import { createTable } from '@repositories/createTable';

const KEY = 'ferrule:notes:a';
const appendNote = (note) => (notes) => [...notes, note];
const failOperation = () => Promise.reject(new Error('I/O error'));
let storage;
let reportProblem;
let table;

function openTable() {
  const database = { storage, reportProblem, deletedIds: new Set() };
  return createTable(database, { recordType: 'notes', defaultValue: [], isValid: Array.isArray });
}

beforeEach(() => {
  storage = createMemoryDisk();
  reportProblem = jest.fn();
  table = openTable();
});

describe('writing', () => {
  test('a record is stored with its format version', async () => {
    await table.updateRecord('a', appendNote('first'));
    expect(JSON.parse(await storage.getItem(KEY))).toEqual({ formatVersion: 1, value: ['first'] });
  });

  test('an edit is not published while it is being written', async () => {
    let valueDuringWrite;
    jest.spyOn(storage, 'setItem').mockImplementation(async () => {
      valueDuringWrite = table.getRecord('a');
    });
    await table.updateRecord('a', appendNote('first'));
    expect([valueDuringWrite, table.getRecord('a')]).toEqual([[], ['first']]);
  });

  test('concurrent updates lose nothing', async () => {
    await Promise.all(['first', 'second'].map((note) => table.updateRecord('a', appendNote(note))));
    expect(await openTable().loadRecord('a')).toEqual(['first', 'second']);
  });

  test('an update of a record that is not loaded builds on the stored one', async () => {
    await table.updateRecord('a', appendNote('first'));
    await openTable().updateRecord('a', appendNote('second'));
    expect(await openTable().loadRecord('a')).toEqual(['first', 'second']);
  });

  test('an unchanged value is not written', async () => {
    await table.updateCache('a', (notes) => notes);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('a removal spares an id with the same prefix', async () => {
    await Promise.all(['a', 'ab'].map((id) => table.updateRecord(id, appendNote('first'))));
    await table.removeRecord('a');
    expect(await storage.getAllKeys()).toEqual(['ferrule:notes:ab']);
  });
});

describe('a full disk', () => {
  let setItem;

  beforeEach(async () => {
    await table.updateRecord('a', appendNote('first'));
    setItem = jest.spyOn(storage, 'setItem').mockImplementation(failOperation);
  });

  test('an edit is rejected and not shown', async () => {
    await expect(table.updateRecord('a', appendNote('second'))).rejects.toMatchObject({
      code: 'storageFailed',
    });
    expect(table.getRecord('a')).toEqual(['first']);
  });

  test('data from a device is shown, and the failure is reported once', async () => {
    await table.updateCache('a', appendNote('second'));
    await table.updateCache('a', appendNote('third'));
    expect(table.getRecord('a')).toEqual(['first', 'second', 'third']);
    expect(reportProblem.mock.calls).toEqual([
      [{ type: 'writeFailed', recordType: 'notes', id: 'a' }],
    ]);
  });

  test('an update to a value that is shown but not stored is rejected', async () => {
    await table.updateCache('a', appendNote('second'));
    await expect(table.updateRecord('a', (notes) => notes)).rejects.toMatchObject({
      code: 'storageFailed',
    });
  });

  test('unsaved data is written once there is space', async () => {
    await table.updateCache('a', appendNote('second'));
    setItem.mockRestore();
    await table.updateCache('a', (notes) => notes);
    expect(await openTable().loadRecord('a')).toEqual(['first', 'second']);
  });
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['a wrong shape', '{"formatVersion":1,"value":5}'],
  ['a newer format', '{"formatVersion":2,"value":[]}'],
  ['null', 'null'],
])('a record with %s', (name, text) => {
  beforeEach(() => storage.setItem(KEY, text));

  test('is reported and shown as the default value', async () => {
    expect(await table.loadRecord('a')).toEqual([]);
    expect(reportProblem).toHaveBeenCalledWith({
      type: 'unreadable',
      recordType: 'notes',
      id: 'a',
    });
  });

  test('is never overwritten, and later edits are kept beside it', async () => {
    await table.updateRecord('a', appendNote('first'));
    expect(await storage.getItem(KEY)).toBe(text);
    expect(await openTable().loadRecord('a')).toEqual(['first']);
  });

  test('is removed together with the later edits', async () => {
    await table.updateRecord('a', appendNote('first'));
    await table.removeRecord('a');
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

describe('a failing read', () => {
  let getItem;

  beforeEach(async () => {
    await openTable().updateRecord('a', appendNote('first'));
    getItem = jest.spyOn(storage, 'getItem').mockImplementation(failOperation);
  });

  test('is reported and shown as the default value', async () => {
    expect(await table.loadRecord('a')).toEqual([]);
    expect(reportProblem).toHaveBeenCalledWith({
      type: 'unreadable',
      recordType: 'notes',
      id: 'a',
    });
  });

  test('rejects an edit', async () => {
    await expect(table.updateRecord('a', appendNote('second'))).rejects.toMatchObject({
      code: 'storageFailed',
    });
  });

  test('does not let data from a device overwrite the record', async () => {
    await table.loadRecord('a');
    await table.updateCache('a', appendNote('second'));
    getItem.mockRestore();
    await table.updateCache('a', appendNote('third'));
    expect(await openTable().loadRecord('a')).toEqual(['first', 'third']);
  });
});

import { createStore } from 'zustand/vanilla';
import { AppError } from '@domain/AppError';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'ferrule';
const SUCCESSOR_SUFFIX = ':recovered';

/** Returns the value stored as `text`, or undefined when it is not a valid record. */
function parseRecord(text, isValid) {
  try {
    const { formatVersion, value } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION && isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/**
 * The records of one type, one storage key per id. `store` maps each loaded id to its value.
 *
 * An unparsable record is reported and left untouched; its id continues under a successor key.
 * An id in `database.deletedIds` is neither read nor written, so late work leaves no orphan.
 */
export function createTable(database, { recordType, defaultValue, isValid }) {
  const { storage, reportProblem, deletedIds } = database;
  const store = createStore(() => ({}));
  const prefix = `${KEY_PREFIX}:${recordType}:`;
  const writableKeys = new Map();
  const queues = new Map();
  /** Ids whose published value is newer than the stored one, after a failed `updateCache`. */
  const unsavedIds = new Set();

  /** Runs the operations on one id in order, so that no update is lost. */
  function enqueueOperation(id, operation) {
    const result = (queues.get(id) ?? Promise.resolve()).then(operation);
    queues.set(id, Promise.allSettled([result]));
    return result;
  }

  function getRecord(id) {
    return store.getState()[id];
  }

  function createStorageError(action, id, cause) {
    return new AppError('storageFailed', `Cannot ${action} recordType=${recordType} id=${id}`, {
      cause,
    });
  }

  async function readRecord(id, key = prefix + id) {
    const text = await storage.getItem(key);
    const value = text === null ? defaultValue : parseRecord(text, isValid);
    if (value === undefined) {
      const successorValue = await readRecord(id, key + SUCCESSOR_SUFFIX);
      if (successorValue === defaultValue) reportProblem({ type: 'unreadable', recordType, id });
      return successorValue;
    }
    writableKeys.set(id, key);
    return value;
  }

  async function ensureLoaded(id) {
    if (writableKeys.has(id)) return;
    const value = await readRecord(id).catch((cause) => {
      throw createStorageError('read', id, cause);
    });
    store.setState({ [id]: value });
  }

  /** Never rejects: a record that cannot be read is reported and shown as `defaultValue`. */
  function loadRecord(id) {
    return enqueueOperation(id, async () => {
      if (deletedIds.has(id)) return defaultValue;
      try {
        await ensureLoaded(id);
      } catch {
        reportProblem({ type: 'unreadable', recordType, id });
        store.setState({ [id]: getRecord(id) ?? defaultValue });
      }
      return getRecord(id);
    });
  }

  function loadAllRecords(allKeys) {
    const ids = allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.split(':')[2]);
    return Promise.all([...new Set(ids)].map(loadRecord));
  }

  async function writeRecord(id, getNextValue) {
    if (deletedIds.has(id)) return;
    await ensureLoaded(id);
    const value = getNextValue(getRecord(id));
    if (value === getRecord(id) && !unsavedIds.has(id)) return;
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
    await storage.setItem(writableKeys.get(id), text).catch((cause) => {
      throw createStorageError('write', id, cause);
    });
    unsavedIds.delete(id);
    store.setState({ [id]: value });
  }

  /**
   * Writes `getNextValue(value)` and only then publishes it. Returning the stored value skips the
   * write. Rejects with the code `storageFailed`.
   */
  function updateRecord(id, getNextValue) {
    return enqueueOperation(id, () => writeRecord(id, getNextValue));
  }

  /** For data read from a device: a failed write is reported, and the value is still published. */
  function updateCache(id, getNextValue) {
    return enqueueOperation(id, async () => {
      try {
        await writeRecord(id, getNextValue);
      } catch (error) {
        if (error.code !== 'storageFailed') throw error;
        if (!unsavedIds.has(id)) reportProblem({ type: 'writeFailed', recordType, id });
        unsavedIds.add(id);
        store.setState({ [id]: getNextValue(getRecord(id) ?? defaultValue) });
      }
    });
  }

  function removeRecord(id) {
    return enqueueOperation(id, async () => {
      try {
        const keys = (await storage.getAllKeys()).filter((key) =>
          `${key}:`.startsWith(`${prefix}${id}:`),
        );
        for (const key of keys) await storage.removeItem(key);
      } catch (cause) {
        throw createStorageError('remove', id, cause);
      }
      writableKeys.delete(id);
      unsavedIds.delete(id);
      store.setState(({ [id]: removedValue, ...otherValues }) => otherValues, true);
    });
  }

  return { store, getRecord, loadRecord, loadAllRecords, updateRecord, updateCache, removeRecord };
}

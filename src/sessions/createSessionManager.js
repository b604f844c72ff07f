import { createStore } from 'zustand/vanilla';
import { AppError } from '@domain/AppError';
import { MAX_ACTIVE_SESSIONS } from '@domain/devices';
import { markUnknown, selectOwnForces } from '@domain/forces';
import { createSession } from './createSession';
import { createSessionSlice, isActive } from './sessionState';

/** Holds one session per device, and enforces the limit on active ones. */
export function createSessionManager({ repositories, linkFactory, phoneStore }) {
  /** The state of each session by device id, as in IDLE_SESSION. */
  const store = createStore(() => ({}));
  const entries = new Map();

  function listActiveIds() {
    return Object.keys(store.getState()).filter((deviceId) => isActive(store.getState()[deviceId]));
  }

  function findReplaceableId() {
    const sessions = store.getState();
    return listActiveIds()
      .filter(
        (deviceId) =>
          sessions[deviceId].state === 'lost' &&
          selectOwnForces(sessions[deviceId].forces).length === 0,
      )
      .sort((firstId, secondId) => sessions[firstId].lostAt - sessions[secondId].lostAt)[0];
  }

  function hasFreeSlot() {
    return listActiveIds().length < MAX_ACTIVE_SESSIONS || findReplaceableId() !== undefined;
  }

  function reserveSlot() {
    if (!hasFreeSlot()) {
      throw new AppError('sessionLimit', `${MAX_ACTIVE_SESSIONS} sessions are already active`);
    }
    if (listActiveIds().length >= MAX_ACTIVE_SESSIONS) {
      getSession(findReplaceableId()).disconnectDevice();
    }
  }

  /** The session of a saved device, created idle on first use. */
  function getSession(deviceId) {
    if (!entries.has(deviceId)) {
      const slice = createSessionSlice(store, deviceId);
      const session = createSession({
        deviceId,
        slice,
        repositories,
        linkFactory,
        phoneStore,
        reserveSlot,
      });
      entries.set(deviceId, { slice, session });
    }
    return entries.get(deviceId).session;
  }

  /** Shows the forces that an earlier run stored, as unknown until their device is read. */
  function restoreForces() {
    for (const [deviceId, records] of Object.entries(repositories.forces.store.getState())) {
      if (records.length > 0 && repositories.devices.getRecord(deviceId)) {
        createSessionSlice(store, deviceId).setState({ forces: markUnknown(records) });
      }
    }
  }

  /** Ends the session of a deleted device. Its closing screens can still reach the idle object. */
  async function removeSession(deviceId) {
    const { slice, session } = entries.get(deviceId);
    const linkClosed = session.disposeSession();
    slice.removeState();
    await linkClosed;
  }

  async function disposeSessions() {
    await Promise.all([...entries.values()].map(({ session }) => session.disposeSession()));
  }

  return {
    store,
    getSession,
    listActiveIds,
    hasFreeSlot,
    restoreForces,
    removeSession,
    disposeSessions,
  };
}

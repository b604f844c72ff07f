export const IDLE_SESSION = {
  state: 'idle',
  error: null,
  connectedAt: null,
  lostAt: null,
  lastSeenAt: null,
  /** Force records, as described in domain/forces.js. */
  forces: [],
  /** `{ channel, reason }` for each force that ended by itself, until the user dismisses it. */
  endedForces: [],
  /** `{ rawValue, fault, readAt, isStale }` by channel. */
  readings: {},
};

export function isActive({ state }) {
  return state === 'connecting' || state === 'connected' || state === 'lost';
}

/** One device's part of the session `store`. */
export function createSessionSlice(store, deviceId) {
  let isRemoved = false;

  function getState() {
    return store.getState()[deviceId] ?? IDLE_SESSION;
  }

  function setState(changes) {
    if (!isRemoved) store.setState({ [deviceId]: { ...getState(), ...changes } });
  }

  function removeState() {
    isRemoved = true;
    store.setState(({ [deviceId]: removedSession, ...otherSessions }) => otherSessions, true);
  }

  return { getState, setState, removeState, subscribe: store.subscribe };
}

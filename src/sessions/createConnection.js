import { DeviceLinkError } from '@services/deviceLink';
import { isActive } from './sessionState';

const RETRY_DELAYS_MS = [0, 1000, 2000, 4000, 5000];
// A connection that fails sooner than this continues the previous backoff.
const STABLE_CONNECTION_MS = 10_000;
const LOST_CODES = ['timeout', 'unreachable', 'invalidResponse'];
const HARMLESS_CODES = ['conflict', 'pairingFailed', 'unsupportedMethod'];

/**
 * The state machine of one session: idle, connecting, connected, lost and failed. It owns at most
 * one link, and opens a new one for each attempt.
 *
 * `hooks`:
 *   reserveSlot()                              throws at the session limit
 *   openLink({ isAutomatic, previousError })   resolves to an unconnected `{ link, listeners }`
 *   onSessionOpen(sessionId)                   awaited before a new protocol session is used
 *   readDeviceState(link, identity)                reads the device before the state is connected
 *   onInterrupted()                            the device's state is no longer known
 */
export function createConnection({ slice, phoneStore, hooks }) {
  let link = null;
  let attempt = null;
  let attemptNumber = 0;
  let linkClosed = Promise.resolve();
  let retryTimer = null;
  let retryCount = 0;
  let isDisposed = false;

  /** Closes the link and cancels the attempt in progress. */
  function leaveConnection(changes) {
    clearTimeout(retryTimer);
    attemptNumber += 1;
    attempt = null;
    const closingLink = link;
    link = null;
    if (closingLink) linkClosed = closingLink.closeConnection();
    hooks.onInterrupted();
    slice.setState({ connectedAt: null, ...changes });
  }

  function scheduleRetry() {
    clearTimeout(retryTimer);
    const delayMs = RETRY_DELAYS_MS[Math.min(retryCount, RETRY_DELAYS_MS.length - 1)];
    retryCount += 1;
    retryTimer = setTimeout(retryIfLost, delayMs);
  }

  function retryIfLost() {
    const { state, error } = slice.getState();
    if (state !== 'lost' || attempt || !phoneStore.getState().isForeground) return;
    // The outcome is in the session state.
    startAttempt({ isAutomatic: true, previousError: error }).catch(() => {});
  }

  function handleFailure(error) {
    const { connectedAt, lostAt } = slice.getState();
    if (connectedAt !== null && Date.now() - connectedAt > STABLE_CONNECTION_MS) retryCount = 0;
    const isLost = LOST_CODES.includes(error.code);
    leaveConnection({
      state: isLost ? 'lost' : 'failed',
      error,
      lostAt: isLost ? (lostAt ?? Date.now()) : null,
    });
    if (isLost) scheduleRetry();
  }

  function attachLink({ link: newLink, listeners }) {
    link = newLink;
    listeners.onSessionOpen = hooks.onSessionOpen;
    listeners.onDisconnect = (error) => {
      if (link === newLink) handleFailure(error);
    };
  }

  async function runAttempt({ verifiedLink, ...linkOptions }) {
    const ownAttemptNumber = attemptNumber;
    function throwIfCancelled() {
      if (ownAttemptNumber !== attemptNumber) {
        throw new DeviceLinkError('unreachable', 'Connection attempt cancelled');
      }
    }

    try {
      if (verifiedLink) {
        attachLink(verifiedLink);
      } else {
        await linkClosed;
        throwIfCancelled();
        const openedLink = await hooks.openLink(linkOptions);
        throwIfCancelled();
        attachLink(openedLink);
      }
      const identity = verifiedLink?.identity ?? (await link.connect());
      throwIfCancelled();
      await hooks.readDeviceState(link, identity);
      throwIfCancelled();
    } catch (error) {
      if (ownAttemptNumber === attemptNumber) handleFailure(error);
      throw error;
    }
    attempt = null;
    const now = Date.now();
    slice.setState({
      state: 'connected',
      error: null,
      connectedAt: now,
      lastSeenAt: now,
      lostAt: null,
    });
  }

  function startAttempt(options) {
    clearTimeout(retryTimer);
    attempt = runAttempt(options);
    return attempt;
  }

  /**
   * Resolves once connected and rejects when this attempt fails. `verifiedLink` is a connected
   * `{ link, listeners, identity }` to take over, which spares a second Bluetooth set-up.
   */
  async function connectDevice(verifiedLink) {
    if (isDisposed) throw new DeviceLinkError('unreachable', 'The session was disposed of');
    const { state, error: previousError } = slice.getState();
    if (state === 'connected') return;
    if (!isActive(slice.getState())) hooks.reserveSlot();
    retryCount = 0;
    slice.setState({ state: 'connecting', error: null });
    await (attempt ?? startAttempt({ isAutomatic: false, previousError, verifiedLink }));
  }

  function disconnectDevice() {
    leaveConnection({ state: 'idle', error: null, lostAt: null });
    return linkClosed;
  }

  function disposeConnection() {
    isDisposed = true;
    return disconnectDevice();
  }

  /** Runs `operation(link)`, and moves the session to lost or failed when the link fails. */
  async function sendRequest(operation) {
    if (slice.getState().state !== 'connected') {
      throw new DeviceLinkError(
        'unreachable',
        `Request not sent in state=${slice.getState().state}`,
      );
    }
    const requestLink = link;
    try {
      const result = await operation(requestLink);
      slice.setState({ lastSeenAt: Date.now() });
      return result;
    } catch (error) {
      const isLinkFailure =
        error instanceof DeviceLinkError && !HARMLESS_CODES.includes(error.code);
      if (isLinkFailure && requestLink === link) handleFailure(error);
      throw error;
    }
  }

  return { connectDevice, disconnectDevice, disposeConnection, sendRequest, retryIfLost };
}

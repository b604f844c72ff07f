import { createControllerMethods } from './createControllerMethods';
import { createPendingCalls } from './createPendingCalls';
import { createPointMethods } from './createPointMethods';
import { createProtocolSession } from './createProtocolSession';
import { createRequestQueue } from './createRequestQueue';
import { replaceImpossibleTime } from './dates';
import { DeviceLinkError } from './DeviceLinkError';
import {
  isMethodSupported,
  METHODS,
  PAIRING_TIMEOUT_MS,
  REQUEST_TIMEOUT_MS,
  SETUP_TIMEOUT_MS,
} from './protocol';

const IDENTITY_ERROR_CODES = ['foreignDevice', 'unsupportedDevice', 'serialMismatch'];

/**
 * The app's interface to one device, the same on both transports.
 *
 * Options: `transport`, and optionally `password`, `expectedSerial`, `previousSessionId`,
 * `onSessionOpen(sessionId)`, awaited before anything is sent in a new session, and
 * `onDisconnect(error)`, called when an established Bluetooth connection drops.
 */
export function createDeviceLink({ transport, onDisconnect, ...sessionOptions }) {
  const session = createProtocolSession({ transport, ...sessionOptions });
  const { runCall, failAllCalls } = createPendingCalls();
  const queue = createRequestQueue();

  /** What calls fail with until connect() succeeds; null while connected. */
  let connectionError = new DeviceLinkError('unreachable', 'connect() has not been called');
  /** Changes whenever the connection ends, so that unfinished work cannot enter the next one. */
  let connectionNumber = 0;
  let connectPromise;
  let pairingPromise;

  function endConnection(error) {
    connectionError = error;
    connectionNumber += 1;
    connectPromise = undefined;
    failAllCalls(error);
    transport.closeConnection();
  }

  function assertSameConnection(expectedNumber) {
    if (connectionNumber === expectedNumber) return;
    throw connectionError ?? new DeviceLinkError('unreachable', 'The connection was replaced');
  }

  function handleDrop(error) {
    const wasConnected = !connectionError;
    endConnection(error);
    if (wasConnected) onDisconnect?.(error);
  }

  function runQueuedCall({ name, timeoutMs = REQUEST_TIMEOUT_MS, isWrite }, action) {
    return runCall({ name, timeoutMs }, async (call) => {
      await queue.waitForTurn({ signal: call.signal, isWrite });
      call.assertActive();
      return action(call);
    });
  }

  async function establishConnection() {
    const ownNumber = connectionNumber;
    try {
      await runCall({ name: 'Transport set-up', timeoutMs: SETUP_TIMEOUT_MS }, (call) =>
        transport.openConnection(call, handleDrop),
      );
      assertSameConnection(ownNumber);
      await runQueuedCall({ name: 'connect' }, async (call) => {
        await session.openSession(call);
        await session.sendRequest(call, 'getStatus', {});
      });
      assertSameConnection(ownNumber);
    } catch (error) {
      if (connectionNumber === ownNumber) endConnection(error);
      throw error;
    }
    connectionError = null;
    connectPromise = undefined;
    return session.getIdentity();
  }

  /** Starts from a new transport connection and a new session. Concurrent calls share the attempt. */
  function connect() {
    if (!connectPromise) {
      endConnection(new DeviceLinkError('unreachable', 'The link is connecting'));
      connectPromise = establishConnection();
    }
    return connectPromise;
  }

  function pairDevice() {
    pairingPromise ??= runQueuedCall({ name: 'Pairing', timeoutMs: PAIRING_TIMEOUT_MS }, () =>
      transport.pairDevice(),
    ).finally(() => {
      pairingPromise = undefined;
    });
    return pairingPromise;
  }

  async function callMethod(method, params = {}) {
    const model = session.getIdentity()?.model;
    if (model && !isMethodSupported(method, model, transport.type)) {
      const message = `model=${model} lacks method=${method} on transport=${transport.type}`;
      throw new DeviceLinkError('unsupportedMethod', message);
    }
    if (connectionError) throw connectionError;

    const { isWrite, requiresPairing } = METHODS[method];
    const ownNumber = connectionNumber;
    if (requiresPairing) await pairDevice();
    // The pairing dialog blocks the radio; a poll that timed out behind it would end the connection.
    else if (pairingPromise) await Promise.allSettled([pairingPromise]);
    assertSameConnection(ownNumber);

    return runQueuedCall({ name: method, isWrite }, async (call) => {
      try {
        return await session.sendRequest(call, method, params);
      } catch (error) {
        if (IDENTITY_ERROR_CODES.includes(error.code)) endConnection(error);
        throw error;
      }
    });
  }

  async function getStatus() {
    const status = await callMethod('getStatus');
    if (session.getIdentity().kind !== 'controller') return status;
    return { ...status, localTime: replaceImpossibleTime(status.localTime) };
  }

  async function closeConnection() {
    endConnection(new DeviceLinkError('unreachable', 'The link was closed'));
  }

  return {
    connect,
    closeConnection,
    getSessionId: session.getSessionId,
    getStatus,
    ...createPointMethods(callMethod),
    ...createControllerMethods(callMethod),
  };
}

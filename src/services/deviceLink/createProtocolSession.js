import { DeviceLinkError } from './DeviceLinkError';
import { verifyIdentity } from './identity';
import { createRefusalError, decodeResponse, encodeRequest } from './messages';
import { hasResultShape } from './resultShapes';

/**
 * Numbers and signs requests, and opens a session whenever there is none, so that a peer receives
 * nothing but openSession until its identity is verified. Callers send one request at a time.
 */
export function createProtocolSession({
  transport,
  password,
  expectedSerial,
  previousSessionId,
  onSessionOpen,
}) {
  let sessionId = previousSessionId ?? undefined;
  let isSessionOpen = false;
  let isSigned = false;
  let identity;
  let lastRequestId = 0;

  async function exchangeRequest(call, request, signingPassword) {
    call.assertActive();
    lastRequestId += 1;
    const id = lastRequestId;
    const text = await transport.exchangeMessage(
      encodeRequest({ id, ...request }, signingPassword),
      call,
    );
    call.assertActive();
    return decodeResponse(text, id);
  }

  /** Resolves to undefined when the peer answers with anything but a result of this protocol. */
  async function requestSession(call) {
    try {
      const request = { method: 'openSession', params: { previousSessionId: sessionId } };
      return (await exchangeRequest(call, request)).result;
    } catch (error) {
      if (error.code === 'invalidResponse') return undefined;
      throw error;
    }
  }

  async function openSession(call) {
    isSessionOpen = false;
    const result = await requestSession(call);
    call.assertActive();
    identity = verifyIdentity(result, {
      transportType: transport.type,
      serviceUuid: transport.getServiceUuid?.(),
      expectedSerial: identity?.serial ?? expectedSerial,
    });
    sessionId = result.sessionId;
    isSigned = result.passwordRequired;
    await onSessionOpen?.(sessionId);
    call.assertActive();
    isSessionOpen = true;
  }

  async function exchangeInSession(call, method, params) {
    if (!isSessionOpen) await openSession(call);
    try {
      const request = { sessionId, method, params };
      const response = await exchangeRequest(call, request, isSigned ? password : undefined);
      if (response.deviceCode === 'sessionExpired') isSessionOpen = false;
      return response;
    } catch (error) {
      // Another host may have taken over the address.
      if (error.code === 'invalidResponse') isSessionOpen = false;
      throw error;
    }
  }

  async function sendRequest(call, method, params) {
    let response = await exchangeInSession(call, method, params);
    if (response.deviceCode === 'sessionExpired') {
      response = await exchangeInSession(call, method, params);
    }
    const { result, deviceCode } = response;
    if (!result) throw createRefusalError({ method, deviceCode, hasPassword: Boolean(password) });
    if (!hasResultShape(method, identity.kind, result)) {
      throw new DeviceLinkError('invalidResponse', `The result of method=${method} is malformed`);
    }
    return result;
  }

  return {
    openSession,
    sendRequest,
    getIdentity: () => identity,
    getSessionId: () => sessionId,
  };
}

import { DeviceLinkError } from './DeviceLinkError';

/** Gives each call a deadline, and can fail all calls at once whatever they are waiting for. */
export function createPendingCalls() {
  const failCallbacks = new Set();

  /**
   * Runs `action({ signal, assertActive })`. `signal` aborts when the call ends for any reason.
   * `assertActive` must precede each transmission: timers stop while the app is suspended, so only
   * the clock shows that the deadline has passed.
   */
  function runCall({ name, timeoutMs }, action) {
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const deadline = Date.now() + timeoutMs;
      const timer = setTimeout(() => failCall(createTimeoutError()), timeoutMs);

      function createTimeoutError() {
        return new DeviceLinkError('timeout', `${name} exceeded timeoutMs=${timeoutMs}`);
      }

      function endCall() {
        clearTimeout(timer);
        failCallbacks.delete(failCall);
        controller.abort();
      }

      function failCall(error) {
        reject(error);
        endCall();
      }

      function assertActive() {
        if (controller.signal.aborted || Date.now() >= deadline) throw createTimeoutError();
      }

      async function runAction() {
        const result = await action({ signal: controller.signal, assertActive });
        assertActive();
        resolve(result);
        endCall();
      }

      failCallbacks.add(failCall);
      runAction().catch(failCall);
    });
  }

  function failAllCalls(error) {
    [...failCallbacks].forEach((failCall) => failCall(error));
  }

  return { runCall, failAllCalls };
}

// The simulated GATT server must answer, so a lost response is one that the app cannot use.
const MALFORMED_RESPONSE = '{';

/**
 * Intercepts the requests to a simulated `device`, on both transports. `setHandler(handler)`
 * passes each one to `handler({ method, params, deliver })`, which returns the response text, or
 * undefined for a lost one, which fails the request and the connection. `deliver()`
 * makes the device handle the request, now or later.
 */
export function interceptRequests(device) {
  const { handleHttpRequest, handleMessage } = device;
  let handler = null;

  function handleRequest(message, deliver) {
    if (!handler) return deliver();
    const { method, params } = JSON.parse(message.split('\n')[0]);
    return handler({ method, params, deliver });
  }

  device.handleMessage = (message, connection) =>
    handleRequest(message, () => handleMessage(message, connection)) ?? MALFORMED_RESPONSE;
  device.handleHttpRequest = (request) => {
    const body = handleRequest(request.body, () => handleHttpRequest(request).body);
    return body && { status: 200, headers: {}, body };
  };

  function setHandler(nextHandler) {
    handler = nextHandler;
  }

  /** Applies `handleOnce` to the next request of `method` only. */
  function interceptNext(method, handleOnce) {
    setHandler((request) => {
      if (request.method !== method) return request.deliver();
      setHandler(null);
      return handleOnce(request);
    });
  }

  /** Withholds the next request of `method`, and returns the function that delivers it late. */
  function delayNext(method) {
    let delayedRequest;
    interceptNext(method, (request) => {
      delayedRequest = request;
    });
    return () => delayedRequest.deliver();
  }

  return {
    setHandler,
    interceptNext,
    delayNext,
    dropNextResponse: (method) => interceptNext(method, ({ deliver }) => void deliver()),
  };
}

import { fromByteArray, toByteArray } from 'base64-js';

/** Passes each notified fragment to `intercept(fragment, deliverFragment)`. Call it before connecting. */
export function interceptNotifications(bleManager, intercept) {
  const monitor = bleManager.monitorCharacteristicForDevice;
  bleManager.monitorCharacteristicForDevice = (bleId, serviceUuid, uuid, listener) =>
    monitor(bleId, serviceUuid, uuid, (error, characteristic) => {
      if (error) listener(error, null);
      else {
        const deliverFragment = (bytes) => listener(null, { value: fromByteArray(bytes) });
        intercept(toByteArray(characteristic.value), deliverFragment);
      }
    });
}

/** Replaces the text of each response of `device` to `method` by `rewrite(parsedResponse)`. */
export function rewriteResponses(device, method, rewrite) {
  const { handleHttpRequest, handleMessage } = device;
  const rewriteText = (request, text) =>
    request.includes(`"method":"${method}"`) ? rewrite(JSON.parse(text)) : text;
  device.handleMessage = (request, connection) =>
    rewriteText(request, handleMessage(request, connection));
  device.handleHttpRequest = (request) => {
    const response = handleHttpRequest(request);
    return { ...response, body: rewriteText(request.body, response.body) };
  };
}

/** Merges `changes` into each result of `method`. */
export function overrideResults(device, method, changes) {
  rewriteResponses(device, method, ({ id, result }) =>
    JSON.stringify({ id, result: { ...result, ...changes } }),
  );
}

import { interceptRequests } from '@tests/support/interceptRequests';

export const FOREIGN_RAW_VALUE = 777;
const MAX_LIVE_AGE_MS = 10_000;

/**
 * What is true of one simulated `device`, observed on the device and never through the app.
 * The test writes only `digitalChannel` and `analogChannel`, which differ between modules.
 */
export function createModuleModel({ device, digitalChannel, analogChannel, clockChannel }) {
  const startTime = Date.now();
  // An input that holds the time of its own reading reveals the true age of a shown value.
  device.setInput(clockChannel, () => Date.now() - startTime);

  const model = {
    device,
    digitalChannel,
    analogChannel,
    initialIp: device.ip,
    initialPassword: device.password,
    /** 'delayRequest' or 'dropResponse' for the next write, or null. */
    nextWriteFault: null,
    /** The `deliver` function of each write that is still on its way. */
    delayedWrites: [],
    executedWrites: [],
    forcesAtLastRead: {},
    pendingCommands: new Set(),
    listForceViolations,
    listReadViolations,
    listWriteViolations,
    listAgeViolations,
  };

  function deliverAndRecord({ deliver }) {
    device.requestLog.length = 0;
    const response = deliver();
    for (const { method, params } of device.requestLog) {
      if (method === 'readPoints') model.forcesAtLastRead = device.getForces();
      if (method.endsWith('Output')) model.executedWrites.push(params);
    }
    return response;
  }

  interceptRequests(device).setHandler((request) => {
    const fault = request.method.endsWith('Output') && model.nextWriteFault;
    if (!fault) return deliverAndRecord(request);
    model.nextWriteFault = null;
    if (fault === 'dropResponse') deliverAndRecord(request);
    else model.delayedWrites.push(() => deliverAndRecord(request));
    return undefined;
  });

  function listForces(forcesByChannel) {
    return Object.entries(forcesByChannel).map(([channel, { rawValue }]) => ({
      channel: Number(channel),
      rawValue,
      isOwn: rawValue !== FOREIGN_RAW_VALUE,
    }));
  }

  function listForceViolations({ forces }) {
    return listForces(device.getForces())
      .filter(({ isOwn }) => isOwn)
      .filter(({ channel }) => !forces.some((shown) => shown.channel === channel && shown.isOwn))
      .map(({ channel }) => `this phone's force on channel=${channel} is not shown`);
  }

  function listReadViolations({ forces }) {
    const expected = JSON.stringify(listForces(model.forcesAtLastRead));
    const shown = JSON.stringify(
      forces.map(({ channel, rawValue, isOwn, state }) =>
        state === 'confirmed' ? { channel, rawValue, isOwn } : state,
      ),
    );
    return shown === expected ? [] : [`shown forces=${shown} differ from ${expected}`];
  }

  function listWriteViolations() {
    const lastWrite = model.executedWrites.at(-1);
    const isOwnChannel = !lastWrite || [digitalChannel, analogChannel].includes(lastWrite.channel);
    return isOwnChannel ? [] : [`executed another serial's write to channel=${lastWrite.channel}`];
  }

  function listAgeViolations({ readings }) {
    const reading = readings[clockChannel];
    if (!reading || reading.isStale) return [];
    const ageMs = Date.now() - startTime - reading.rawValue;
    return ageMs > MAX_LIVE_AGE_MS ? [`a value of ageMs=${ageMs} is shown as live`] : [];
  }

  return model;
}

import { createFakeBleManager } from '@dev/fakes/createFakeBleManager';
import { createFakeFetch } from '@dev/fakes/createFakeFetch';
import { createPhoneState } from '@dev/fakes/createPhoneState';
import { createSampleSite, SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import {
  createBleTransport,
  createDeviceLink,
  createHttpTransport,
  DeviceLinkError,
} from '@services/deviceLink';

const MAX_TIMER_COUNT = 20_000;

/** Advances the fake clock until `promise` settles, and returns or throws its outcome. */
export async function waitForResult(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  await jest.advanceTimersByTimeAsync(0);
  for (let timerCount = 0; !isSettled; timerCount += 1) {
    if (jest.getTimerCount() === 0 || timerCount > MAX_TIMER_COUNT) {
      throw new Error(`The promise is still pending after timerCount=${timerCount}`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

/** Returns the DeviceLinkError that `promise` rejects with; any other outcome fails the test. */
export async function waitForError(promise) {
  const [outcome] = await waitForResult(Promise.allSettled([promise]));
  expect(outcome.reason).toBeInstanceOf(DeviceLinkError);
  return outcome.reason;
}

export function listMethods(device) {
  return device.requestLog.map(({ method }) => method);
}

export function countRequests(device, method) {
  return listMethods(device).filter((name) => name === method).length;
}

/**
 * Gives each test of the file a new sample site under fake timers, with its devices by their key in
 * SAMPLE_SERIALS. After each test it closes the links and fails on a leftover timer, listener or
 * connection. Jest itself fails a test that leaves a rejection unhandled.
 */
export function setUpLinkHarness() {
  let links;

  const harness = {
    createLink(device, transportType, { fetch = harness.fetch, ...options } = {}) {
      const { bleId, ip, port, password } = device;
      const transport =
        transportType === 'ble'
          ? createBleTransport({ bleManager: harness.bleManager, bleId })
          : createHttpTransport({ fetch, ip, port });
      const link = createDeviceLink({ transport, password, ...options });
      links.push(link);
      return link;
    },
    async connectLink(device, transportType, options) {
      const link = harness.createLink(device, transportType, options);
      await waitForResult(link.connect());
      return link;
    },
    replaceSite(site) {
      const phone = createPhoneState();
      const bleManager = createFakeBleManager({ site, phone });
      Object.assign(harness, { site, phone, bleManager, fetch: createFakeFetch({ site, phone }) });
    },
  };

  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-03-22T09:42:00Z') });
    links = [];
    harness.replaceSite(createSampleSite());
    for (const [key, serial] of Object.entries(SAMPLE_SERIALS)) {
      harness[key] = harness.site.getDevice(serial);
    }
  });

  afterEach(async () => {
    await Promise.all(links.map((link) => link.closeConnection()));
    await jest.advanceTimersByTimeAsync(0);
    const leftovers = {
      timerCount: jest.getTimerCount(),
      listenerCount: harness.bleManager.getListenerCount(),
      connectedIds: harness.bleManager.listConnectedIds(),
    };
    jest.useRealTimers();
    expect(leftovers).toEqual({ timerCount: 0, listenerCount: 0, connectedIds: [] });
  });

  return harness;
}

import { createFakeFetch } from '@dev/fakes/createFakeFetch';
import { createPhoneState } from '@dev/fakes/createPhoneState';
import { createSampleSite } from '@dev/simulator/createSampleSite';

let fakeFetch;

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  fakeFetch = createFakeFetch({
    site: createSampleSite(),
    phone: createPhoneState(),
    latencyMs: 0,
  });
});

afterEach(() => jest.restoreAllMocks());

test.each(['http://192.168.1.200/rpc', 'http://192.168.1.50:81/rpc', 'http://127.0.0.1.invalid/'])(
  '%s is unreachable and never passed to the real fetch',
  async (url) => {
    await expect(fakeFetch(url)).rejects.toThrow('Network request failed');
    expect(fetch).not.toHaveBeenCalled();
  },
);

test('a loopback URL is passed to the real fetch', async () => {
  expect((await fakeFetch('http://127.0.0.1:8750/rpc')).status).toBe(204);
});

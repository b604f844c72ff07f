import { overrideResults, rewriteResponses } from './faultInjection';
import { countRequests, setUpLinkHarness, waitForError, waitForResult } from './linkHarness';

const harness = setUpLinkHarness();
const OUTPUT = 25;

const connectChillers = (options) => harness.connectLink(harness.chillers, 'ip', options);

test.each([
  ['a truncated body', (response) => JSON.stringify(response).slice(0, -10)],
  ['an empty body', () => ''],
  ['a JSON null', () => 'null'],
  ['a wrong id', (response) => JSON.stringify({ ...response, id: response.id - 1 })],
  ['an error without a code', ({ id }) => JSON.stringify({ id, error: {} })],
  ['more than 256 KiB', (response) => JSON.stringify({ ...response, note: 'é'.repeat(131_072) })],
])('%s is an invalid response', async (_, rewrite) => {
  const link = await connectChillers();
  rewriteResponses(harness.chillers, 'readPoints', rewrite);
  expect((await waitForError(link.readPoints())).code).toBe('invalidResponse');
});

test.each([
  { values: { 25: '1' } },
  { values: { 25: 0.5 } },
  { values: { 25: null } },
  { values: { 26: 1 } },
  { values: [] },
  { forces: null },
  { forces: { 25: { rawValue: 1 } } },
  { faults: { 25: true } },
])('readings with %j are an invalid response', async (changes) => {
  const link = await connectChillers();
  overrideResults(harness.chillers, 'readPoints', changes);
  expect((await waitForError(link.readPoint(OUTPUT))).code).toBe('invalidResponse');
});

test('readings that lack a listed channel are an invalid response', async () => {
  const link = await connectChillers();
  await waitForResult(link.listPoints());
  overrideResults(harness.chillers, 'readPoints', { values: { 1: 0 } });
  expect((await waitForError(link.readPoints())).code).toBe('invalidResponse');
});

test('unknown properties are ignored', async () => {
  const link = await connectChillers();
  overrideResults(harness.chillers, 'readPoints', { temperature: 41 });
  expect(await waitForResult(link.readPoints())).toHaveLength(64);
});

test('a stalled body times out after 5 s, although text() resolves on abort', async () => {
  let isStalled = false;
  async function fetch(url, options) {
    const response = await harness.fetch(url, options);
    if (!isStalled) return response;
    const readOnAbort = (resolve) =>
      options.signal.addEventListener('abort', () => resolve(response.text()));
    return { ...response, text: () => new Promise(readOnAbort) };
  }
  const link = await connectChillers({ fetch });
  isStalled = true;
  const startTime = Date.now();
  const error = await waitForError(link.readPoints());
  expect([error.code, Date.now() - startTime]).toEqual(['timeout', 5_000]);
});

function createFetchWithHeaders(headers, rewriteBody = (body) => body) {
  return async (url, options) => {
    const body = await (await harness.fetch(url, options)).text();
    return { status: 200, headers: new Headers(headers), text: async () => rewriteBody(body) };
  };
}

test('a connection that drops in mid-body is unreachable, not a foreign device', async () => {
  const fetch = createFetchWithHeaders({ 'content-length': 180 }, (body) => body.slice(0, 40));
  const link = harness.createLink(harness.chillers, 'ip', { fetch });
  expect((await waitForError(link.connect())).code).toBe('unreachable');
});

test('a web page whose byte order mark was dropped is a foreign device', async () => {
  const fetch = createFetchWithHeaders({ 'content-length': 9 }, () => '<html>');
  const link = harness.createLink(harness.chillers, 'ip', { fetch });
  expect((await waitForError(link.connect())).code).toBe('foreignDevice');
});

test('a compressed body can be longer than its text', async () => {
  const fetch = createFetchWithHeaders({ 'content-length': 1_000, 'content-encoding': 'gzip' });
  const link = harness.createLink(harness.chillers, 'ip', { fetch });
  expect((await waitForResult(link.connect())).serial).toBe(harness.chillers.serial);
});

test('a force with a fraction of a second remaining is reported', async () => {
  const link = await connectChillers();
  const force = { rawValue: 1, remainingSeconds: 899.5 };
  overrideResults(harness.chillers, 'readPoints', { forces: { [OUTPUT]: force } });
  expect((await waitForResult(link.readPoint(OUTPUT))).force).toEqual(force);
});

test('a repeated POST executes a force once', async () => {
  async function fetch(url, options) {
    await harness.fetch(url, options);
    return harness.fetch(url, options);
  }
  const link = await connectChillers({ fetch });
  expect((await waitForResult(link.force(OUTPUT, 1))).rawValue).toBe(1);
  expect(countRequests(harness.chillers, 'forceOutput')).toBe(1);
});

test('a phone off Wi-Fi is unreachable', async () => {
  const link = await connectChillers();
  harness.phone.setState({ isWifiOn: false });
  expect((await waitForError(link.readPoints())).code).toBe('unreachable');
});

test('a device that expires every session gets one retry', async () => {
  const link = await connectChillers();
  rewriteResponses(harness.chillers, 'readPoints', ({ id }) =>
    JSON.stringify({ id, error: { code: 'sessionExpired' } }),
  );
  expect((await waitForError(link.readPoints())).code).toBe('rejected');
  expect(countRequests(harness.chillers, 'readPoints')).toBe(2);
});

describe('a force that is delivered after its release', () => {
  let link;
  let deliverForce;

  beforeEach(async () => {
    function fetch(url, options) {
      if (!options.body.includes('forceOutput')) return harness.fetch(url, options);
      deliverForce = () => waitForResult(harness.fetch(url, { ...options, signal: undefined }));
      return new Promise(() => {});
    }
    link = await connectChillers({ fetch });
    await waitForError(link.force(OUTPUT, 1));
  });

  test.each([
    ['in the same session', async () => link],
    ['after a reconnect', () => waitForResult(link.connect()).then(() => link)],
    ['after an app restart', () => connectChillers({ previousSessionId: link.getSessionId() })],
    [
      'after a switch to Bluetooth',
      () =>
        harness.connectLink(harness.chillers, 'ble', { previousSessionId: link.getSessionId() }),
    ],
  ])('is not executed %s', async (_, getReleasingLink) => {
    await waitForResult((await getReleasingLink()).release(OUTPUT));
    await deliverForce();
    expect(harness.chillers.getForces()).toEqual({});
  });
});

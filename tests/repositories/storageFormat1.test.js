import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { createRuntime } from '@operations/createRuntime';
import storedItems from '@tests/fixtures/storage-format-1.json';

const RECORD_LOADERS = {
  device: ({ devices }, id) => devices.loadRecord(id),
  downloads: ({ downloads }) => downloads.loadRecord(),
  eventLog: ({ eventLogs }, id) => eventLogs.loadRecord(id),
  forces: ({ forces }, id) => forces.loadRecord(id),
  points: ({ points }, id) => points.loadRecord(id),
  readings: ({ readings }, id) => readings.loadRecord(id),
  reports: ({ reports }, id) => reports.loadRecord(id),
  schedule: ({ schedules }, id) => schedules.loadRecord(id),
  settings: ({ settings }) => settings.loadSettings(),
  widgets: ({ widgets }, id) => widgets.loadRecord(id),
};

let runtime;

beforeEach(async () => {
  const { services } = createFakeEnvironment();
  for (const [key, text] of Object.entries(storedItems)) await services.storage.setItem(key, text);
  runtime = await createRuntime(services);
});

afterEach(() => runtime.disposeRuntime());

test('the fixture holds every record type', () => {
  const recordTypes = new Set(Object.keys(storedItems).map((key) => key.split(':')[1]));

  expect([...recordTypes].sort()).toEqual(Object.keys(RECORD_LOADERS));
});

test('every record of format 1 opens whole', async () => {
  for (const [key, text] of Object.entries(storedItems)) {
    const [, recordType, id] = key.split(':');

    const value = await RECORD_LOADERS[recordType](runtime.repositories, id);

    expect({ key, value }).toEqual({ key, value: JSON.parse(text).value });
  }
  expect(runtime.repositories.problemStore.getState()).toEqual({});
});

test("a force stored in format 1 is shown as this phone's, unknown until reconnect", () => {
  const { id } = runtime.repositories.devices.findBySerial('1A2B3C4D');

  expect(runtime.sessions.getSession(id).getState().forces).toMatchObject([
    { channel: 8, rawValue: 1, isOwn: true, state: 'unknown' },
  ]);
});

import { createFakeEnvironment } from '@dev/fakes/createFakeEnvironment';
import { BOILER_ROOM_WIDGETS } from '@dev/samples/sampleWidgets';
import { createRepositories } from '@repositories/createRepositories';

const [GAUGE] = BOILER_ROOM_WIDGETS;

/** Stores `widgets`, then loads them as the next launch does. */
async function reloadWidgets(widgets) {
  const { services } = createFakeEnvironment();
  await createRepositories(services).widgets.updateRecord('device', () => widgets);
  return createRepositories(services).widgets.loadRecord('device');
}

test('widgets of every type are read back whole', async () => {
  expect(await reloadWidgets(BOILER_ROOM_WIDGETS)).toEqual(BOILER_ROOM_WIDGETS);
});

test.each([
  ['no variable', { variable: null }],
  ['a type that does not suit its variable', { type: 'binary' }],
  ['a limit that is not a number', { max: '90' }],
  ['an empty gauge range', { min: 90 }],
])('a stored widget with %s is not loaded', async (name, changes) => {
  expect(await reloadWidgets([{ ...GAUGE, ...changes }])).toEqual([]);
});

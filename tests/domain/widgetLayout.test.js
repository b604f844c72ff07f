import * as fc from 'fast-check';
import { arrangeWidgets } from '@domain/widgetLayout';

const createWidgets = (types) => types.map((type, id) => ({ id, type }));
const arrangeIds = (types) =>
  arrangeWidgets(createWidgets(types)).map((row) =>
    row.map((column) => column.map(({ id }) => id)),
  );

test('two tiles stack beside a gauge', () => {
  expect(arrangeIds(['gauge', 'value', 'binary'])).toEqual([[[0], [1, 2]]]);
});

test('a tile that precedes a gauge stays on its left', () => {
  expect(arrangeIds(['value', 'gauge', 'binary'])).toEqual([[[0, 2], [1]]]);
});

test('a trend takes a whole row', () => {
  expect(arrangeIds(['value', 'trend', 'value', 'value'])).toEqual([[[0]], [[1]], [[2], [3]]]);
});

test('every widget appears exactly once', () => {
  const typeLists = fc.array(fc.constantFrom('value', 'gauge', 'trend'));
  const property = fc.property(typeLists, (types) => {
    const ids = arrangeIds(types).flat(2);
    expect(ids.sort((first, second) => first - second)).toEqual([...types.keys()]);
  });
  fc.assert(property, { seed: 1 });
});

import { createVariableIndex, searchVariables } from '@domain/variableSearch';

const INDEX = createVariableIndex([
  { ref: 'Z21', name: 'Zone 21', type: 'analog', unit: '%' },
  { ref: 'Z1', name: 'Zone 1', type: 'analog', unit: '%' },
  { ref: 'FLOW_T', name: 'Température départ', type: 'analog', unit: '°C' },
]);

const findRefs = (query) => searchVariables(INDEX, query).map(({ ref }) => ref);

test('a blank query keeps every variable in order', () => {
  expect(findRefs('  ')).toEqual(['Z21', 'Z1', 'FLOW_T']);
});

test.each([' TEMPERATURE ', 'depart temp', 'flow_t', '°c'])('%p finds its variable', (query) => {
  expect(findRefs(query)).toEqual(['FLOW_T']);
});

test('words in sequence rank before scattered words', () => {
  expect(findRefs('zone 1')).toEqual(['Z1', 'Z21']);
});

test('every word must match', () => {
  expect(findRefs('zone depart')).toEqual([]);
});

import { createGroups } from '@dev/simulator/pointLayouts';
import {
  buildPoints,
  countStatuses,
  findByChannel,
  findNextUntested,
  getOkBlocker,
  getTerminalName,
} from '@domain/points';

const groups = createGroups('IO-16');

function createPoints(...statuses) {
  return statuses.map((status, index) => ({ channel: index + 1, status }));
}

test.each([
  [8, 'DO 2'],
  [13, 'AI 3'],
])('channel %d of an IO-16 is terminal %s', (channel, expected) => {
  expect(getTerminalName(findByChannel(buildPoints(groups, []), channel))).toBe(expected);
});

test('a rebuilt point keeps its label, scaling and status', () => {
  const storedPoint = { channel: 11, kind: 'AI', label: 'Flow', coefA: 0.1, status: 'ok' };

  expect(findByChannel(buildPoints(groups, [storedPoint]), 11)).toMatchObject(storedPoint);
});

test('unused points are not in use', () => {
  expect(countStatuses(createPoints('ok', 'fault', 'notUsed', 'untested')).inUse).toBe(3);
});

test('the next untested point wraps around', () => {
  expect(findNextUntested(createPoints('untested', 'ok', 'untested', 'fault'), 3).channel).toBe(1);
});

test('the current point is never its own next', () => {
  expect(findNextUntested(createPoints('ok', 'untested'), 2)).toBeUndefined();
});

test.each([
  [{ kind: 'AI' }, undefined, 'readingRequired'],
  [{ kind: 'AI' }, { fault: 'openLoop' }, 'deviceFault'],
  [{ kind: 'DI' }, { fault: null }, null],
  [{ kind: 'DO', forceVerifiedAt: null }, { fault: null }, 'forceRequired'],
  [{ kind: 'AO', forceVerifiedAt: 1 }, undefined, null],
])('point %j with reading %j has the OK blocker %s', (point, reading, expected) => {
  expect(getOkBlocker(point, reading)).toBe(expected);
});

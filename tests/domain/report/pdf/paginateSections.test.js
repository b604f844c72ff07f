import { paginateSections } from '@domain/report/pdf/paginateSections';

function createSection(blockCount) {
  return { headHeight: 20, blocks: Array.from({ length: blockCount }, () => ({ height: 10 })) };
}

function countBlocks(pages) {
  return pages.map((fragments) => fragments.map(({ blocks }) => blocks.length));
}

test('sections that fill a page exactly share it', () => {
  expect(countBlocks(paginateSections([createSection(2), createSection(4)], 100))).toEqual([
    [2, 4],
  ]);
});

test('a long section leaves room for its head on each page', () => {
  expect(countBlocks(paginateSections([createSection(17)], 100))).toEqual([[8], [8], [1]]);
});

test('only the later fragments of a section are continued', () => {
  const fragments = paginateSections([createSection(9)], 100).flat();

  expect(fragments.map(({ isContinued }) => isContinued)).toEqual([false, true]);
});

test('a head moves to the next page with its first block', () => {
  expect(countBlocks(paginateSections([createSection(6), createSection(1)], 100))).toEqual([
    [6],
    [1],
  ]);
});

test('a section that keeps with the previous one takes its last blocks to a new page', () => {
  const signatures = { ...createSection(1), keepsWithPrevious: true };

  expect(countBlocks(paginateSections([createSection(7), signatures], 100))).toEqual([[3], [4, 1]]);
});

import { hasAmbiguousSeparator, parseDecimal } from '@domain/numbers';

test.each([
  ['0,1', 0.1],
  ['0.1', 0.1],
  ['-5', -5],
  ['−5', -5],
  ['– 5', -5],
  ['+3', 3],
  [' 12,5 ', 12.5],
  ['.5', 0.5],
  ['5,', 5],
  ['1 000,5', 1000.5],
  ['1\u202F250', 1250],
  ['-0', 0],
])('parseDecimal reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '12abc',
  '-',
  '.',
  '1.2.3',
  '1,000.5',
  '1 2',
  '0x10',
  '1e3',
  'Infinity',
  '--5',
])('parseDecimal rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('parseDecimal rejects a number too large to be finite', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});

test.each(['2,000', '2.500', ' −10,250 '])('"%s" may hold a thousands separator', (text) => {
  expect(hasAmbiguousSeparator(text)).toBe(true);
});

test.each(['0,100', ',100', '3,125', '2,50', '2 000', '1000.500'])(
  '"%s" is not ambiguous',
  (text) => {
    expect(hasAmbiguousSeparator(text)).toBe(false);
  },
);

import * as fc from 'fast-check';
import { getTextWidth, wrapText } from '@domain/report/pdf/wrapText';

test('text breaks at a space', () => {
  expect(wrapText('Supply water sensor', 7)).toEqual(['Supply water', 'sensor']);
});

test('a word wider than the line is split', () => {
  expect(wrapText('WWWWW', 2)).toEqual(['WW', 'WW', 'W']);
});

test('typed line breaks and blank lines are kept', () => {
  expect(wrapText('a\r\n\nb', 10)).toEqual(['a', '', 'b']);
});

test('no line is too wide and no character is lost', () => {
  const removeWhitespace = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), (text) => {
      const lines = wrapText(text, 6);
      expect(Math.max(...lines.map(getTextWidth))).toBeLessThan(6.001);
      expect(removeWhitespace(lines.join(''))).toBe(removeWhitespace(text));
    }),
    { seed: 1 },
  );
});

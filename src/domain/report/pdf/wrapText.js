// Upper bounds in em of the glyph widths of Helvetica, Arial and Roboto, regular and bold.
const CHARACTERS_BY_WIDTH = [
  [0.3, " ijlìîï.,'’\u00A0"],
  [0.42, 'ftrI:;!()-/°·'],
  [0.58, '0123456789aceksvxyzàâçèéêë'],
  [0.62, 'bdghnopquòôùûEFJLZ+−=<>_'],
  [0.8, 'ABCDGHKNOPQRSTUVXYÀÈÉ&w'],
  [1, 'MWm%'],
];
const WIDTH_BY_CHARACTER = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([width, characters]) =>
    [...characters].map((character) => [character, width]),
  ),
);
// Enough for an ideograph or an emoji.
const DEFAULT_WIDTH = 1.4;

function getCharacterWidth(character) {
  return WIDTH_BY_CHARACTER.get(character) ?? DEFAULT_WIDTH;
}

/** An upper bound, in em. */
export function getTextWidth(text) {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width;
}

function wrapParagraph(paragraph, maxWidth) {
  const lines = [''];
  let lineWidth = 0;

  function appendText(text, separator) {
    const width = getTextWidth(text);
    const extendedWidth = lineWidth + getTextWidth(separator) + width;
    if (lineWidth > 0 && extendedWidth > maxWidth) {
      lines.push(text);
      lineWidth = width;
    } else {
      lines[lines.length - 1] += separator + text;
      lineWidth = extendedWidth;
    }
  }

  for (const word of paragraph.trim().split(/[ \t]+/)) {
    const [firstPart, ...otherParts] = getTextWidth(word) > maxWidth ? [...word] : [word];
    appendText(firstPart, lineWidth > 0 ? ' ' : '');
    for (const part of otherParts) appendText(part, '');
  }
  return lines;
}

/**
 * Splits `text` into lines of at most `maxWidth` em, at spaces where possible. The page layout
 * takes its heights from these lines, so it is the same in every engine and font.
 */
export function wrapText(text, maxWidth) {
  return text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidth));
}

const DASH_VARIANTS = /[\u00ad\u2010-\u2015\u2212_]/g;
const TOKEN = /[A-Z0-9]+/g;
const GAP_INSIDE_CODE = /^[\s-]+$/;
const NUMERIC_SEPARATORS = ['.', ',', '/', ':'];

function normalizeText(text) {
  return text.normalize('NFKC').toUpperCase().replace(DASH_VARIANTS, '-');
}

/** Drops separators, and maps the characters that a recognizer confuses to one of them. */
function toMatchKey(normalizedText) {
  return normalizedText.replace(/[\s-]/g, '').replace(/[IL]/g, '1').replace(/O/g, '0');
}

/** Splits `text` into alphanumeric tokens. `gap` is the text since the previous token. */
function splitIntoTokens(text) {
  let previousEnd = 0;
  return [...text.matchAll(TOKEN)].map(({ 0: value, index }) => {
    const gap = previousEnd === 0 ? '' : text.slice(previousEnd, index);
    previousEnd = index + value.length;
    return { value, key: toMatchKey(value), gap };
  });
}

/** False when `codeTokens` are part of a longer reference, a date or a number. */
function isWholeCode(codeTokens, nextToken) {
  const outerGaps = [codeTokens[0].gap, nextToken?.gap];
  if (outerGaps.includes('-')) return false;
  if (codeTokens.some(({ value }) => /[A-Z]/.test(value))) return true;

  // "10-16" can be a misread IO-16, but "1016" and "10-16.5" are numbers.
  const hasInnerDash = codeTokens.slice(1).some(({ gap }) => gap.includes('-'));
  return hasInnerDash && !outerGaps.some((gap) => NUMERIC_SEPARATORS.includes(gap));
}

/**
 * Returns the `codeKeys` that start at `tokens[startIndex]`. The longest wins, so "IO-8 DI" is
 * IO-8DI. A code that ends its line is kept too, because the next line can be a terminal's name.
 */
function findKeysAt(tokens, startIndex, { codeKeys, maxKeyLength }) {
  const matches = [];
  let key = '';
  for (let index = startIndex; index < tokens.length && key.length < maxKeyLength; index += 1) {
    if (index > startIndex && !GAP_INSIDE_CODE.test(tokens[index].gap)) break;
    key += tokens[index].key;
    const nextToken = tokens[index + 1];
    if (codeKeys.has(key) && isWholeCode(tokens.slice(startIndex, index + 1), nextToken)) {
      matches.push({ key, isAtLineEnd: nextToken?.gap.includes('\n') });
    }
  }
  return matches
    .filter((match) => match === matches.at(-1) || match.isAtLineEnd)
    .map((match) => match.key);
}

/** Returns the `products` that have one of their `modelPatterns` in `text` as a whole code. */
export function matchProducts(text, products) {
  const keysByProduct = products.map(({ modelPatterns }) =>
    modelPatterns.map((pattern) => toMatchKey(normalizeText(pattern))),
  );
  const codeKeys = new Set(keysByProduct.flat());
  const maxKeyLength = Math.max(...[...codeKeys].map((key) => key.length));
  const tokens = splitIntoTokens(normalizeText(text));
  const foundKeys = new Set(
    tokens.flatMap((_, index) => findKeysAt(tokens, index, { codeKeys, maxKeyLength })),
  );
  return products.filter((_, index) => keysByProduct[index].some((key) => foundKeys.has(key)));
}

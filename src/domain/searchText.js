const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SPACES_AND_HYPHENS = /[\s\u2010-\u2015-]/g;

/**
 * Returns `text` in lower case, without accents, spaces or hyphens, so that "fc 300" equals "FC-300"
 * and "temperature" equals "Température". Apply it to both the query and the text searched.
 */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(SPACES_AND_HYPHENS, '')
    .toLowerCase();
}

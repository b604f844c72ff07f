import { normalizeSearchText } from './searchText';

/** Normalizes each variable once, so that a keystroke only compares strings. */
export function createVariableIndex(variables) {
  return variables.map((variable) => {
    const ref = variable.type === 'alarmCount' ? '' : variable.ref;
    return { variable, text: normalizeSearchText(`${variable.name}|${ref}|${variable.unit}`) };
  });
}

/**
 * Returns the variables whose name, ref or unit contain every word of `query`. Those that contain
 * the words in sequence come first.
 */
export function searchVariables(index, query) {
  const words = [...new Set(query.split(/\s+/).map(normalizeSearchText))];
  const phrase = normalizeSearchText(query);
  const phraseMatches = [];
  const wordMatches = [];
  for (const { variable, text } of index) {
    if (text.includes(phrase)) phraseMatches.push(variable);
    else if (words.every((word) => text.includes(word))) wordMatches.push(variable);
  }
  return phraseMatches.concat(wordMatches);
}

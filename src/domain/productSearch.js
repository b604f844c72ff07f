import { normalizeSearchText } from './searchText';

/** The catalog has typographic apostrophes, and most keyboards type straight ones. */
function normalizeText(text) {
  return normalizeSearchText(text).replace(/’/g, "'");
}

/**
 * Returns the `products` whose code, name or summary in `language` contains `query`. When none
 * contains it as a phrase, returns those that contain all of its words, in any order.
 */
export function searchProducts(products, query, language) {
  const texts = products.map(({ code, name, summary }) =>
    normalizeText([code, name[language], summary[language]].join('|')),
  );

  function filterByTerms(terms) {
    const normalizedTerms = terms.map(normalizeText);
    return products.filter((_, index) =>
      normalizedTerms.every((term) => texts[index].includes(term)),
    );
  }

  const phraseMatches = filterByTerms([query]);
  return phraseMatches.length > 0 ? phraseMatches : filterByTerms(query.split(/\s+/));
}

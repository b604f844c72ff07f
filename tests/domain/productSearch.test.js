import { searchProducts } from '@domain/productSearch';
import { PRODUCTS } from '@manufacturer/productCatalog';

function searchCodes(query, language = 'en') {
  return searchProducts(PRODUCTS, query, language).map(({ code }) => code);
}

test.each(['FC-300', 'fc300', ' fc 300 ', 'FC–300'])('%j finds FC-300', (query) => {
  expect(searchCodes(query)).toEqual(['FC-300']);
});

test('accents are ignored', () => {
  expect(searchCodes('ENERGIE', 'fr')).toEqual(['FE-40']);
});

test('a typed apostrophe finds a typographic one', () => {
  expect(searchCodes("mesure d'énergie", 'fr')).toEqual(['FE-40']);
});

test('the start of a code finds each product that shares it', () => {
  expect(searchCodes('io 8')).toEqual(['IO-8', 'IO-8DI']);
});

test('words match in any order', () => {
  expect(searchCodes('controller compact')).toEqual(['FC-100']);
});

test('a blank query keeps every product', () => {
  expect(searchProducts(PRODUCTS, '  ', 'en')).toEqual(PRODUCTS);
});

test('an unknown word finds nothing', () => {
  expect(searchCodes('controller (xyz')).toEqual([]);
});

import { matchProducts } from '@domain/productMatching';
import { PRODUCTS } from '@manufacturer/productCatalog';

function matchCodes(text, products = PRODUCTS) {
  return matchProducts(text, products).map(({ code }) => code);
}

test.each(PRODUCTS.map(({ code }) => code))('a label with %s gives that product alone', (code) => {
  expect(matchCodes(`FERRULE\nModel: ${code}\nS/N 1A2B3C4D`)).toEqual([code]);
});

test.each([
  ['lower case', 'fc-300', 'FC-300'],
  ['no dash', 'FC300', 'FC-300'],
  ['a space for the dash', 'FC 300', 'FC-300'],
  ['spaces around the dash', 'FC - 300', 'FC-300'],
  ['spaced characters', 'F C - 3 0 0', 'FC-300'],
  ['an en dash', 'FC–300', 'FC-300'],
  ['a minus sign', 'FC−300', 'FC-300'],
  ['an underscore', 'FC_300', 'FC-300'],
  ['full-width characters', 'ＦＣ－３００', 'FC-300'],
  ['a line break', 'FC-\r\n300', 'FC-300'],
  ['O for 0', 'FC-1OO', 'FC-100'],
  ['I for 1', 'FC-I00', 'FC-100'],
  ['l for I and for 1', 'lO-l6', 'IO-16'],
  ['digits for I and O', '10-8DI', 'IO-8DI'],
  ['only digits', '10-16', 'IO-16'],
  ['a detached suffix', 'IO-8 DI', 'IO-8DI'],
  ['punctuation around it', '(FE-40).', 'FE-40'],
  ['a leading bullet', '-FE-40', 'FE-40'],
])('a code with %s matches', (_, text, expectedCode) => {
  expect(matchCodes(text)).toEqual([expectedCode]);
});

test.each([
  ['a longer number', 'IO-80'],
  ['a longer prefix', 'XFC-100'],
  ['a longer suffix', 'IO-16X'],
  ['part of a code', 'IO-64'],
  ['part of another reference', 'AB-FC-100'],
  ['a date', '2024-10-16'],
  ['a decimal range', '10-16.5 V'],
  ['a plain number', 'S/N 1016'],
  ['two numbers', '10 8'],
  ['an empty text', ''],
])('%s gives no product', (_, text) => {
  expect(matchCodes(text)).toEqual([]);
});

test.each(['IO-16 for FC-200', 'FC-200/IO-16', 'FC-200\nIO-16'])(
  '%j gives both products',
  (text) => {
    expect(matchCodes(text)).toEqual(['FC-200', 'IO-16']);
  },
);

test('a repeated code gives its product once', () => {
  expect(matchCodes('IO-16 IO-16')).toEqual(['IO-16']);
});

test('a suffix on the next line leaves the choice between both products', () => {
  expect(matchCodes('IO-8\nDI 1')).toEqual(['IO-8', 'IO-8DI']);
});

test('any model pattern of a product matches', () => {
  const products = [{ code: 'FC-100', modelPatterns: ['FC-100', 'FCA-1'] }];

  expect(matchCodes('FCA-1', products)).toEqual(['FC-100']);
});

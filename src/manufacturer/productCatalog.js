import catalog from './catalog.json';
import { DOCUMENTATION_HOST } from './documentationHost';

export const PRODUCTS = catalog.products;

export const DOCUMENTS = catalog.documents.map(({ urlPath, ...document }) => ({
  ...document,
  url: `https://${DOCUMENTATION_HOST}${urlPath}`,
}));

export function findProduct(code) {
  return PRODUCTS.find((product) => product.code === code);
}

export function listProductDocuments(code) {
  return DOCUMENTS.filter((document) => document.productCode === code);
}

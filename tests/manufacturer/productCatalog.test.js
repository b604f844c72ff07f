import { createGroups } from '@dev/simulator/pointLayouts';
import { MAX_EXCEPTION_COUNT, MAX_SLOTS_PER_DAY } from '@domain/scheduleContent';
import { LANGUAGES } from '@i18n/languages';
import { DOCUMENTATION_HOST } from '@manufacturer/documentationHost';
import { findModel, MODELS } from '@manufacturer/models';
import {
  DOCUMENTS,
  findProduct,
  listProductDocuments,
  PRODUCTS,
} from '@manufacturer/productCatalog';

const LANGUAGE_CODES = Object.keys(LANGUAGES).sort();
const KIND_BY_FAMILY = {
  controller: 'controller',
  energyMonitor: 'controller',
  ioModule: 'ioModule',
};

test('the catalog has one product per model of the model table', () => {
  expect(PRODUCTS.map(({ code }) => code).sort()).toEqual(MODELS.map(({ model }) => model).sort());
});

describe.each(PRODUCTS)('$code', ({ code, family, name, summary, keyFigures }) => {
  test('is in a family of its device kind', () => {
    expect(KIND_BY_FAMILY[family]).toBe(findModel(code).kind);
  });

  test('has a name and a summary in every language', () => {
    expect([name, summary].map((texts) => Object.keys(texts).sort())).toEqual([
      LANGUAGE_CODES,
      LANGUAGE_CODES,
    ]);
  });

  test('has documents in every language', () => {
    expect([...new Set(listProductDocuments(code).map(({ lang }) => lang))].sort()).toEqual(
      LANGUAGE_CODES,
    );
  });

  test('has a label for each key figure', () => {
    expect(Object.keys(LANGUAGES.en.translations.catalog.keyFigures)).toEqual(
      expect.arrayContaining(Object.keys(keyFigures)),
    );
  });

  test('has schedule figures only when the model has a schedule', () => {
    expect('slotsPerDay' in keyFigures).toBe(findModel(code).capabilities.includes('schedule'));
  });
});

test.each(MODELS.filter(({ kind }) => kind === 'ioModule'))(
  'the key figures of $model count its points',
  ({ model }) => {
    const pointCounts = {};
    for (const { kind, channelCount } of createGroups(model)) {
      pointCounts[kind] = (pointCounts[kind] ?? 0) + channelCount;
    }

    expect(findProduct(model).keyFigures).toEqual(pointCounts);
  },
);

test.each(MODELS.filter(({ capabilities }) => capabilities.includes('schedule')))(
  'the key figures of $model are the limits of the schedule editor',
  ({ model }) => {
    expect(findProduct(model).keyFigures).toMatchObject({
      slotsPerDay: MAX_SLOTS_PER_DAY,
      exceptionDays: MAX_EXCEPTION_COUNT,
    });
  },
);

test('every document belongs to a product', () => {
  expect(DOCUMENTS.filter(({ productCode }) => !findProduct(productCode))).toEqual([]);
});

test('document ids are unique', () => {
  expect(new Set(DOCUMENTS.map(({ id }) => id)).size).toBe(DOCUMENTS.length);
});

test('every document is on the documentation host, over HTTPS', () => {
  expect([...new Set(DOCUMENTS.map(({ url }) => new URL(url).origin))]).toEqual([
    `https://${DOCUMENTATION_HOST}`,
  ]);
});

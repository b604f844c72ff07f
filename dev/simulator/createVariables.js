import { isString, matchArray } from '@services/deviceLink/predicates';
import { MAX_REFS_PER_REQUEST } from '@services/deviceLink/protocol';
import { createDrift, readSource } from './valueSources';
import { fitItems } from './fitItems';
import { assertParams } from './ProtocolError';

const MAX_PAGE_LENGTH = 200;

function generateVariables(variableCount) {
  return Array.from({ length: variableCount }, (_, index) => ({
    ref: `ZONE${index + 1}.TEMP`,
    name: `Zone ${index + 1} temperature`,
    type: 'analog',
    unit: '°C',
    min: 10,
    max: 30,
    source: createDrift(19 + (index % 5), 0.5),
  }));
}

/** A controller's variables: `variables` with a `source` each, or `variableCount` generated ones. */
export function createVariables({
  variableCount = 8,
  variables = generateVariables(variableCount),
}) {
  const definitions = variables.map(({ source, ...definition }) => definition);
  const sources = new Map(variables.map(({ ref, source }) => [ref, source]));

  function listVariables({ cursor = '0' }, { transport }) {
    assertParams(isString(cursor) && /^\d+$/.test(cursor), `Unknown cursor=${cursor}`);
    const startIndex = Number(cursor);
    const page = fitItems(definitions.slice(startIndex, startIndex + MAX_PAGE_LENGTH), transport);
    const endIndex = startIndex + page.length;
    return { variables: page, nextCursor: endIndex < definitions.length ? String(endIndex) : null };
  }

  function readValue(ref) {
    const value = readSource(sources.get(ref)) ?? null;
    return value === null ? null : Math.round(value * 100) / 100;
  }

  function readVariables({ refs }) {
    assertParams(
      matchArray(isString)(refs) && refs.length <= MAX_REFS_PER_REQUEST,
      `refs is not an array of at most ${MAX_REFS_PER_REQUEST} strings`,
    );
    return { values: Object.fromEntries(refs.map((ref) => [ref, readValue(ref)])) };
  }

  return {
    methods: { listVariables, readVariables },
    controls: {
      setVariable(ref, value) {
        sources.set(ref, value);
      },
    },
  };
}

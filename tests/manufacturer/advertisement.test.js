import { encodeAdvertisement } from '@dev/simulator/bluetoothProfile';
import { parseAdvertisement } from '@manufacturer/advertisement';
import { MODELS, SERVICES } from '@manufacturer/models';
import vectors from '@tests/fixtures/protocol-vectors.json';
import * as fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 20_270_322, numRuns: 500 };
const serialArbitrary = fc.stringMatching(/^[0-9A-F]{8}$/);

test.each(vectors.advertisements)('parses the vector: $description', ({ expected, ...vector }) => {
  expect(parseAdvertisement(vector)).toMatchObject(expected);
});

test('a Bluetooth model is supported under its own service and foreign under the other', () => {
  const modelArbitrary = fc.constantFrom(
    ...MODELS.filter((entry) => entry.transports.includes('ble')),
  );
  const property = fc.property(
    modelArbitrary,
    fc.constantFrom(...SERVICES),
    serialArbitrary,
    ({ model, modelId, kind }, service, serial) => {
      const fields = { serviceUuid: service.uuid, protocolVersion: 1, modelId, serial };
      expect(parseAdvertisement(encodeAdvertisement(fields))).toEqual(
        service.kind === kind
          ? { supportStatus: 'supported', model, kind, serial }
          : { supportStatus: 'foreign' },
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['unknownModel', { protocolVersion: 1, modelId: 0x01ff }],
  ['newerProtocol', { protocolVersion: 2, modelId: 0x0101 }],
])('an unsupported device has its kind and reason=%s', (reason, fields) => {
  const serviceUuid = SERVICES[0].uuid;
  const advertisement = encodeAdvertisement({ ...fields, serviceUuid, serial: '00000001' });
  expect(parseAdvertisement(advertisement)).toMatchObject({ kind: 'controller', reason });
});

test('arbitrary service data is classified without throwing', () => {
  const { uuid } = SERVICES[1];
  const dataArbitrary = fc.oneof(fc.string(), fc.base64String(), fc.constant(null));
  const property = fc.property(dataArbitrary, (data) => {
    const result = parseAdvertisement({ serviceUUIDs: [uuid], serviceData: { [uuid]: data } });
    expect(['foreign', 'unsupported']).toContain(result.supportStatus);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

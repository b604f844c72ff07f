import { findModel, hasCapability, hasTransport, MODELS } from '@manufacturer/models';

test.each(['model', 'modelId'])('each %s belongs to exactly one service', (property) => {
  expect(new Set(MODELS.map((entry) => entry[property])).size).toBe(MODELS.length);
});

test('a model takes its kind and UUID from its service', () => {
  expect(findModel('IO-16')).toMatchObject({
    kind: 'ioModule',
    serviceUuid: '3de80002-09ce-44bc-959b-f06aeefd989d',
  });
});

test('capabilities differ by model', () => {
  expect([hasCapability('FC-300', 'wifi'), hasCapability('FC-200', 'wifi')]).toEqual([true, false]);
});

test('transports differ by model', () => {
  expect([hasTransport('IO-64E', 'ip'), hasTransport('IO-16', 'ip')]).toEqual([true, false]);
});

test('an unknown model has no capability and no transport', () => {
  expect([hasCapability('X', 'points'), hasTransport('X', 'ble')]).toEqual([false, false]);
});

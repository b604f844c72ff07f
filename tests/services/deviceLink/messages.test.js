import { bytesToHex } from '@noble/hashes/utils.js';
import { createReassembler, splitMessage } from '@services/deviceLink/fragments';
import { encodeRequest, encodeUtf8 } from '@services/deviceLink/messages';
import vectors from '@tests/fixtures/protocol-vectors.json';
import * as fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 20_270_322, numRuns: 300 };
const messageArbitrary = fc.uint8Array({ minLength: 1, maxLength: 4_096, size: 'max' });
const mtuArbitrary = fc.oneof(fc.constant(23), fc.integer({ min: 23, max: 517 }));

test.each(vectors.signatures)('signs the vector of password "$password"', (vector) => {
  expect(encodeRequest(JSON.parse(vector.jsonLine), vector.password)).toBe(
    `${vector.jsonLine}\n${vector.expectedSignature}`,
  );
});

test.each(vectors.fragments)('splits the vector $message at MTU $mtu', (vector) => {
  const fragments = splitMessage(encodeUtf8(vector.message), vector);
  expect(fragments.map((fragment) => bytesToHex(fragment))).toEqual(vector.expectedFragmentsHex);
});

test('no fragment exceeds min(mtu - 3, 512) bytes', () => {
  const property = fc.property(messageArbitrary, mtuArbitrary, (message, mtu) => {
    const lengths = splitMessage(message, { transferId: 0, mtu }).map(({ length }) => length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(Math.min(mtu - 3, 512));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('reassembles a message from shuffled duplicates mixed with another transfer', () => {
  const deliveryArbitrary = fc.tuple(messageArbitrary, mtuArbitrary).chain(([message, mtu]) => {
    const fragments = splitMessage(message, { transferId: 7, mtu });
    const others = splitMessage(new Uint8Array(message.length), { transferId: 6, mtu });
    const all = [...fragments, ...fragments, ...others];
    return fc.tuple(fc.constant(message), fc.shuffledSubarray(all, { minLength: all.length }));
  });
  const property = fc.property(deliveryArbitrary, ([message, fragments]) => {
    const reassembler = createReassembler(7);
    fragments.forEach(reassembler.addFragment);
    expect(bytesToHex(reassembler.getMessageBytes())).toBe(bytesToHex(message));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('yields no message while one fragment is missing', () => {
  const property = fc.property(messageArbitrary, mtuArbitrary, fc.nat(), (message, mtu, offset) => {
    const fragments = splitMessage(message, { transferId: 7, mtu });
    fragments.splice(offset % fragments.length, 1);
    const reassembler = createReassembler(7);
    [...fragments, ...fragments].forEach(reassembler.addFragment);
    expect(reassembler.getMessageBytes()).toBeUndefined();
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

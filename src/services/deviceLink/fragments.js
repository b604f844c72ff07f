import { concatBytes } from '@noble/hashes/utils.js';

/** transferId u8 | fragmentIndex u8 | fragmentCount u8 */
const HEADER_BYTES = 3;
const ATT_HEADER_BYTES = 3;
const MAX_FRAGMENT_BYTES = 512;

export function getMaxFragmentBytes(mtu) {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_FRAGMENT_BYTES);
}

export function splitMessage(messageBytes, { transferId, mtu }) {
  const payloadBytes = getMaxFragmentBytes(mtu) - HEADER_BYTES;
  const fragmentCount = Math.ceil(messageBytes.length / payloadBytes);
  return Array.from({ length: fragmentCount }, (_, index) => {
    const payload = messageBytes.subarray(index * payloadBytes, (index + 1) * payloadBytes);
    const fragment = new Uint8Array(HEADER_BYTES + payload.length);
    fragment.set([transferId, index, fragmentCount]);
    fragment.set(payload, HEADER_BYTES);
    return fragment;
  });
}

/** Collects the fragments of one transfer, in any order. */
export function createReassembler(expectedTransferId) {
  // Keyed by fragmentCount, so that one fragment with a corrupt count cannot block the valid ones.
  const payloadsByCount = new Map();
  let messageBytes;

  /** Returns false for a duplicate, a malformed fragment or a fragment of another transfer. */
  function addFragment(fragment) {
    const [transferId, fragmentIndex, fragmentCount] = fragment;
    const hasValidLength = fragment.length > HEADER_BYTES && fragment.length <= MAX_FRAGMENT_BYTES;
    if (!hasValidLength || transferId !== expectedTransferId || fragmentIndex >= fragmentCount) {
      return false;
    }
    const payloads = payloadsByCount.get(fragmentCount) ?? new Map();
    if (payloads.has(fragmentIndex)) return false;
    payloads.set(fragmentIndex, fragment.subarray(HEADER_BYTES));
    payloadsByCount.set(fragmentCount, payloads);
    if (payloads.size === fragmentCount) {
      messageBytes = concatBytes(
        ...Array.from({ length: fragmentCount }, (_, index) => payloads.get(index)),
      );
    }
    return true;
  }

  /** `getMessageBytes` returns undefined until every fragment has arrived. */
  return { addFragment, getMessageBytes: () => messageBytes };
}
